import { bareNumber, plainlyWritten } from './bareNumber';
import { foldForSearch } from './folding';
import { toDecimalText, type MoneyFormat } from './money';
import { tidy } from './text';
import { digitsOf, readAmount } from './typedAmount';

/** One word of a query, or one amount. An entry must match it in one of these ways. */
export interface Term {
  /** Its spellings: "inv-118", "inv118" and "inv 118". */
  texts: string[];
  /** What an amount written as "1200.50" may start with. */
  amountStarts: string[];
  /** The words of an amount such as "118 500.00", which may be meant apart. */
  words: Term[];
}

const JOINING_MARKS = /[-/_#–]/g;
const UNFINISHED_GROUPING = /^\d{1,3}([.,']\d{0,3})+$/;
// As in "R 1 234 870,25".
const MOST_WORDS_IN_AMOUNT = 5;

export function withoutJoiningMarks(text: string): string {
  return text.replace(JOINING_MARKS, '');
}

function hasSign(typed: string, money: MoneyFormat): boolean {
  return bareNumber(typed, money) !== plainlyWritten(typed);
}

function amountStartsOf(typed: string, money: MoneyFormat): string[] {
  if (hasSign(typed, money)) {
    const reading = readAmount(typed, money);
    return 'minor' in reading ? [toDecimalText(reading.minor)] : [];
  }
  const bare = bareNumber(typed, money);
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
  const spellings = [
    text,
    withoutJoiningMarks(text),
    text.replace(JOINING_MARKS, ' ').trim(),
  ];
  return {
    texts: [...new Set(spellings.map(spelling => spelling || text))],
    amountStarts: [],
    words: [],
  };
}

function termOf(phrase: string, money: MoneyFormat): Term {
  const words = phrase.includes(' ') ? wordsOf(phrase) : [];
  return {
    ...textTermOf(phrase),
    amountStarts: amountStartsOf(phrase, money),
    // In "Rs. 500", the 500 must not go on to find 5,000.00.
    words: words.map(word =>
      hasSign(phrase, money) ? textTermOf(word) : termOf(word, money),
    ),
  };
}

export function termsOf(query: string, money: MoneyFormat): Term[] {
  return phrasesOf(query, money).map(phrase => termOf(phrase, money));
}
