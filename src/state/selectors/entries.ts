import { weakMapMemoize } from '@reduxjs/toolkit';
import { rowsOf } from '../../domain/balances';
import { oldestFirst } from '../../domain/entryOrder';
import {
  listRows,
  type LedgerFilter,
  type LedgerListing,
} from '../../domain/ledgerFilter';
import type { MoneyFormat } from '../../domain/money';
import type { Period } from '../../domain/periods';
import type { Day, Entry, Ledger, Ledgers } from '../../domain/records';
import { billsOf, findRepeatedBill } from '../../domain/repeatedBill';
import { indexEntries, searchEntries } from '../../domain/search';
import { buildStatement, type Statement } from '../../domain/statement';
import { tidy } from '../../domain/text';

// The selectors here take ledgers, since they combine them with a screen's own
// filter or query.

// Each of these is worked out when first needed, and lives as long as its input.
const rows = weakMapMemoize(rowsOf);
const bills = weakMapMemoize(billsOf);
const searchIndex = weakMapMemoize(indexEntries);
const allNewestFirst = weakMapMemoize((ledgers: Ledgers) =>
  oldestFirst(
    Object.values(ledgers).flatMap(ledger => ledger.entries),
  ).reverse(),
);

export function selectListing(
  ledger: Ledger,
  filter: LedgerFilter,
  query: string,
  money: MoneyFormat,
): LedgerListing {
  const found = tidy(query)
    ? new Set(searchEntries(searchIndex(ledger.entries), query, money))
    : null;
  return listRows(rows(ledger), filter, found);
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

export function selectRepeatedBill(
  ledger: Ledger,
  entryId: string,
  reference: string,
): Entry | undefined {
  return tidy(reference)
    ? findRepeatedBill(bills(ledger.entries), entryId, reference)
    : undefined;
}

export function selectStatement(
  ledger: Ledger,
  businessName: string,
  period: Period | null,
  today: Day,
): Statement {
  return buildStatement({
    businessName,
    vendor: ledger.vendor,
    allRows: rows(ledger),
    period,
    today,
  });
}
