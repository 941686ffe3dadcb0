import { toLatinDigits } from './digits';
import type { MoneyFormat } from './money';
import { tidy } from './text';

// The cent sign is left in, so that "50¢" is refused and not read as 50.00.
const CURRENCY_SIGN = /^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/gu;
// "500/-", "500/=", "500,-" and "87.–" each say that there are no decimals.
const WHOLE_ENDING = / ?(\/=|[/.,:][-–—]+)$/;
const ONE_LETTER = /^\p{L}$/u;
const SYMBOL_AFTER_TWO_DECIMALS = /[.,٫]\d\d ?\p{L}$/u;
const FULL_WIDTH = /[！-～]/g;

/** The text in lower case, with Latin digits and one form of each mark. */
export function plainlyWritten(typed: string): string {
  return toLatinDigits(tidy(typed))
    .replace(FULL_WIDTH, character => character.normalize('NFKC'))
    .replace(/[،、]/g, ',')
    .replaceAll('。', '.')
    .replace(/[‘’ʼ⹁]/g, "'")
    .toLowerCase();
}

function withoutAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) {
    return text.slice(affix.length).trim();
  }
  // "12k" is more likely 12,000 than 12 kyat.
  const mayFollow =
    !ONE_LETTER.test(affix) || SYMBOL_AFTER_TWO_DECIMALS.test(text);
  return mayFollow && text.endsWith(affix)
    ? text.slice(0, -affix.length).trim()
    : text;
}

/** Drops what people write around a number: "Rs. 500/-" becomes "500". */
export function bareNumber(typed: string, money: MoneyFormat): string {
  const names = [money.currency, money.symbol, 'Rs.']
    .map(plainlyWritten)
    .flatMap(name => [name, name.replace(/\.$/, '')])
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  // The ending can stand on either side of a sign: "500,- €" and "500 Rs/-".
  return [...new Set(names)]
    .reduce(withoutAffix, plainlyWritten(typed).replace(WHOLE_ENDING, ''))
    .replace(CURRENCY_SIGN, '')
    .trim()
    .replace(WHOLE_ENDING, '');
}
