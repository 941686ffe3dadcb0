import { bareNumber, plainlyWritten } from './bareNumber';
import { foldForSearch } from './folding';
import { toDecimalText, type MoneyFormat } from './money';
import { tidy } from './text';
import { digitsOf, readAmount } from './typedAmount';

/** One word of a query, or one amount. An entry must match it in one of these ways. */
export interface Term {
  text: string;
  /** The same text, as "inv118" for "inv-118". */
  joined: string;
  /** What an amount written as "1200.50" may start with. */
  amountStarts: string[];
}

const JOINING_MARKS = /[-/_#–]/g;
const UNFINISHED_GROUPING = /^\d{1,3}([.,']\d{0,3})+$/;
// As in "R 1 234 870,25".
const MOST_WORDS_IN_AMOUNT = 5;

export function withoutJoiningMarks(text: string): string {
  return text.replace(JOINING_MARKS, '');
}

function amountStartsOf(typed: string, money: MoneyFormat): string[] {
  const bare = bareNumber(typed, money);
  const hasSign = bare !== plainlyWritten(typed);
  if (hasSign) {
    const reading = readAmount(typed, money);
    return 'minor' in reading ? [toDecimalText(reading.minor)] : [];
  }
  const starts = new Set<string>();
  const digits = digitsOf(bare, money);
  if (digits) {
    const { whole, fraction } = digits;
    starts.add(fraction === null ? whole : `${whole || 0}.${fraction}`);
  }
  // "18,4" may be 18.40, or 18,450 with two keys still to come.
  if (UNFINISHED_GROUPING.test(bare)) {
    starts.add(bare.replaceAll(plainlyWritten(money.groupMark), ''));
  }
  return [...starts];
}

export function wordsOf(query: string): string[] {
  return tidy(query).split(' ').filter(Boolean);
}

/** The query's words, with those that make one amount, as "Rs. 500" does, kept together. */
function phrasesOf(query: string, money: MoneyFormat): string[] {
  const words = wordsOf(query);
  const phrases: string[] = [];
  while (words.length > 0) {
    let count = MOST_WORDS_IN_AMOUNT;
    while (
      count > 1 &&
      'problem' in readAmount(words.slice(0, count).join(' '), money)
    ) {
      count -= 1;
    }
    phrases.push(words.splice(0, count).join(' '));
  }
  return phrases;
}

export function textTermOf(phrase: string): Term {
  const text = foldForSearch(phrase);
  return { text, joined: withoutJoiningMarks(text) || text, amountStarts: [] };
}

export function termsOf(query: string, money: MoneyFormat): Term[] {
  return phrasesOf(query, money).map(phrase => ({
    ...textTermOf(phrase),
    amountStarts: amountStartsOf(phrase, money),
  }));
}
