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
function prepareTexts(texts: string[]): string[] {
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

export function holdsTerm(prepared: string, { texts }: Term): boolean {
  return texts.length === 1
    ? prepared.includes(texts[0])
    : texts.some(text => prepared.includes(text));
}

function matcherOf(term: Term): (entry: PreparedEntry) => boolean {
  const { amountStarts, words } = term;
  const wordMatchers = words.map(matcherOf);
  return entry =>
    holdsTerm(entry.text, term) ||
    (amountStarts.length > 0 &&
      amountStarts.some(start => entry.amount.startsWith(start))) ||
    (words.length > 0 && wordMatchers.every(matches => matches(entry)));
}

/** The entries whose note, reference and amount match every term between them. */
export function searchEntries(
  entries: PreparedEntry[],
  terms: Term[],
): Entry[] {
  let found = entries;
  for (const term of terms) {
    found = found.filter(matcherOf(term));
  }
  return found.map(({ entry }) => entry);
}
