import { groupBy } from './lists';
import type { Day, Entry } from './records';
import { compareAsText } from './text';

// An entry moved in from another ledger can share its instant with one here.
function byOrderEntered(a: Entry, b: Entry): number {
  return compareAsText(a.createdAt, b.createdAt) || compareAsText(a.id, b.id);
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
