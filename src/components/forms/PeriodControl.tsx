import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentDay } from '../../domain/days';
import {
  isBackwards,
  periodOf,
  PRESET_LABELS,
  presetOf,
  type Period,
  type PeriodPreset,
} from '../../domain/periods';
import { useScaledBasis } from '../../hooks/textSize';
import { space } from '../../theme/sizes';
import { WrapRow } from '../layout/WrapRow';
import { ChoicePills } from './ChoicePills';
import { DayField } from './DayField';
import { FieldAlert } from './FieldAlert';

interface PeriodControlProps {
  period: Period | null;
  onChange: (period: Period | null) => void;
  disabled?: boolean;
}

const PRESETS: PeriodPreset[] = ['all', 'thisMonth', 'lastMonth', 'custom'];
const CHOICES = PRESETS.map(value => ({ value, label: PRESET_LABELS[value] }));

export function PeriodControl({
  period,
  onChange,
  disabled,
}: PeriodControlProps): ReactNode {
  // Kept apart from the dates, which may be custom and still make a whole month.
  const [preset, setPreset] = useState(() => presetOf(period, currentDay()));
  const half = useScaledBasis(138);

  function choose(next: PeriodPreset): void {
    const keepsDates = next === 'custom' && period !== null;
    setPreset(next);
    onChange(keepsDates ? period : periodOf(next, currentDay()));
  }

  return (
    <View style={styles.control}>
      <ChoicePills
        choices={CHOICES}
        value={preset}
        onChange={choose}
        compact
        disabled={disabled}
      />
      {preset === 'custom' && period && (
        <WrapRow of="blocks">
          <DayField
            label="From"
            day={period.from}
            onChange={from => onChange({ ...period, from })}
            disabled={disabled}
            style={half}
          />
          <DayField
            label="To"
            day={period.to}
            onChange={to => onChange({ ...period, to })}
            disabled={disabled}
            style={half}
          />
        </WrapRow>
      )}
      {isBackwards(period) && (
        <FieldAlert kind="error" message="From must be on or before To" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
});
