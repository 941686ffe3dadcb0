import { CURRENCIES } from '../../src/domain/currencies';
import { createMoneyFormat } from '../../src/domain/money';
import { rupees } from '../support/builders';

test('an Indian phone groups by lakhs', () => {
  expect(rupees.withSymbol(12500050)).toBe('₹1,25,000.50');
});

test.each([
  ['JPY', '¥1,200.50'],
  ['KWD', 'KWD\u00A01,200.50'],
])('%s shows exactly two decimals', (currency, shown) => {
  expect(createMoneyFormat('en-US', currency).withSymbol(120050)).toBe(shown);
});

test.each([
  ['INR', 'INR · Indian Rupee'],
  ['XCG', 'XCG · Caribbean Guilder'],
])('%s is listed by code and name', (value, label) => {
  expect(CURRENCIES).toContainEqual({ value, label });
});

test.each(['XAU', 'USN', 'XDR', 'XTS', 'XXX'])(
  '%s is not offered as a currency',
  code => {
    expect(CURRENCIES.map(({ value }) => value)).not.toContain(code);
  },
);
