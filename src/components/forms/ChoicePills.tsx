import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';
import { WrapRow } from '../layout/WrapRow';
import { Pill } from '../ui/Pill';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicePillsProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Leaves less room around each label. */
  compact?: boolean;
  disabled?: boolean;
}

export function ChoicePills<Value extends string>({
  choices,
  value,
  onChange,
  compact,
  disabled,
}: ChoicePillsProps<Value>): ReactNode {
  return (
    <WrapRow of="pills" role="radiogroup" style={compact && styles.compact}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Pill
            key={choice.value}
            accessibilityRole="radio"
            selected={isChosen}
            compact={compact}
            disabled={disabled}
            label={choice.label}
            muted={!isChosen}
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  compact: { columnGap: space.xs },
});
