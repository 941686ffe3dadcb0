import { data } from 'currency-codes';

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

export const CURRENCIES = data
  .filter(({ code }) => !LEFT_OUT.has(code))
  .map(({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
  }));
