import { oldestFirst } from './entryOrder';
import type { Entry, Ledger } from './records';

/** An entry with the vendor's balance just after it. */
export interface LedgerRow {
  entry: Entry;
  runningBalanceMinor: number;
}

export interface Totals {
  purchasesMinor: number;
  paymentsMinor: number;
}

/** A purchase adds to what is owed, and a payment takes from it. */
export function balanceAfter(
  balanceMinor: number,
  entry: Pick<Entry, 'type' | 'amountMinor'>,
): number {
  return entry.type === 'purchase'
    ? balanceMinor + entry.amountMinor
    : balanceMinor - entry.amountMinor;
}

export function balanceOf({ vendor, entries }: Ledger): number {
  return entries.reduce(balanceAfter, vendor.openingBalanceMinor);
}

/** The balance as if one entry had never been recorded. */
export function balanceWithout(
  { vendor, entries }: Ledger,
  entryId: string,
): number {
  return balanceOf({
    vendor,
    entries: entries.filter(entry => entry.id !== entryId),
  });
}

export function totalsOf(entries: Entry[]): Totals {
  let purchasesMinor = 0;
  let paymentsMinor = 0;
  for (const entry of entries) {
    if (entry.type === 'purchase') {
      purchasesMinor += entry.amountMinor;
    } else {
      paymentsMinor += entry.amountMinor;
    }
  }
  return { purchasesMinor, paymentsMinor };
}

/** Every row of a ledger, oldest first. */
export function rowsOf({ vendor, entries }: Ledger): LedgerRow[] {
  let runningBalanceMinor = vendor.openingBalanceMinor;
  return oldestFirst(entries).map(entry => {
    runningBalanceMinor = balanceAfter(runningBalanceMinor, entry);
    return { entry, runningBalanceMinor };
  });
}
