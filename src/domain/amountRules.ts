import { bareNumber } from './bareNumber';
import type { FieldCheck } from './fieldRules';
import { MAX_AMOUNT_MINOR } from './limits';
import { toFieldText, type MoneyFormat } from './money';
import type { EntryType } from './records';
import { readAmount, type AmountProblem } from './typedAmount';

function atLeast(money: MoneyFormat): string {
  return `Enter at least ${money.plain(1)}`;
}

function bothReadings(typed: string, money: MoneyFormat): string {
  const [whole, rest] = bareNumber(typed, money).split(/\D/);
  const withDecimals = `${whole}${money.decimalMark}${rest.replace(/0$/, '')}`;
  return `Is that ${withDecimals} or ${whole}${rest}? Use at most 2 decimals, or leave out the mark`;
}

function errorOf(
  problem: AmountProblem,
  typed: string,
  money: MoneyFormat,
): string {
  switch (problem) {
    case 'empty':
      return 'Enter an amount';
    case 'minus':
      return atLeast(money);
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

/** `ownErrors` replaces the usual words for a problem. Undefined makes it no error. */
function checkAmount(
  typed: string,
  money: MoneyFormat,
  ownErrors: Partial<Record<AmountProblem, string>>,
): FieldCheck<number> {
  const reading = readAmount(typed, money);
  if ('problem' in reading) {
    const { problem } = reading;
    const error =
      problem in ownErrors
        ? ownErrors[problem]
        : errorOf(problem, typed, money);
    return { value: 0, error };
  }
  return reading.minor > MAX_AMOUNT_MINOR
    ? { value: 0, error: `Enter at most ${money.plain(MAX_AMOUNT_MINOR)}` }
    : { value: reading.minor };
}

export function checkEntryAmount(
  typed: string,
  money: MoneyFormat,
  type: EntryType,
): FieldCheck<number> {
  const minus = 'For returned goods, record a payment with a note';
  const check = checkAmount(typed, money, type === 'purchase' ? { minus } : {});
  return check.value === 0
    ? { value: 0, error: check.error ?? atLeast(money) }
    : check;
}

/** Blank and zero both say that nothing was paid. */
export function checkPaidAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  return checkAmount(typed, money, { empty: undefined });
}

export function checkOpeningAmount(
  typed: string,
  money: MoneyFormat,
): FieldCheck<number> {
  return checkAmount(typed, money, {
    empty: undefined,
    minus: 'Leave out the minus and choose who owes below',
  });
}
