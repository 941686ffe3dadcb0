import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BlankList, NothingMatches } from '../../../components/lists/BlankList';
import { LongList } from '../../../components/lists/LongList';
import type { LedgerRow } from '../../../domain/balances';
import { findEntry } from '../../../domain/changes';
import {
  isSameMonth,
  monthTotals,
  NO_FILTER,
} from '../../../domain/ledgerFilter';
import type { Ledger } from '../../../domain/records';
import { describeSaved } from '../../../domain/wording';
import { showSuccess, showWithUndo } from '../../../services/toasts';
import { useMoney, useStoreSelector } from '../../../state/hooks';
import { selectCanUndo } from '../../../state/selectors/book';
import { space, TOUCH_TARGET } from '../../../theme/sizes';
import type { Listing } from '../useListing';
import { useMark } from '../useMark';
import { useRowScrolling } from '../useRowScrolling';
import { EntryRow } from './EntryRow';
import { ListTools } from './ListTools';
import { MonthHeading } from './MonthHeading';
import { OpeningRow } from './OpeningRow';

interface EntryListProps {
  ledger: Ledger;
  listing: Listing;
}

export function EntryList({ ledger, listing }: EntryListProps): ReactNode {
  const money = useMoney();
  const canUndo = useStoreSelector(selectCanUndo);
  const { rows } = listing;
  const { list, startIndex, bringIntoView } = useRowScrolling(rows);
  const markedId = useMark(pointOut);
  const { openingBalanceMinor } = ledger.vendor;

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<LedgerRow>) => {
      const startsMonth = !isSameMonth(item, rows[index - 1]);
      return (
        <>
          {startsMonth && (
            <MonthHeading
              day={item.entry.date}
              totals={monthTotals(rows, index)}
            />
          )}
          <EntryRow
            {...item}
            startsMonth={startsMonth}
            endsMonth={!isSameMonth(item, rows[index + 1])}
            isMarked={item.entry.id === markedId}
          />
        </>
      );
    },
    [rows, markedId],
  );

  function pointOut(entryId: string): void {
    const entry = findEntry(ledger, entryId);
    if (entry && !rows.some(row => row.entry === entry)) {
      const show = canUndo ? showWithUndo : showSuccess;
      show(`${describeSaved(entry, money)}. Your filter or search hides it`);
    }
    bringIntoView(entryId);
  }

  function showAll(): void {
    listing.setQuery('');
    listing.setFilter(NO_FILTER);
  }

  return (
    <LongList
      ref={list}
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      initialScrollIndex={startIndex}
      ListHeaderComponent={<ListTools listing={listing} />}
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

const styles = StyleSheet.create({
  // The last row can be scrolled clear of a toast.
  content: {
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg + TOUCH_TARGET,
  },
});
