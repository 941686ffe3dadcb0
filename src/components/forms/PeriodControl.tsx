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
import { useStoreDispatch, useStoreSelector } from '../../state/hooks';
import { customPeriod } from '../../state/slices/customPeriod';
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
  const dispatch = useStoreDispatch();
  const lastUsed = useStoreSelector(state => state.customPeriod.lastUsed);
  // Kept apart from the dates, which may be custom and still make a whole month.
  const [preset, setPreset] = useState(() => presetOf(period, currentDay()));
  const half = useScaledBasis(138);

  function choose(next: PeriodPreset): void {
    const keptDates = preset === 'custom' ? period : (lastUsed ?? period);
    setPreset(next);
    onChange(
      next === 'custom' && keptDates ? keptDates : periodOf(next, currentDay()),
    );
  }

  function pickDates(dates: Period): void {
    dispatch(customPeriod.actions.picked(dates));
    onChange(dates);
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
            onChange={from => pickDates({ ...period, from })}
            disabled={disabled}
            style={half}
          />
          <DayField
            label="To"
            day={period.to}
            onChange={to => pickDates({ ...period, to })}
            disabled={disabled}
            style={half}
          />
        </WrapRow>
      )}
    </View>
  );
}

/** For a screen's footer, where no text size can push it out of sight. */
export function PeriodError({ period }: { period: Period | null }): ReactNode {
  return (
    isBackwards(period) && (
      <FieldAlert kind="error" message="From must be on or before To" />
    )
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
});
