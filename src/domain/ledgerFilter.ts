import { totalsOf, type LedgerRow, type Totals } from './balances';
import { isWithin, type Period } from './periods';
import type { Entry, EntryType } from './records';

export interface LedgerFilter {
  type: EntryType | 'all';
  period: Period | null;
}

/** The rows that a ledger lists, newest first, and their totals. */
export interface LedgerListing {
  totals: Totals;
  rows: LedgerRow[];
  isWholeLedger: boolean;
}

export const NO_FILTER: LedgerFilter = { type: 'all', period: null };

export function countFilters({ type, period }: LedgerFilter): number {
  return [type !== 'all', period !== null].filter(Boolean).length;
}

/**
 * Hides rows and never changes their running balances.
 * `found` is what a search found, or null with no search.
 */
export function listRows(
  allRows: LedgerRow[],
  filter: LedgerFilter,
  found: Set<Entry> | null,
): LedgerListing {
  const rows = allRows
    .filter(
      ({ entry }) =>
        (filter.type === 'all' || entry.type === filter.type) &&
        isWithin(entry.date, filter.period) &&
        (found === null || found.has(entry)),
    )
    .reverse();
  return {
    totals: totalsOf(rows.map(row => row.entry)),
    rows,
    isWholeLedger: countFilters(filter) === 0 && found === null,
  };
}

export function isSameMonth(
  row: LedgerRow,
  other: LedgerRow | undefined,
): boolean {
  return (
    other?.entry.date.startsWith(row.entry.date.slice(0, 'YYYY-MM'.length)) ??
    false
  );
}

/** The totals of the rows from `first` on, to the end of its month. */
export function monthTotals(rows: LedgerRow[], first: number): Totals {
  let end = first + 1;
  while (isSameMonth(rows[first], rows[end])) {
    end += 1;
  }
  return totalsOf(rows.slice(first, end).map(row => row.entry));
}
