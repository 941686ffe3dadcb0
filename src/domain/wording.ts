import { formatDay } from './days';
import type { MoneyFormat } from './money';
import {
  ENTRY_TYPES,
  type Entry,
  type EntryDraft,
  type EntryType,
} from './records';
import { isolate, onOneLine } from './text';

/** A sentence in three parts, so that its amount can be set in bold. */
export interface AmountSentence {
  before: string;
  amount: string;
  after: string;
}

export const TYPE_LABELS: Record<EntryType, string> = {
  purchase: 'Purchase',
  payment: 'Payment',
};

export const TOTAL_LABELS: Record<EntryType, string> = {
  purchase: 'Purchases',
  payment: 'Payments',
};

export const TYPE_CHOICES = ENTRY_TYPES.map(value => ({
  value,
  label: TYPE_LABELS[value],
}));

/** Counts stand inside English sentences, so they are written in English. */
export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function countOfEntries(count: number): string {
  return count === 1 ? '1 entry' : `${formatCount(count)} entries`;
}

export function countOfVendors(count: number): string {
  return count === 1 ? '1 vendor' : `${formatCount(count)} vendors`;
}

export function balanceLabel(balanceMinor: number): string {
  if (balanceMinor === 0) {
    return 'Settled';
  }
  return balanceMinor > 0 ? 'You owe' : 'Advance paid';
}

/** "You owe ₹500.00", "Advance paid ₹299.50" or "Settled". */
export function describeBalance(
  balanceMinor: number,
  money: MoneyFormat,
): string {
  const label = balanceLabel(balanceMinor);
  return balanceMinor === 0
    ? label
    : `${label} ${money.withSymbol(balanceMinor)}`;
}

/** A balance as a vendor reads it on a document: "500.00" or "299.50 adv." */
export function markAdvance(
  balanceMinor: number,
  format: (minor: number) => string,
): string {
  const amount = format(balanceMinor);
  return balanceMinor < 0 ? `${amount} adv.` : amount;
}

/** "Rice, 12 bags · INV-118". Empty if there is neither note nor reference. */
export function describeDetails({ note, reference }: Entry): string {
  return [note, reference]
    .filter(text => text !== null)
    .map(text => isolate(onOneLine(text)))
    .join(' · ');
}

/** "₹500.00 purchase of 7 Jan 2027" */
export function nameEntry(
  { amountMinor, type, date }: EntryDraft,
  money: MoneyFormat,
): string {
  return `${money.withSymbol(amountMinor)} ${type} of ${formatDay(date)}`;
}

/** "Purchase of ₹500.00 on 7 Jan 2027, Rice · INV-118" */
export function describeEntry(entry: Entry, money: MoneyFormat): string {
  const what = `${TYPE_LABELS[entry.type]} of ${money.withSymbol(entry.amountMinor)}`;
  return [`${what} on ${formatDay(entry.date)}`, describeDetails(entry)]
    .filter(Boolean)
    .join(', ');
}

export function describeSaved(entry: EntryDraft, money: MoneyFormat): string {
  return `Saved the ${nameEntry(entry, money)}`;
}
