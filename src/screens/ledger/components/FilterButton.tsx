import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TappableCard } from '../../../components/lists/TappableCard';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { countFilters, type LedgerFilter } from '../../../domain/ledgerFilter';
import { space } from '../../../theme/sizes';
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
      <TappableCard
        label="Filter"
        isMarked={count > 0}
        onPress={() => setOpen(true)}
        contentStyle={styles.content}
      >
        <Glyph
          name="tune-variant"
          tone={count > 0 ? 'green' : 'text'}
          size={24}
        />
        {count > 0 && (
          <AppText variant="label" tone="green">
            {count}
          </AppText>
        )}
      </TappableCard>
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

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});
