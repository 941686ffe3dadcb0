import { oldestFirst } from './entryOrder';
import type { Entry, EntryType, Ledger } from './records';

/** An entry with the vendor's balance just after it. */
export interface LedgerRow {
  entry: Entry;
  runningBalanceMinor: number;
}

/** The sum of each type's entries, in hundredths. */
export type Totals = Record<EntryType, number>;

/** A purchase adds to what is owed, and a payment takes from it. */
const SIGNS: Record<EntryType, 1 | -1> = { purchase: 1, payment: -1 };

export function balanceAfter(
  balanceMinor: number,
  entry: Pick<Entry, 'type' | 'amountMinor'>,
): number {
  return balanceMinor + SIGNS[entry.type] * entry.amountMinor;
}

export function balanceOf({ vendor, entries }: Ledger): number {
  return entries.reduce(balanceAfter, vendor.openingBalanceMinor);
}

export function totalsOf(entries: Entry[]): Totals {
  const totals: Totals = { purchase: 0, payment: 0 };
  for (const { type, amountMinor } of entries) {
    totals[type] += amountMinor;
  }
  return totals;
}

/** Every row of a ledger, oldest first. */
export function rowsOf({ vendor, entries }: Ledger): LedgerRow[] {
  let runningBalanceMinor = vendor.openingBalanceMinor;
  return oldestFirst(entries).map(entry => {
    runningBalanceMinor = balanceAfter(runningBalanceMinor, entry);
    return { entry, runningBalanceMinor };
  });
}
