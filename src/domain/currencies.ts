import { data } from 'currency-codes';
import { compareAsText } from './text';

export const DEFAULT_CURRENCY = 'INR';

// ISO 4217 also lists things that no shop pays in.
const METALS = ['XAG', 'XAU', 'XPD', 'XPT'];
const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const UNITS_OF_ACCOUNT = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'];
const TESTING = ['XTS', 'XXX'];
const LEFT_OUT = new Set([
  ...METALS,
  ...FUNDS,
  ...UNITS_OF_ACCOUNT,
  ...TESTING,
]);

// The library's list is older than this currency.
const CARIBBEAN_GUILDER = { code: 'XCG', currency: 'Caribbean Guilder' };

export const CURRENCIES = [...data, CARIBBEAN_GUILDER]
  .sort((a, b) => compareAsText(a.code, b.code))
  .filter(({ code }) => !LEFT_OUT.has(code))
  .map(({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
  }));

export function hasThreeDecimals(currency: string): boolean {
  return data.some(({ code, digits }) => code === currency && digits === 3);
}
