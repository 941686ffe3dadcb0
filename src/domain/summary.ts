import { balanceOf, totalsOf, type Totals } from './balances';
import type { Ledgers, Vendor } from './records';
import { payablesOf, sortByName, type Payables } from './vendorList';

export interface SummaryLine {
  totals: Totals;
  vendor: Vendor;
  balanceMinor: number;
}

/** Every vendor's figures, in name order, for "Export all data". */
export interface Summary extends Payables {
  businessName: string;
  lines: SummaryLine[];
}

export function buildSummary(
  businessName: string,
  ledgers: Ledgers,
  collator: Intl.Collator,
): Summary {
  const lines = sortByName(Object.values(ledgers), collator).map(ledger => ({
    totals: totalsOf(ledger.entries),
    vendor: ledger.vendor,
    balanceMinor: balanceOf(ledger),
  }));
  return { ...payablesOf(lines), businessName, lines };
}
