import { weakMapMemoize } from '@reduxjs/toolkit';
import { oldestFirst, rowsOf } from '../../domain/balances';
import {
  listRows,
  type LedgerFilter,
  type LedgerListing,
} from '../../domain/ledgerFilter';
import type { MoneyFormat } from '../../domain/money';
import type { Period } from '../../domain/periods';
import type { Day, Entry, Ledger, Ledgers } from '../../domain/records';
import { findRepeatedBill } from '../../domain/repeatedBill';
import { searchEntries, toSearchable } from '../../domain/search';
import { buildStatement, type Statement } from '../../domain/statement';
import { tidy } from '../../domain/text';

// Each result is kept for as long as the ledger that it came from, and no longer.

const selectRows = weakMapMemoize(rowsOf);

const selectSearchables = weakMapMemoize((entries: Entry[]) =>
  entries.map(toSearchable),
);

const selectAllSearchables = weakMapMemoize((ledgers: Ledgers) =>
  Object.values(ledgers)
    .flatMap(ledger => selectSearchables(ledger.entries))
    .sort((a, b) => oldestFirst(b.entry, a.entry)),
);

export function selectListing(
  ledger: Ledger,
  filter: LedgerFilter,
  query: string,
  money: MoneyFormat,
): LedgerListing {
  const found = tidy(query)
    ? new Set(searchEntries(selectSearchables(ledger.entries), query, money))
    : null;
  return listRows(selectRows(ledger), filter, found);
}

/** Every vendor's matching entries, newest first. */
export function selectFoundEntries(
  ledgers: Ledgers,
  query: string,
  money: MoneyFormat,
): Entry[] {
  return searchEntries(selectAllSearchables(ledgers), query, money);
}

export function selectRepeatedBill(
  ledger: Ledger,
  entryId: string,
  reference: string,
): Entry | undefined {
  return tidy(reference)
    ? findRepeatedBill(selectSearchables(ledger.entries), entryId, reference)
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
    allRows: selectRows(ledger),
    period,
    today,
  });
}
