import { TextInput } from 'react-native';

/** Gives the day that the test types into it, even one past `latestDay`. */
export function FakeDayPicker({ onClose }) {
  return <TextInput aria-label="Calendar" onChangeText={onClose} />;
}
