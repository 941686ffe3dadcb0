import { groupBy } from './groupBy';
import type { Entry } from './records';
import { compareIso } from './text';

/**
 * By date, and within a day in the order entered. Sorting each day apart takes
 * far fewer comparisons than sorting a whole book at once.
 */
export function oldestFirst(entries: Entry[]): Entry[] {
  const days = groupBy(entries, entry => entry.date);
  days.forEach(sameDay =>
    sameDay.sort((a, b) => compareIso(a.createdAt, b.createdAt)),
  );
  return [...days.keys()].sort().flatMap(day => days.get(day) ?? []);
}
