import { bareNumber } from './bareNumber';
import { toDecimalText, type MoneyFormat } from './money';
import type { Entry } from './records';
import { fold } from './text';
import { markLinesHolding, toColumn, type TextColumn } from './textColumn';
import { digitsOf } from './typedAmount';

/** Entries with their texts prepared once, a line each, so that a keystroke only compares. */
interface SearchIndex {
  entries: Entry[];
  words: TextColumn;
  amounts: TextColumn;
}

const UNFINISHED_GROUPING = /^\d{1,3}([., ]\d{0,3})+$/;

/** A folded query has no tab, so it cannot run from a note on into a reference. */
function wordsOf({ note, reference }: Entry): string {
  return `${note ? fold(note) : ''}\t${reference ? fold(reference) : ''}`;
}

export function indexEntries(entries: Entry[]): SearchIndex {
  return {
    entries,
    words: toColumn(entries.map(wordsOf)),
    amounts: toColumn(entries.map(entry => toDecimalText(entry.amountMinor))),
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

/** The entries whose note, reference or amount holds the query, in the index's order. */
export function searchEntries(
  { entries, words, amounts }: SearchIndex,
  query: string,
  money: MoneyFormat,
): Entry[] {
  const text = fold(query);
  if (text === '') {
    return entries;
  }
  const isFound = new Array<boolean>(entries.length).fill(false);
  markLinesHolding(words, text, isFound);
  for (const reading of amountReadings(query, money)) {
    markLinesHolding(amounts, reading, isFound);
  }
  return entries.filter((_entry, line) => isFound[line]);
}
