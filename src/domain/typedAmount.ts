import type { MoneyFormat } from './money';
import { tidy, toLatinDigits } from './text';

export type AmountProblem =
  'empty' | 'negative' | 'dotAfterSign' | 'tooManyDecimals' | 'notAnAmount';

type AmountReading = { minor: number } | { problem: AmountProblem };

interface NumberParts {
  whole: string;
  /** Null when no decimal mark was typed. */
  fraction: string | null;
}

// The cent sign is left in, so that "50¢" is refused and not read as 50.00.
const CURRENCY_SIGN = /^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/gu;
const MINUS = /^[-−–]|[-−–]$/;
const LAST_MARK = /^([\d., ]*)([.,٫])(\d*)$/;
const UNGROUPED = /^\d*$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([., ])(\d{2}\1)+\d{3}$/;

function withoutAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) {
    return text.slice(affix.length).trim();
  }
  return text.endsWith(affix) ? text.slice(0, -affix.length).trim() : text;
}

/** Drops what people write around a number: "Rs. 500/-" becomes "500". */
export function bareNumber(typed: string, money: MoneyFormat): string {
  const text = toLatinDigits(tidy(typed))
    .toLowerCase()
    .replace(/ ?\/-$/, '')
    .replaceAll('٬', ' ');
  // A symbol of one letter is left in: "12k" is more likely 12,000 than 12 kyat.
  const names = [money.currency, money.symbol, 'Rs.', 'Rs']
    .filter(name => name.length > 1)
    .sort((a, b) => b.length - a.length)
    .map(name => name.toLowerCase());
  return names.reduce(withoutAffix, text).replace(CURRENCY_SIGN, '').trim();
}

function splitAtDecimalMark(bare: string, money: MoneyFormat): NumberParts {
  const match = LAST_MARK.exec(bare);
  if (!match) {
    return { whole: bare, fraction: null };
  }
  const [, before, mark, after] = match;
  const isRepeated = before.includes(mark);
  const groupsThousands = mark === money.groupMark && after.length === 3;
  return isRepeated || groupsThousands
    ? { whole: bare, fraction: null }
    : { whole: before, fraction: after };
}

/** The digits on each side of the decimal mark, or null if it is no number. */
export function digitsOf(bare: string, money: MoneyFormat): NumberParts | null {
  const { whole, fraction } = splitAtDecimalMark(bare, money);
  const isWellGrouped = [UNGROUPED, WESTERN_GROUPING, INDIAN_GROUPING].some(
    pattern => pattern.test(whole),
  );
  return isWellGrouped ? { whole: whole.replace(/\D/g, ''), fraction } : null;
}

/** Reads typed or pasted text straight into hundredths, with no rounding. */
export function readAmount(typed: string, money: MoneyFormat): AmountReading {
  if (/^[.,٫]?$/.test(tidy(typed))) {
    return { problem: 'empty' };
  }
  const bare = bareNumber(typed, money);
  if (MINUS.test(bare)) {
    return { problem: 'negative' };
  }
  // "₹.75" is 0.75 to some people, and 75 to those who write "Rs.75".
  if (bare.startsWith('.') && !tidy(typed).startsWith('.')) {
    return { problem: 'dotAfterSign' };
  }
  const digits = digitsOf(bare, money);
  if (!digits || !/\d/.test(bare)) {
    return { problem: 'notAnAmount' };
  }
  const fraction = digits.fraction ?? '';
  if (fraction.length > 2) {
    return { problem: 'tooManyDecimals' };
  }
  return { minor: Number(digits.whole + fraction.padEnd(2, '0')) };
}
