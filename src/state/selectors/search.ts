import { weakMapMemoize } from '@reduxjs/toolkit';
import { oldestFirst } from '../../domain/entryOrder';
import type { MoneyFormat } from '../../domain/money';
import type { Entry, Ledger, Ledgers } from '../../domain/records';
import { indexEntries, searchEntries } from '../../domain/search';
import { tidy } from '../../domain/text';

// Each of these is worked out when first needed, and lives as long as its input.
const searchIndex = weakMapMemoize(indexEntries);
const allNewestFirst = weakMapMemoize((ledgers: Ledgers) =>
  oldestFirst(
    Object.values(ledgers).flatMap(ledger => ledger.entries),
  ).reverse(),
);

export function searchLedger(
  ledger: Ledger,
  query: string,
  money: MoneyFormat,
): Set<Entry> | null {
  return tidy(query)
    ? new Set(searchEntries(searchIndex(ledger.entries), query, money))
    : null;
}

/** Every vendor's matching entries, newest first. */
export function selectFoundEntries(
  ledgers: Ledgers,
  query: string,
  money: MoneyFormat,
): Entry[] {
  const all = allNewestFirst(ledgers);
  return tidy(query) ? searchEntries(searchIndex(all), query, money) : all;
}

/**
 * The same results, for a search that began on `indexed` and has seen edits since.
 * Only the changed ledgers are indexed again, so a save stays quick in a large book.
 */
export function selectFoundEntriesSince(
  indexed: Ledgers,
  ledgers: Ledgers,
  query: string,
  money: MoneyFormat,
): Entry[] {
  const found = selectFoundEntries(indexed, query, money);
  if (ledgers === indexed) {
    return found;
  }
  const hasChanged = (vendorId: string): boolean =>
    ledgers[vendorId] !== indexed[vendorId];
  const stillFound = found.filter(entry => !hasChanged(entry.vendorId));
  const foundAnew = Object.values(ledgers)
    .filter(({ vendor }) => hasChanged(vendor.id))
    .flatMap(({ entries }) =>
      searchEntries(searchIndex(entries), query, money),
    );
  return oldestFirst([...stillFound, ...foundAnew]).reverse();
}
