import { useState, type ReactNode } from 'react';
import { ToolButton } from '../../../components/lists/ToolButton';
import { countFilters, type LedgerFilter } from '../../../domain/ledgerFilter';
import { FilterSheet } from './FilterSheet';

export interface FilterProps {
  filter: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
}

export function FilterButton({ filter, onChange }: FilterProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const count = countFilters(filter);

  function apply(next: LedgerFilter): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <ToolButton
        label="Filter"
        icon="tune-variant"
        caption={count > 0 ? String(count) : undefined}
        isOn={count > 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          filter={filter}
          onApply={apply}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
