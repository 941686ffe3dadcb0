import { useState, type ReactNode } from 'react';
import {
  ChoicePills,
  type Choice,
} from '../../../components/forms/ChoicePills';
import { Field } from '../../../components/forms/Field';
import {
  PeriodControl,
  PeriodError,
} from '../../../components/forms/PeriodControl';
import { Sheet } from '../../../components/modals/Sheet';
import { ActionButton } from '../../../components/ui/ActionButton';
import { NO_FILTER, type LedgerFilter } from '../../../domain/ledgerFilter';
import { isBackwards } from '../../../domain/periods';
import { TYPE_CHOICES } from '../../../domain/wording';
import { useScaledBasis } from '../../../hooks/textSize';

interface FilterSheetProps {
  filter: LedgerFilter;
  onApply: (filter: LedgerFilter) => void;
  onDismiss: () => void;
}

const TYPES: Choice<LedgerFilter['type']>[] = [
  { value: 'all', label: 'All' },
  ...TYPE_CHOICES,
];

export function FilterSheet({
  filter,
  onApply,
  onDismiss,
}: FilterSheetProps): ReactNode {
  const [type, setType] = useState(filter.type);
  const [period, setPeriod] = useState(filter.period);
  const half = useScaledBasis(64);

  const buttons = (
    <>
      <PeriodError period={period} />
      <ActionButton
        label="Reset"
        outlined
        onPress={() => onApply(NO_FILTER)}
        style={half}
      />
      <ActionButton
        label="Apply"
        disabled={isBackwards(period)}
        onPress={() => onApply({ type, period })}
        style={half}
      />
    </>
  );

  return (
    <Sheet title="Filter entries" onDismiss={onDismiss} buttons={buttons}>
      <Field label="Type">
        <ChoicePills choices={TYPES} value={type} onChange={setType} />
      </Field>
      <Field label="Date">
        <PeriodControl period={period} onChange={setPeriod} />
      </Field>
    </Sheet>
  );
}
