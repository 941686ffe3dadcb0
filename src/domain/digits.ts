// The zero of each living script. Its other nine digits follow it in Unicode.
const ZEROS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090,
  0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0, 0x1c40,
  0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0xff10,
  0x104a0, 0x10d30, 0x10d40, 0x110f0, 0x11136, 0x11450, 0x114d0, 0x116d0,
  0x116da, 0x11bf0, 0x11d50, 0x11da0, 0x11de0, 0x16130, 0x16a60, 0x16ac0,
  0x16b50, 0x16d70, 0x1e140, 0x1e2f0, 0x1e4f0, 0x1e5f1, 0x1e950,
];

const LATIN_DIGITS: Record<string, string> = Object.fromEntries(
  ZEROS.flatMap(zero =>
    [...'0123456789'].map((latin, value) => [
      String.fromCodePoint(zero + value),
      latin,
    ]),
  ),
);

// A search runs this over every note, and \p{Nd} is several times slower.
// The ranges at its end match a character that takes two code units.
const SHORT_DIGITS = Object.keys(LATIN_DIGITS)
  .filter(digit => digit.length === 1)
  .join('');
const MAYBE_DIGIT = new RegExp(
  `[${SHORT_DIGITS}\\uD801-\\uD83A][\\uDC00-\\uDFFF]?`,
  'g',
);

export function toLatinDigits(text: string): string {
  return text.replace(
    MAYBE_DIGIT,
    character => LATIN_DIGITS[character] ?? character,
  );
}
