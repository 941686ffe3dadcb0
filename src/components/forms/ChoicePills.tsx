import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space } from '../../theme/sizes';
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
          <TouchableRipple
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={styles.radio}
          >
            {/* A Chip cannot say that it is checked, so here it is only drawn. */}
            <View aria-hidden style={styles.picture}>
              <Pill
                accessibilityRole="none"
                label={choice.label}
                selected={isChosen}
                muted={!isChosen}
                compact={compact}
                disabled={disabled}
              />
            </View>
          </TouchableRipple>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  radio: { maxWidth: '100%', borderRadius: radius.tile, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
  compact: { columnGap: space.xs },
});
