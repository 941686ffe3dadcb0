import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Sheet } from '../components/modals/Sheet';
import { ActionButton } from '../components/ui/ActionButton';
import { dayOf, endOfDay, noonOf } from '../domain/days';
import type { DayPickerProps } from '../services/dayPicker';
import { showError } from '../services/toasts';
import { useAppTheme } from '../theme/themes';

function AndroidDialog({ day, latestDay, onClose }: DayPickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: noonOf(day),
      maximumDate: latestDay ? endOfDay(latestDay) : undefined,
      onValueChange: (_event, date) => onClose(dayOf(date)),
      onDismiss: () => onClose(null),
      onError: () => {
        showError('Could not open the calendar, try again');
        onClose(null);
      },
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}

/** iOS reports each change and has no OK of its own, so Done takes the draft. */
function IosSheet({
  title,
  day,
  latestDay,
  onClose,
}: DayPickerProps): ReactNode {
  const { dark, palette } = useAppTheme();
  const [draft, setDraft] = useState(day);
  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      buttons={<ActionButton label="Done" onPress={() => onClose(draft)} />}
    >
      <DateTimePicker
        accessibilityLabel="Calendar"
        display="inline"
        value={noonOf(draft)}
        maximumDate={latestDay ? endOfDay(latestDay) : undefined}
        onValueChange={(_event, date) => setDraft(dayOf(date))}
        accentColor={palette.green}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function PhoneDayPicker(props: DayPickerProps): ReactNode {
  return Platform.OS === 'ios' ? (
    <IosSheet {...props} />
  ) : (
    <AndroidDialog {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
