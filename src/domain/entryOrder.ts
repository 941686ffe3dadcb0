import { groupBy } from './lists';
import type { Day, Entry, Ledger } from './records';
import { compareAsText } from './text';

/** What decides where an entry stands in its ledger. */
type Place = Pick<Entry, 'id' | 'date' | 'createdAt'>;

// An entry moved in from another ledger can share its instant with one here.
function byOrderEntered(a: Place, b: Place): number {
  return compareAsText(a.createdAt, b.createdAt) || compareAsText(a.id, b.id);
}

/** By date, and within a day in the order entered. */
export function comesBefore(a: Place, b: Place): boolean {
  return a.date < b.date || (a.date === b.date && byOrderEntered(a, b) < 0);
}

/** A search by halves, which first narrows in from the end, as a late entry is seldom very late. */
function placeFor(entry: Entry, oldestFirst: Entry[]): number {
  let high = oldestFirst.length;
  let reach = 2;
  while (reach < high && comesBefore(entry, oldestFirst[high - reach])) {
    reach *= 2;
  }
  let low = Math.max(high - reach, 0);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (comesBefore(oldestFirst[middle], entry)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Changes the list. */
export function insertInOrder(oldestFirst: Entry[], entry: Entry): void {
  const count = oldestFirst.length;
  if (count === 0 || oldestFirst[count - 1].date < entry.date) {
    oldestFirst.push(entry);
  } else {
    oldestFirst.splice(placeFor(entry, oldestFirst), 0, entry);
  }
}

/** Newest first, as many whole days as it takes to have `count` entries. The rest are never sorted. */
export function newestOf(entries: Entry[], count: number): Entry[] {
  const days = groupBy(entries, entry => entry.date);
  const newest: Entry[] = [];
  for (const day of [...days.keys()].sort().reverse()) {
    if (newest.length >= count) {
      break;
    }
    const sameDay = days.get(day) ?? [];
    sameDay
      .sort((a, b) => byOrderEntered(b, a))
      .forEach(entry => newest.push(entry));
  }
  return newest;
}

export function lastDayOf({ entries }: Ledger): Day | null {
  return entries.at(-1)?.date ?? null;
}

export function latestPurchaseOf({ entries }: Ledger): Entry | undefined {
  return entries.filter(entry => entry.type === 'purchase').at(-1);
}
