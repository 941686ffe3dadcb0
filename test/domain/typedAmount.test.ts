import fc from 'fast-check';
import {
  checkEntryAmount,
  checkOpeningAmount,
} from '../../src/domain/fieldRules';
import { createMoneyFormat, toFieldText } from '../../src/domain/money';
import { rupees } from '../support/builders';

const NOT_AN_AMOUNT = 'That is not an amount. Type it like 1200.50';
const anyAmount = fc.integer({ min: 1, max: 99_999_999_999 });

test.each([
  ['1,200.50', 120050],
  ['1200.5', 120050],
  ['1 200,50', 120050],
  ['1\u202F200,50', 120050],
  ['1.200,50', 120050],
  ['12,50', 1250],
  ['80.60', 8060],
  ['12.', 1200],
  ['.5', 50],
  ['007', 700],
  ['25,000', 2500000],
  ['25 000', 2500000],
  ['1,25,000.50', 12500050],
  ['₹1,659.84', 165984],
  ['Rs. 500/-', 50000],
  ['rs.500', 50000],
  [' 500 INR\n', 50000],
  ['\u202A₹ 500\u202C', 50000],
  ['١٢٣٫٥٠', 12350],
  ['١٬٢٠٠', 120000],
  ['۱۲۳', 12300],
  ['१२३.५०', 12350],
  ['১২৩', 12300],
  ['１２３', 12300],
  ['0.01', 1],
  ['999,999,999.99', 99999999999],
])('%j is read as %i hundredths', (typed, minor) => {
  expect(checkEntryAmount(typed, rupees)).toEqual({ value: minor });
});

test.each([
  ['Enter an amount', ['', '  ', '.', ',']],
  ['Enter at least 0.01', ['0', '0.00', '-5', '−5', '₹-5', '5-']],
  ['Enter at most 99,99,99,999.99', ['1,000,000,000', '9'.repeat(400)]],
  [
    'Leave out the dot after the currency sign, or put a 0 before it',
    ['₹.75/-', 'INR.50', '₹. 500', 'Rs .5'],
  ],
  ['Use at most 2 decimals', ['1.234', '0.001', '1,200.505', '١٫٢٣٤']],
  [
    NOT_AN_AMOUNT,
    [
      '12k',
      '1e3',
      '1,2,3',
      '1,25,00',
      '12 50',
      '0,123',
      '1.2.3',
      '5+5',
      '5²',
      '50¢',
      '5 USD',
      '₹',
      '(5)',
    ],
  ],
])('"%s" is the error for %j', (error, typings) => {
  expect(typings.map(typed => checkEntryAmount(typed, rupees).error)).toEqual(
    typings.map(() => error),
  );
});

test('a dot before three digits groups thousands on a German phone', () => {
  expect(checkEntryAmount('1.234', createMoneyFormat('de-DE', 'EUR'))).toEqual({
    value: 123400,
  });
});

test('"12k" is refused even where K is the currency sign', () => {
  expect(checkEntryAmount('12k', createMoneyFormat('en-ZM', 'ZMW')).error).toBe(
    NOT_AN_AMOUNT,
  );
});

test.each(['', '0', '0.00'])('an opening balance of %j is zero', typed => {
  expect(checkOpeningAmount(typed, rupees)).toEqual({ value: 0 });
});

test('a minus in an opening balance points to the direction buttons', () => {
  expect(checkOpeningAmount('-500', rupees).error).toBe(
    'Leave out the minus and choose who owes below',
  );
});

test.each(['en-IN', 'en-US', 'de-DE', 'fr-FR', 'ar-EG', 'de-CH', 'my-MM'])(
  'an amount opened for editing in %s reads back as itself',
  locale => {
    const money = createMoneyFormat(locale, 'INR');
    fc.assert(
      fc.property(anyAmount, minor => {
        expect(checkEntryAmount(toFieldText(minor, money), money)).toEqual({
          value: minor,
        });
      }),
    );
  },
);

test.each([
  ['en-IN', 'INR'],
  ['de-DE', 'EUR'],
  ['fr-FR', 'EUR'],
  ['pt-BR', 'BRL'],
  ['ar-EG', 'EGP'],
])(
  'an amount pasted as %s writes %s reads back as itself',
  (locale, currency) => {
    const money = createMoneyFormat(locale, currency);
    fc.assert(
      fc.property(anyAmount, minor => {
        expect(checkEntryAmount(money.withSymbol(minor), money)).toEqual({
          value: minor,
        });
      }),
    );
  },
);
