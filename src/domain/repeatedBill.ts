import { oldestFirst } from './entryOrder';
import { groupBy } from './lists';
import type { Entry } from './records';
import { fold } from './text';

/** A vendor's purchases that have a reference, by that reference folded. */
type Bills = Map<string, Entry[]>;

export function billsOf(entries: Entry[]): Bills {
  const bills = entries.filter(
    entry => entry.type === 'purchase' && entry.reference !== null,
  );
  return groupBy(bills, bill => fold(bill.reference ?? ''));
}

/** The first other purchase with this reference: is a bill being entered twice? */
export function findRepeatedBill(
  bills: Bills,
  entryId: string,
  reference: string,
): Entry | undefined {
  return oldestFirst(bills.get(fold(reference)) ?? []).find(
    bill => bill.id !== entryId,
  );
}
