import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { formatDay } from '../../domain/days';
import type { Day } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

interface DayFieldProps {
  label: string;
  day: Day;
  onChange: (day: Day) => void;
  /** Asked when the picker opens, as a form may stay open overnight. */
  getLatestDay?: () => Day;
  error?: string;
  disabled?: boolean;
  style?: ViewStyle;
}

export function DayField({
  label,
  day,
  onChange,
  getLatestDay,
  error,
  disabled,
  style,
}: DayFieldProps): ReactNode {
  const { DayPicker } = useServices();
  const [isPicking, setPicking] = useState(false);

  function close(picked: Day | null): void {
    setPicking(false);
    if (picked !== null) {
      onChange(picked);
    }
  }

  return (
    <Field label={label} error={error} style={style}>
      <FieldButton
        label={label}
        value={formatDay(day)}
        icon="calendar-blank-outline"
        disabled={disabled}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DayPicker
          title={label}
          day={day}
          latestDay={getLatestDay?.()}
          onClose={close}
        />
      )}
    </Field>
  );
}
