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

/** Holds "INV-118" in both its forms, so that "INV118" finds it too. */
export function prepareText(text: string): string {
  const folded = foldForSearch(text);
  const joined = withoutJoiningMarks(folded);
  return joined === folded ? folded : `${folded}\n${joined}`;
}

export function prepareEntries(entries: Entry[]): PreparedEntry[] {
  return entries.map(entry => ({
    entry,
    text: prepareText(`${entry.note ?? ''} ${entry.reference ?? ''}`),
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
