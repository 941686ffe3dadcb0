import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Pill } from '../../../components/ui/Pill';
import { currentDay } from '../../../domain/days';
import { namePeriod } from '../../../domain/periods';
import { TYPE_LABELS } from '../../../domain/wording';
import type { FilterProps } from './FilterButton';

function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  return (
    <Pill
      label={label}
      aria-label={`Remove filter: ${label}`}
      icon="close"
      onPress={onRemove}
    />
  );
}

export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  return (
    <WrapRow of="pills">
      {filter.type !== 'all' && (
        <RemovableChip
          label={TYPE_LABELS[filter.type]}
          onRemove={() => onChange({ ...filter, type: 'all' })}
        />
      )}
      {filter.period !== null && (
        <RemovableChip
          label={namePeriod(filter.period, currentDay())}
          onRemove={() => onChange({ ...filter, period: null })}
        />
      )}
    </WrapRow>
  );
}
