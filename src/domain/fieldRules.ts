import { dayAfter } from './days';
import { MAX_AMOUNT_MINOR } from './limits';
import { toFieldText, type MoneyFormat } from './money';
import type { Day } from './records';
import { tidy } from './text';
import { readAmount, type AmountProblem } from './typedAmount';

/** What one field would store. With an error, the value is not to be used. */
interface FieldCheck<Value> {
  value: Value;
  error?: string;
}

function lengthError(text: string, limit: number): string | undefined {
  const length = [...text].length;
  return length > limit
    ? `Use at most ${limit} characters (now ${length})`
    : undefined;
}

export function checkName(
  typed: string,
  limit: number,
  ifBlank: string,
): FieldCheck<string> {
  const name = tidy(typed);
  return { value: name, error: name ? lengthError(name, limit) : ifBlank };
}

export function checkOptionalText(
  typed: string,
  limit: number,
): FieldCheck<string | null> {
  const text = typed.trim();
  return { value: tidy(text) ? text : null, error: lengthError(text, limit) };
}

function amountError(problem: AmountProblem, money: MoneyFormat): string {
  switch (problem) {
    case 'empty':
      return 'Enter an amount';
    case 'negative':
      return `Enter at least ${money.plain(1)}`;
    case 'dotAfterSign':
      return 'Leave out the dot after the currency sign, or put a 0 before it';
    case 'tooManyDecimals':
      return 'Use at most 2 decimals';
    case 'notAnAmount':
      return `That is not an amount. Type it like ${toFieldText(120_050, money)}`;
  }
}

function checkAmountLimit(
  minor: number,
  money: MoneyFormat,
): FieldCheck<number> {
  return minor > MAX_AMOUNT_MINOR
    ? { value: 0, error: `Enter at most ${money.plain(MAX_AMOUNT_MINOR)}` }
    : { value: minor };
}

export function checkEntryAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  const reading = readAmount(typed, money);
  if ('problem' in reading) {
    return { value: 0, error: amountError(reading.problem, money) };
  }
  if (reading.minor === 0) {
    return { value: 0, error: amountError('negative', money) };
  }
  return checkAmountLimit(reading.minor, money);
}

export function checkOpeningAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  const reading = readAmount(typed, money);
  if ('minor' in reading) {
    return checkAmountLimit(reading.minor, money);
  }
  switch (reading.problem) {
    case 'empty':
      return { value: 0 };
    case 'negative':
      return {
        value: 0,
        error: 'Leave out the minus and choose who owes below',
      };
    default:
      return { value: 0, error: amountError(reading.problem, money) };
  }
}

/** Tomorrow, or an entry's own later date if the clock has been set back. */
export function latestEntryDate(today: Day, storedDate?: Day): Day {
  const tomorrow = dayAfter(today);
  return storedDate && storedDate > tomorrow ? storedDate : tomorrow;
}
