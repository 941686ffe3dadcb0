import { balanceOf } from './balances';
import { dayOf } from './days';
import { toLatinDigits } from './digits';
import type { Day, Ledger, Vendor } from './records';
import { holdsTerm, prepareText } from './search';
import { textTermOf, wordsOf } from './searchTerms';
import { compareAsText } from './text';

/** A vendor with its balance, and what the list sorts and searches it by. */
export interface VendorStanding {
  vendor: Vendor;
  balanceMinor: number;
  lastActive: Day;
  preparedName: string;
  phoneDigits: string;
}

export type VendorOrder = 'recent' | 'name';

export interface Payables {
  payableMinor: number;
  advancesMinor: number;
}

// In digits.
const PART_OF_A_PHONE = 3;
const WHOLE_PHONE = 7;

function onlyDigits(text: string): string {
  return toLatinDigits(text).replace(/\D/g, '');
}

export function standingOf(ledger: Ledger): VendorStanding {
  const { vendor } = ledger;
  return {
    vendor,
    balanceMinor: balanceOf(ledger),
    lastActive: vendor.lastEntryAt ?? dayOf(new Date(vendor.createdAt)),
    preparedName: prepareText(vendor.name),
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

/** Either number may have a country code or a leading 0 that the other lacks. */
function matchesPhone(phoneDigits: string, typedDigits: string): boolean {
  const [stored, typed] = [phoneDigits, typedDigits].map(digits =>
    digits.replace(/^0+/, ''),
  );
  return (
    phoneDigits.includes(typedDigits) ||
    (typed.length >= PART_OF_A_PHONE && stored.includes(typed)) ||
    (stored.length >= WHOLE_PHONE && typed.endsWith(stored))
  );
}

export function searchVendors(
  standings: VendorStanding[],
  query: string,
): VendorStanding[] {
  const terms = wordsOf(query).map(textTermOf);
  const digits = /\p{L}/u.test(query) ? '' : onlyDigits(query);
  return standings.filter(
    ({ preparedName, phoneDigits }) =>
      terms.every(term => holdsTerm(preparedName, term)) ||
      (digits !== '' && matchesPhone(phoneDigits, digits)),
  );
}
