import { groupBy } from './lists';
import type { Day, Entry } from './records';
import { compareAsText } from './text';

/** What decides where an entry stands in its ledger. */
export type Place = Pick<Entry, 'id' | 'date' | 'createdAt'>;

// An entry moved in from another ledger can share its instant with one here.
function byOrderEntered(a: Place, b: Place): number {
  return compareAsText(a.createdAt, b.createdAt) || compareAsText(a.id, b.id);
}

export function comesBefore(a: Place, b: Place): boolean {
  return (compareAsText(a.date, b.date) || byOrderEntered(a, b)) < 0;
}

/**
 * By date, and within a day in the order entered. Sorting each day apart takes
 * far fewer comparisons than sorting a whole book at once.
 */
export function oldestFirst(entries: Entry[]): Entry[] {
  const days = groupBy(entries, entry => entry.date);
  const sorted: Entry[] = [];
  [...days.keys()].sort().forEach(day => {
    days
      .get(day)
      ?.sort(byOrderEntered)
      .forEach(entry => sorted.push(entry));
  });
  return sorted;
}

/** The latest of the entries' dates, or null if there are none. */
export function lastDayOf(entries: Entry[]): Day | null {
  return (
    entries.reduce((last, { date }) => (date > last ? date : last), '') || null
  );
}

export function latestPurchaseOf(entries: Entry[]): Entry | undefined {
  return oldestFirst(entries.filter(entry => entry.type === 'purchase')).at(-1);
}
