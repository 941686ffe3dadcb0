import { toLatinDigits } from '../domain/digits';

// The phone prints in its own fonts, which we cannot measure. So these are
// cautious guesses: a page may end early, but it must not overflow.

const NARROW = ' .,:;٫٬';
const VOWEL_SIGN = /\p{M}/u;
const WIDE_LATIN = 'mwMW@%';
// Tamil, Malayalam, Chinese and emoji all come after this code point.
const FIRST_WIDE_SCRIPT = '\u0B80';

function characterWidth(character: string): number {
  if (NARROW.includes(character)) {
    return 0.35;
  }
  if (character >= FIRST_WIDE_SCRIPT) {
    return 1.3;
  }
  if (character > '~') {
    return VOWEL_SIGN.test(character) ? 0.35 : 1;
  }
  if (WIDE_LATIN.includes(character)) {
    return 1;
  }
  const isSmall =
    (character >= 'a' && character <= 'z') ||
    (character >= '0' && character <= '9');
  return isSmall ? 0.65 : 0.8;
}

/** The width of text on one line, in multiples of the font size. */
export function widthInEm(text: string): number {
  let width = 0;
  for (const character of toLatinDigits(text)) {
    width += characterWidth(character);
  }
  return width;
}

/** Lines break between words, and inside a word that is longer than a line. */
export function countLines(text: string, lineEm: number): number {
  let lines = 1;
  let usedEm = 0;
  for (const word of text.split(' ')) {
    const wordEm = widthInEm(word);
    if (usedEm > 0 && usedEm + wordEm > lineEm) {
      lines += 1;
      usedEm = 0;
    }
    // A broken word can leave up to a character unused on each line.
    for (usedEm += wordEm; usedEm > lineEm; usedEm -= lineEm - 1) {
      lines += 1;
    }
    usedEm += characterWidth(' ');
  }
  return lines;
}
