import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { BlankList, NothingMatches } from '../../../components/lists/BlankList';
import { LongList } from '../../../components/lists/LongList';
import { rowsOf, type LedgerRow } from '../../../domain/balances';
import {
  listRows,
  monthHeading,
  NO_FILTER,
  type LedgerFilter,
} from '../../../domain/ledgerFilter';
import type { Ledger } from '../../../domain/records';
import { useListedQuery } from '../../../hooks/useListedQuery';
import { showSuccess } from '../../../services/toasts';
import { useMoney } from '../../../state/hooks';
import { searchLedger } from '../../../state/selectors/search';
import { useMark } from '../useMark';
import { useRowScrolling } from '../useRowScrolling';
import { EntryRow } from './EntryRow';
import { ListTools } from './ListTools';
import { OpeningRow } from './OpeningRow';

interface EntryListProps {
  ledger: Ledger;
  filter: LedgerFilter;
  onFilterChange: (filter: LedgerFilter) => void;
}

export function EntryList({
  ledger,
  filter,
  onFilterChange,
}: EntryListProps): ReactNode {
  const money = useMoney();
  const [query, setQuery] = useState('');
  const listedQuery = useListedQuery(query, ledger.entries.length) ?? '';
  const allRows = useMemo(() => rowsOf(ledger), [ledger]);
  const listing = useMemo(
    () => listRows(allRows, filter, searchLedger(ledger, listedQuery, money)),
    [allRows, ledger, filter, listedQuery, money],
  );
  const { rows } = listing;
  const { list, startIndex, bringIntoView } = useRowScrolling(rows);
  const markedId = useMark(pointOut);
  const { openingBalanceMinor } = ledger.vendor;

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<LedgerRow>) => (
      <EntryRow
        {...item}
        month={monthHeading(item, rows[index - 1])}
        isMarked={item.entry.id === markedId}
      />
    ),
    [rows, markedId],
  );

  function pointOut(entryId: string): void {
    if (rows.some(row => row.entry.id === entryId)) {
      bringIntoView(entryId);
    } else {
      showSuccess('Saved. Your filter or search hides this entry.');
    }
  }

  function showAll(): void {
    setQuery('');
    onFilterChange(NO_FILTER);
  }

  return (
    <LongList
      ref={list}
      data={rows}
      renderItem={renderRow}
      initialScrollIndex={startIndex}
      ListHeaderComponent={
        <ListTools
          totals={listing.totals}
          query={query}
          onQueryChange={setQuery}
          filter={filter}
          onFilterChange={onFilterChange}
        />
      }
      ListEmptyComponent={
        ledger.entries.length === 0 ? (
          <BlankList
            icon="book-open-page-variant-outline"
            title="No entries. Add a purchase or payment."
          />
        ) : (
          <NothingMatches label="Clear search and filter" onClear={showAll} />
        )
      }
      ListFooterComponent={
        listing.isWholeLedger && openingBalanceMinor !== 0 ? (
          <OpeningRow balanceMinor={openingBalanceMinor} />
        ) : null
      }
    />
  );
}
