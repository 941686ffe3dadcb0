import {
  checkEntryAmount,
  checkOpeningAmount,
} from '../../src/domain/amountRules';
import { createMoneyFormat } from '../../src/domain/money';
import { rupees } from '../support/builders';

const checkPayment = (typed, money) =>
  checkEntryAmount(typed, money, 'payment');

const NOT_AN_AMOUNT = 'That is not an amount. Type it like 1200.50';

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
  ['1 250 000', 125000000],
  ["4'870.25", 487025],
  ['500.-', 50000],
  ['500,-', 50000],
  ['87.–', 8700],
  ['500/=', 50000],
  ['500,- €', 50000],
  ['500 Rs/-', 50000],
  ['૫૦૦', 50000],
  ['௫௦௦', 50000],
  ['๕๐๐', 50000],
  ['၅၀၀', 50000],
  ['𞥕𞥐𞥙', 50900],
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
  expect(checkPayment(typed, rupees)).toEqual({ value: minor });
});

test.each([
  ['Enter an amount', ['', '  ', '.', ',']],
  ['Enter at least 0.01', ['0', '0.00', '-5', '−5', '₹-5', '5-']],
  ['Enter at most 99,99,99,999.99', ['1,000,000,000', '9'.repeat(400)]],
  [
    'Leave out the dot after the currency sign, or put a 0 before it',
    ['₹.75/-', 'INR.50', '₹. 500', 'Rs .5'],
  ],
  [
    'That looks like more than one amount. Type one, with no space in it',
    [
      '500\n600',
      '500\r\n600.50',
      '500\t600',
      '500 600',
      '25 000',
      '500 600 700',
    ],
  ],
  [
    'Use at most 2 decimals',
    ['1.234', '7.250', '0,123', '0.001', '1,200.505', '١٫٢٣٤'],
  ],
  [
    NOT_AN_AMOUNT,
    [
      '12k',
      '1e3',
      '1,2,3',
      '1,25,00',
      '12 50',
      '1.2.3',
      '5+5',
      '5²',
      '50¢',
      'Rs,50',
      '5 USD',
      '₹',
      '(5)',
    ],
  ],
])('"%s" is the error for %j', (error, typings) => {
  expect(typings.map(typed => checkPayment(typed, rupees).error)).toEqual(
    typings.map(() => error),
  );
});

test.each([
  ['de-DE', 'EUR', '1.234', 123400],
  ['fr-FR', 'EUR', '25 000', 2500000],
  ['de-CH', 'CHF', "4'870.25", 487025],
  ['de-CH', 'CHF', '4’870.25', 487025],
  ['de-CH', 'CHF', 'CHF 4’870.–', 487000],
  ['da-DK', 'DKK', '500 kr', 50000],
  ['en-ZA', 'ZAR', 'R 450', 45000],
  ['en-ZA', 'ZAR', 'R 4 870,25', 487025],
  ['my-MM', 'MMK', '12.00 K', 1200],
  ['ja-JP', 'JPY', '４，８００', 480000],
  ['ja-JP', 'JPY', '４８．５', 4850],
  ['ar-EG', 'EGP', '٤٧،٣٥', 4735],
  ['en-US', 'KWD', '7.250', 725],
  ['en-US', 'KWD', '1,207.250', 120725],
  ['ar-KW', 'KWD', '٧٫٢٥٠', 725],
  ['ar-LY', 'LYD', '7,250', 725],
  ['ar-LY', 'LYD', '0.250', 25],
  ['ar-LY', 'LYD', '7.250.000', 725000000],
  ['fr-TN', 'TND', '7 250', 725000],
])('on %s in %s, %j is %i hundredths', (locale, currency, typed, minor) => {
  expect(checkPayment(typed, createMoneyFormat(locale, currency))).toEqual({
    value: minor,
  });
});

test.each([
  ['ar-LY', 'LYD', '7.250', /^Is that 7,25 or 7250\?/],
  ['ar-LY', 'LYD', '7.125', /^Is that 7,125 or 7125\?/],
  ['en-US', 'KWD', 'KWD 7,250', /^Is that 7.25 or 7250\?/],
  ['en-US', 'KWD', '7.125', /^Use at most 2 decimals$/],
  ['fr-FR', 'EUR', '500\n600', /more than one amount/],
  ['en-ZM', 'ZMW', '12k', /^That is not an amount/],
  ['my-MM', 'MMK', '12.5 K', /^That is not an amount/],
])('on %s in %s, %j is refused with %s', (locale, currency, typed, error) => {
  expect(
    checkPayment(typed, createMoneyFormat(locale, currency)).error,
  ).toMatch(error);
});

test.each(['', '0', '0.00'])('an opening balance of %j is zero', typed => {
  expect(checkOpeningAmount(typed, rupees)).toEqual({ value: 0 });
});

test('a minus in an opening balance points to the direction buttons', () => {
  expect(checkOpeningAmount('-500', rupees).error).toBe(
    'Leave out the minus and choose who owes below',
  );
});
