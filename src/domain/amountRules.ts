import { bareNumber } from './bareNumber';
import type { FieldCheck } from './fieldRules';
import { MAX_AMOUNT_MINOR } from './limits';
import { toFieldText, type MoneyFormat } from './money';
import type { EntryType } from './records';
import { isBlankAmount, readAmount, type AmountProblem } from './typedAmount';

function atLeast(money: MoneyFormat): string {
  return `Enter at least ${money.plain(1)}`;
}

function bothReadings(typed: string, money: MoneyFormat): string {
  const [whole, rest] = bareNumber(typed, money).split(/\D/);
  const withDecimals = `${whole}${money.decimalMark}${rest.replace(/0$/, '')}`;
  return `Is that ${withDecimals} or ${whole}${rest}? Use at most 2 decimals, or leave out the mark`;
}

function errorOf(
  problem: Exclude<AmountProblem, 'empty' | 'minus'>,
  typed: string,
  money: MoneyFormat,
): string {
  switch (problem) {
    case 'dotAfterSign':
      return 'Leave out the dot after the currency sign, or put a 0 before it';
    case 'severalNumbers':
      return 'That looks like more than one amount. Type one, with no space in it';
    case 'decimalsOrThousands':
      return bothReadings(typed, money);
    case 'tooManyDecimals':
      return 'Use at most 2 decimals';
    case 'notAnAmount':
      return `That is not an amount. Type it like ${toFieldText(120_050, money)}`;
  }
}

/** An amount that may be zero, as a blank is. */
function checkOptionalAmount(
  typed: string,
  money: MoneyFormat,
  ifMinus: string,
): FieldCheck<number> {
  const reading = readAmount(typed, money);
  if ('minor' in reading) {
    return reading.minor > MAX_AMOUNT_MINOR
      ? { value: 0, error: `Enter at most ${money.plain(MAX_AMOUNT_MINOR)}` }
      : { value: reading.minor };
  }
  switch (reading.problem) {
    case 'empty':
      return { value: 0 };
    case 'minus':
      return { value: 0, error: ifMinus };
    default:
      return { value: 0, error: errorOf(reading.problem, typed, money) };
  }
}

export function checkEntryAmount(
  typed: string,
  money: MoneyFormat,
  type: EntryType,
): FieldCheck<number> {
  if (isBlankAmount(typed)) {
    return { value: 0, error: 'Enter an amount' };
  }
  const ifMinus =
    type === 'purchase'
      ? 'For returned goods, record a payment with a note'
      : atLeast(money);
  const { value, error } = checkOptionalAmount(typed, money, ifMinus);
  return value === 0 ? { value, error: error ?? atLeast(money) } : { value };
}

export function checkPaidAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  return checkOptionalAmount(typed, money, atLeast(money));
}

export function checkOpeningAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  return checkOptionalAmount(
    typed,
    money,
    'Leave out the minus and choose who owes below',
  );
}
