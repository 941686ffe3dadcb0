import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { SearchBox } from '../../../components/lists/SearchBox';
import type { Totals } from '../../../domain/balances';
import type { LedgerFilter } from '../../../domain/ledgerFilter';
import { ENTRY_TYPES } from '../../../domain/records';
import { TOTAL_LABELS } from '../../../domain/wording';
import { useIsKeyboardOpen } from '../../../hooks/keyboard';
import { space } from '../../../theme/sizes';
import { TYPE_TONES } from '../../../theme/tones';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { TotalTile } from './TotalTile';

interface ListToolsProps {
  totals: Totals;
  query: string;
  onQueryChange: (query: string) => void;
  filter: LedgerFilter;
  onFilterChange: (filter: LedgerFilter) => void;
}

/** The totals, search and filter, which scroll away with the rows. */
export function ListTools({
  totals,
  query,
  onQueryChange,
  filter,
  onFilterChange,
}: ListToolsProps): ReactNode {
  // On a small phone, the totals would push the search box under the keyboard.
  const isSmallPhone = useWindowDimensions().height < 700;
  const hidesTotals = useIsKeyboardOpen() && isSmallPhone;
  return (
    <View style={styles.tools}>
      {!hidesTotals && (
        <WrapRow of="blocks">
          {ENTRY_TYPES.map(type => (
            <TotalTile
              key={type}
              label={TOTAL_LABELS[type]}
              accent={TYPE_TONES[type]}
              minor={totals[type]}
            />
          ))}
        </WrapRow>
      )}
      <View>
        <SearchBox
          label="Search this ledger"
          query={query}
          onChange={onQueryChange}
        >
          <FilterButton filter={filter} onChange={onFilterChange} />
        </SearchBox>
        <FilterChips filter={filter} onChange={onFilterChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingBottom: space.md },
});
