import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { BlankList, NothingMatches } from '../../../components/lists/BlankList';
import { LongList } from '../../../components/lists/LongList';
import { rowsOf, type LedgerRow } from '../../../domain/balances';
import { findEntry } from '../../../domain/changes';
import {
  listRows,
  monthHeading,
  NO_FILTER,
  type LedgerFilter,
} from '../../../domain/ledgerFilter';
import type { Ledger } from '../../../domain/records';
import { nameEntry } from '../../../domain/wording';
import { useListedQuery } from '../../../hooks/useListedQuery';
import { showSuccess, showWithUndo } from '../../../services/toasts';
import { useMoney, useStoreSelector } from '../../../state/hooks';
import { selectCanUndo } from '../../../state/selectors/book';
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
  const canUndo = useStoreSelector(selectCanUndo);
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
    const entry = findEntry(ledger, entryId);
    if (entry && !rows.some(row => row.entry === entry)) {
      const show = canUndo ? showWithUndo : showSuccess;
      show(
        `Saved the ${nameEntry(entry, money)}. Your filter or search hides it`,
      );
    }
    bringIntoView(entryId);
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
