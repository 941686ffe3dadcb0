import { bareNumber, plainlyWritten } from './bareNumber';
import type { MoneyFormat } from './money';

export type AmountProblem =
  | 'empty'
  | 'minus'
  | 'dotAfterSign'
  | 'severalNumbers'
  | 'decimalsOrThousands'
  | 'tooManyDecimals'
  | 'notAnAmount';

type AmountReading = { minor: number } | { problem: AmountProblem };

interface NumberParts {
  whole: string;
  /** Null when no decimal mark was typed. */
  fraction: string | null;
}

const MINUS = /^[-−–]|[-−–]$/;
const STARTS_WITH_MARK = /^[.,]/;
const LAST_MARK = /^([\d.,'٬ ]*)([.,٫])(\d*)$/;
const UNGROUPED = /^\d*$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([.,'٬ ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([.,'٬ ])(\d{2}\1)+\d{3}$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}([.,٬])\d{3}$/;
const DIGITS_ON_TWO_LINES = /\p{Nd}\P{Nd}*[\t\n\r]\P{Nd}*\p{Nd}/u;
const NUMBERS_SIDE_BY_SIDE = /^(\d{1,3} \d{3}|[1-9]\d\d( [1-9]\d\d)+)$/;

/** A field of one line turns pasted lines into words, so "500 600" may be two amounts. */
function mayBeSeveralNumbers(
  typed: string,
  bare: string,
  money: MoneyFormat,
): boolean {
  return (
    DIGITS_ON_TWO_LINES.test(typed) ||
    (NUMBERS_SIDE_BY_SIDE.test(bare) && money.groupMark !== ' ')
  );
}

/** In Libya, "7.250" is how both 7¼ dinars and 7,250 are written. */
function mayBeDecimalsOrThousands(bare: string, money: MoneyFormat): boolean {
  const mark = ONE_MARK_BEFORE_THREE_DIGITS.exec(bare)?.[1];
  return money.hasThreeDecimals && mark === money.groupMark;
}

function splitAtDecimalMark(bare: string, money: MoneyFormat): NumberParts {
  const match = LAST_MARK.exec(bare);
  if (!match) {
    return { whole: bare, fraction: null };
  }
  const [, before, mark, after] = match;
  const isRepeated = before.includes(mark);
  const groupsThousands =
    mark === money.groupMark && ONE_MARK_BEFORE_THREE_DIGITS.test(bare);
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
  return isWellGrouped && /\d/.test(bare)
    ? { whole: whole.replace(/\D/g, ''), fraction }
    : null;
}

function toHundredths(
  { whole, fraction }: NumberParts,
  money: MoneyFormat,
): AmountReading {
  const decimals = (fraction ?? '').padEnd(2, '0');
  const beyond = decimals.slice(2);
  const fits = beyond === '' || (beyond === '0' && money.hasThreeDecimals);
  return fits
    ? { minor: Number(whole + decimals.slice(0, 2)) }
    : { problem: 'tooManyDecimals' };
}

export function isBlankAmount(typed: string): boolean {
  return /^[.,٫]?$/.test(plainlyWritten(typed));
}

/** Reads typed or pasted text straight into hundredths, with no rounding. */
export function readAmount(typed: string, money: MoneyFormat): AmountReading {
  if (isBlankAmount(typed)) {
    return { problem: 'empty' };
  }
  const bare = bareNumber(typed, money);
  if (MINUS.test(bare)) {
    return { problem: 'minus' };
  }
  // "₹.75" is 0.75 to some people, and 75 to those who write "Rs.75".
  if (
    STARTS_WITH_MARK.test(bare) &&
    !STARTS_WITH_MARK.test(plainlyWritten(typed))
  ) {
    return { problem: bare.startsWith('.') ? 'dotAfterSign' : 'notAnAmount' };
  }
  if (mayBeSeveralNumbers(typed, bare, money)) {
    return { problem: 'severalNumbers' };
  }
  if (mayBeDecimalsOrThousands(bare, money)) {
    return { problem: 'decimalsOrThousands' };
  }
  const digits = digitsOf(bare, money);
  return digits ? toHundredths(digits, money) : { problem: 'notAnAmount' };
}
