import { oldestFirst } from './entryOrder';
import type { Entry, Ledger } from './records';
import { fold } from './text';

/** The first other purchase with this reference: is a bill being entered twice? */
export function findRepeatedBill(
  { entries }: Ledger,
  entryId: string,
  reference: string,
): Entry | undefined {
  const wanted = fold(reference);
  if (wanted === '') {
    return undefined;
  }
  const bills = entries.filter(
    entry =>
      entry.type === 'purchase' &&
      entry.id !== entryId &&
      fold(entry.reference ?? '') === wanted,
  );
  return oldestFirst(bills)[0];
}
