import { hasThreeDecimals } from './currencies';
import { isolate, tidy } from './text';

/** How one locale writes one currency. Amounts are shown without their sign. */
export interface MoneyFormat {
  currency: string;
  /** "₹", "R$", or the code where the locale has no symbol for it. */
  symbol: string;
  groupMark: string;
  decimalMark: string;
  /** Whether its users write seven and a quarter as 7.250. */
  hasThreeDecimals: boolean;
  /** "₹1,200.50" */
  withSymbol: (minor: number) => string;
  /** "1,200.50" */
  plain: (minor: number) => string;
}

// Amounts are stored in hundredths, whatever the currency's custom is.
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

export function createMoneyFormat(
  locale: string,
  currency: string,
): MoneyFormat {
  const asNumber = new Intl.NumberFormat(locale, TWO_DECIMALS);
  const asCurrency = new Intl.NumberFormat(locale, {
    ...TWO_DECIMALS,
    style: 'currency',
    currency,
  });

  // Hermes on iOS has no formatToParts, so the parts are read off samples.
  const marks = tidy(asNumber.format(1_000_000)).replace(/\p{Nd}/gu, '');
  const symbol = tidy(asCurrency.format(1).replace(/\p{Nd}.\p{Nd}+/u, ''));

  return {
    currency,
    symbol,
    groupMark: marks.length > 1 ? marks[0] : '',
    decimalMark: marks[marks.length - 1],
    hasThreeDecimals: hasThreeDecimals(currency),
    withSymbol: minor => isolate(asCurrency.format(Math.abs(minor) / 100)),
    plain: minor => asNumber.format(Math.abs(minor) / 100),
  };
}

/** "1200.50", in Latin digits with no grouping, for an amount of zero or more. */
export function toDecimalText(minor: number): string {
  const hundredths = minor % 100;
  const whole = (minor - hundredths) / 100;
  return hundredths < 10 ? `${whole}.0${hundredths}` : `${whole}.${hundredths}`;
}

/** An amount as a field holds it for editing: "1400" or "1200.50". */
export function toFieldText(minor: number, money: MoneyFormat): string {
  const text = toDecimalText(Math.abs(minor)).replace('.00', '');
  return money.decimalMark === ',' ? text.replace('.', ',') : text;
}
