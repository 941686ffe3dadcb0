import { groupBy, joinLists } from './lists';
import type { Day, Entry } from './records';
import { compareAsText } from './text';

/** What decides where an entry stands in its ledger. */
type Place = Pick<Entry, 'id' | 'date' | 'createdAt'>;

// An entry moved in from another ledger can share its instant with one here.
function byOrderEntered(a: Place, b: Place): number {
  if (a.createdAt < b.createdAt) {
    return -1;
  }
  return a.createdAt > b.createdAt ? 1 : compareAsText(a.id, b.id);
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
  days.forEach(sameDay => sameDay.length > 1 && sameDay.sort(byOrderEntered));
  return joinLists([...days.keys()].sort().map(day => days.get(day) ?? []));
}

/** Newest first, as many whole days as it takes to have `count` entries. */
export function newestOf(entries: Entry[], count: number): Entry[] {
  const days = groupBy(entries, entry => entry.date);
  const newestDays: Entry[][] = [];
  let taken = 0;
  for (const day of [...days.keys()].sort().reverse()) {
    if (taken >= count) {
      break;
    }
    const sameDay = days.get(day) ?? [];
    newestDays.push(sameDay);
    taken += sameDay.length;
  }
  return oldestFirst(joinLists(newestDays)).reverse();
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
