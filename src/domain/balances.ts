import type { Entry, EntryType, Ledger } from './records';

/** An entry with the vendor's balance just after it. */
export interface LedgerRow {
  entry: Entry;
  runningBalanceMinor: number;
}

/** The sum of each type's entries, in hundredths. */
export type Totals = Record<EntryType, number>;

/** A purchase adds to what is owed, and a payment takes from it. */
export function balanceAfter(
  balanceMinor: number,
  entry: Pick<Entry, 'type' | 'amountMinor'>,
): number {
  switch (entry.type) {
    case 'purchase':
      return balanceMinor + entry.amountMinor;
    case 'payment':
      return balanceMinor - entry.amountMinor;
  }
}

export function balanceOf({ vendor, entries }: Ledger): number {
  return entries.reduce(balanceAfter, vendor.openingBalanceMinor);
}

export function totalsOf(entries: Entry[]): Totals {
  const totals: Totals = { purchase: 0, payment: 0 };
  entries.forEach(({ type, amountMinor }) => {
    totals[type] += amountMinor;
  });
  return totals;
}

/** Every row of a ledger, oldest first. */
export function rowsOf({ vendor, entries }: Ledger): LedgerRow[] {
  let runningBalanceMinor = vendor.openingBalanceMinor;
  return entries.map(entry => {
    runningBalanceMinor = balanceAfter(runningBalanceMinor, entry);
    return { entry, runningBalanceMinor };
  });
}
