import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Pill } from '../../../components/ui/Pill';
import { currentDay } from '../../../domain/days';
import { namePeriod, PRESET_LABELS, presetOf } from '../../../domain/periods';
import { TYPE_LABELS } from '../../../domain/wording';
import { useIsCramped } from '../../../hooks/textSize';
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
      accessibilityLabel={`Remove filter: ${label}`}
      icon="close"
      onPress={onRemove}
    />
  );
}

export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  // In very large text, a chip has no room for two dates.
  const isCramped = useIsCramped();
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
          label={
            isCramped
              ? PRESET_LABELS[presetOf(filter.period, currentDay())]
              : namePeriod(filter.period, currentDay())
          }
          onRemove={() => onChange({ ...filter, period: null })}
        />
      )}
    </WrapRow>
  );
}
