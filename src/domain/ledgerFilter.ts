import { totalsOf, type LedgerRow, type Totals } from './balances';
import { formatMonth } from './days';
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

/** The month's name for the first listed row of each month, else null. */
export function monthHeading(
  row: LedgerRow,
  rowAbove: LedgerRow | undefined,
): string | null {
  const month = formatMonth(row.entry.date);
  return rowAbove && formatMonth(rowAbove.entry.date) === month ? null : month;
}
