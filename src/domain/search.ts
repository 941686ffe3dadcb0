import { toDecimalText, type MoneyFormat } from './money';
import type { Entry } from './records';
import { fold } from './text';
import { bareNumber, digitsOf } from './typedAmount';

/** An entry with its texts prepared once, so that a keystroke only compares. */
export interface SearchableEntry {
  entry: Entry;
  note: string;
  reference: string;
  amount: string;
}

const UNFINISHED_GROUPING = /^\d{1,3}([., ]\d{0,3})+$/;

export function toSearchable(entry: Entry): SearchableEntry {
  return {
    entry,
    note: entry.note ? fold(entry.note) : '',
    reference: entry.reference ? fold(entry.reference) : '',
    amount: toDecimalText(entry.amountMinor),
  };
}

/** What the query could be a part of, in an amount written as "1200.50". */
function amountReadings(query: string, money: MoneyFormat): string[] {
  const bare = bareNumber(query, money);
  const digits = /\d/.test(bare) ? digitsOf(bare, money) : null;
  const readings = new Set<string>();
  if (digits) {
    const { whole, fraction } = digits;
    readings.add(fraction === null ? whole : `${whole}.${fraction}`);
  }
  // "18,4" may be 18.40, or 18,450 with two keys still to come.
  if (UNFINISHED_GROUPING.test(bare)) {
    readings.add(bare.replaceAll(money.groupMark, ''));
  }
  return [...readings];
}

/** The entries whose note, reference or amount holds the query, in the order given. */
export function searchEntries(
  searchables: SearchableEntry[],
  query: string,
  money: MoneyFormat,
): Entry[] {
  const text = fold(query);
  const [number, otherNumber] = amountReadings(query, money);
  return searchables
    .filter(
      ({ note, reference, amount }) =>
        note.includes(text) ||
        reference.includes(text) ||
        (number !== undefined && amount.includes(number)) ||
        (otherNumber !== undefined && amount.includes(otherNumber)),
    )
    .map(({ entry }) => entry);
}
