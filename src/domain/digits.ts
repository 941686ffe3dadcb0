const DIGIT = /\p{Nd}/u;
const OTHER_SCRIPTS_DIGITS = /[^\P{Nd}0-9]/gu;

/** Unicode lists each script's ten digits in a row, from its zero up. */
function valueOf(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let digitsBefore = 0;
  while (DIGIT.test(String.fromCodePoint(code - digitsBefore - 1))) {
    digitsBefore += 1;
  }
  return String(digitsBefore % 10);
}

export function toLatinDigits(text: string): string {
  return text.replace(OTHER_SCRIPTS_DIGITS, valueOf);
}
