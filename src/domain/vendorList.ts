import { balanceOf } from './balances';
import { dayOf } from './days';
import { toLatinDigits } from './digits';
import { lastDayOf } from './entryOrder';
import type { Day, Ledger, Vendor } from './records';
import { compareAsText, fold } from './text';

/** A vendor with its balance, and what the list sorts and searches it by. */
export interface VendorStanding {
  vendor: Vendor;
  balanceMinor: number;
  /** From the entries themselves, as a stored `lastEntryAt` can be stale. */
  lastEntryDay: Day | null;
  lastActive: Day;
  foldedName: string;
  phoneDigits: string;
}

export type VendorOrder = 'recent' | 'name';

export interface Payables {
  payableMinor: number;
  advancesMinor: number;
}

function onlyDigits(text: string): string {
  return toLatinDigits(text).replace(/\D/g, '');
}

export function standingOf(ledger: Ledger): VendorStanding {
  const { vendor, entries } = ledger;
  const lastEntryDay = lastDayOf(entries);
  return {
    vendor,
    balanceMinor: balanceOf(ledger),
    lastEntryDay,
    lastActive: lastEntryDay ?? dayOf(new Date(vendor.createdAt)),
    foldedName: fold(vendor.name),
    phoneDigits: onlyDigits(vendor.phone ?? ''),
  };
}

/** An advance with one vendor does not pay another, so the two never net off. */
export function payablesOf(balances: { balanceMinor: number }[]): Payables {
  let payableMinor = 0;
  let advancesMinor = 0;
  for (const { balanceMinor } of balances) {
    if (balanceMinor > 0) {
      payableMinor += balanceMinor;
    } else {
      advancesMinor -= balanceMinor;
    }
  }
  return { payableMinor, advancesMinor };
}

export function sortByRecent(standings: VendorStanding[]): VendorStanding[] {
  return [...standings].sort(
    (a, b) =>
      compareAsText(b.lastActive, a.lastActive) ||
      compareAsText(b.vendor.updatedAt, a.vendor.updatedAt),
  );
}

export function sortByName<Item extends { vendor: Vendor }>(
  items: Item[],
  collator: Intl.Collator,
): Item[] {
  return [...items].sort((a, b) =>
    collator.compare(a.vendor.name, b.vendor.name),
  );
}

export function searchVendors(
  standings: VendorStanding[],
  query: string,
): VendorStanding[] {
  const text = fold(query);
  const digits = /\p{L}/u.test(text) ? '' : onlyDigits(text);
  return standings.filter(
    ({ foldedName, phoneDigits }) =>
      foldedName.includes(text) ||
      (digits !== '' && phoneDigits.includes(digits)),
  );
}
