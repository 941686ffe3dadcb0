import type { ReactNode } from 'react';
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
}

export function ChoicePills<Value extends string>({
  choices,
  value,
  onChange,
}: ChoicePillsProps<Value>): ReactNode {
  return (
    <WrapRow of="pills" role="radiogroup">
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Pill
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            label={choice.label}
            icon={isChosen ? 'check' : undefined}
            muted={!isChosen}
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </WrapRow>
  );
}
