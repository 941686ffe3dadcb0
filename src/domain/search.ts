import { foldForSearch } from './folding';
import { toDecimalText } from './money';
import type { Entry } from './records';
import { withoutJoiningMarks, type Term } from './searchTerms';

/** An entry with its texts prepared once, so that a keystroke only compares. */
interface PreparedEntry {
  entry: Entry;
  text: string;
  amount: string;
}

/**
 * Each text holds "INV-118" in both its forms, so that "INV118" finds it too.
 * They are folded as one, since outside English each fold is a slow call to the system.
 */
export function prepareTexts(texts: string[]): string[] {
  const all = foldForSearch(
    texts.map(text => text.replaceAll('\n', ' ')).join('\n'),
  );
  const joined = withoutJoiningMarks(all).split('\n');
  return all
    .split('\n')
    .map((text, index) =>
      text === joined[index] ? text : `${text} ${joined[index]}`,
    );
}

export function prepareText(text: string): string {
  return prepareTexts([text])[0];
}

export function prepareEntries(entries: Entry[]): PreparedEntry[] {
  const texts = prepareTexts(
    entries.map(({ note, reference }) => `${note ?? ''} ${reference ?? ''}`),
  );
  return entries.map((entry, index) => ({
    entry,
    text: texts[index],
    amount: toDecimalText(entry.amountMinor),
  }));
}

export function holdsTerm(prepared: string, { text, joined }: Term): boolean {
  return (
    prepared.includes(text) || (joined !== text && prepared.includes(joined))
  );
}

/** The entries whose note, reference and amount match every term between them. */
export function searchEntries(
  entries: PreparedEntry[],
  terms: Term[],
): Entry[] {
  let found = entries;
  for (const term of terms) {
    found = found.filter(
      ({ text, amount }) =>
        holdsTerm(text, term) ||
        term.amountStarts.some(start => amount.startsWith(start)),
    );
  }
  return found.map(({ entry }) => entry);
}
