import { oldestFirst } from './balances';
import type { Entry } from './records';
import type { SearchableEntry } from './search';
import { fold } from './text';

/** The first other purchase with a purchase's reference: is a bill being entered twice? */
export function findRepeatedBill(
  searchables: SearchableEntry[],
  entryId: string,
  reference: string,
): Entry | undefined {
  const folded = fold(reference);
  return searchables
    .filter(searchable => searchable.reference === folded)
    .map(({ entry }) => entry)
    .filter(entry => entry.type === 'purchase' && entry.id !== entryId)
    .sort(oldestFirst)[0];
}
