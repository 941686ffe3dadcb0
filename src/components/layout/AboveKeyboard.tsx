import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardTop } from '../../hooks/keyboard';

/**
 * A full-height view whose content ends where the keyboard begins. React
 * Native's KeyboardAvoidingView misses a keyboard that is already open.
 */
export function AboveKeyboard({ style, ...viewProps }: ViewProps): ReactNode {
  const [height, setHeight] = useState(useWindowDimensions().height);
  const covered = height - (useKeyboardTop() ?? height);
  // The keyboard covers the home bar, so the room kept for that can go under it.
  const paddingBottom = Math.max(covered - useSafeAreaInsets().bottom, 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
      {...viewProps}
    />
  );
}
