import { toLatinDigits } from './digits';
import { INVISIBLE_MARKS, tidy } from './text';

/** Keyboards differ in which of these they type for one and the same sign. */
const SAME_SIGNS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '\u06A9': '\u0643', // Persian kaf
  '\u06CC': '\u064A', // Persian yeh
  '\u0649': '\u064A', // Yeh without dots
  '\u06C1': '\u0647', // Urdu heh
};

/** Letters whose accent Unicode does not split off. */
const WITHOUT_ACCENT: Record<string, string> = {
  ...SAME_SIGNS,
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  '\u0629': '\u0647', // Teh marbuta
  '\u0671': '\u0627', // Alef wasla
};

// Joiners, variation selectors, and the stroke that stretches an Arabic word.
const DECORATIONS = '\u200C\u200D\uFE00-\uFE0F\u0640';
const ACCENTS = '\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F\u0670';
const NUKTAS = '\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0CBC';

/** Gives a function that swaps some characters and drops others, in one pass. */
function folderOf(
  swapped: Record<string, string>,
  dropped: string,
): (text: string) => string {
  const pattern = new RegExp(
    `[${Object.keys(swapped).join('')}${dropped}]`,
    'g',
  );
  const swap = (character: string): string => swapped[character] ?? '';
  return text => toLatinDigits(text).toLowerCase().replace(pattern, swap);
}

const foldKeepingAccents = folderOf(SAME_SIGNS, DECORATIONS);
const foldDroppingAccents = folderOf(
  WITHOUT_ACCENT,
  INVISIBLE_MARKS + DECORATIONS + ACCENTS + NUKTAS,
);

/** Names that differ only in case, spacing or the form of a letter fold alike. */
export function foldName(text: string): string {
  // In lower case, Turkish İ would keep its dot as an accent.
  return tidy(foldKeepingAccents(text.normalize('NFKC'))).replaceAll(
    'i\u0307',
    'i',
  );
}

/** As `foldName`, but without accents and with its spaces left alone. */
export function foldForSearch(text: string): string {
  return foldDroppingAccents(text.normalize('NFKD'));
}
