// Direction marks and zero-width spaces come along unseen when text is pasted.
const INVISIBLE_MARKS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const ASCII_ONLY = /^[ -~]*$/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// The zero of Arabic, Persian, Devanagari, Bengali and full-width digits.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** Trims text, and turns each run of spaces and line breaks into one space. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim();
}

export function toLatinDigits(text: string): string {
  return text.replace(/[^ -~]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(first => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Texts that differ only in case, spacing or Unicode form fold alike. */
export function fold(text: string): string {
  // A first search folds every note in the book, and most need only this.
  if (ASCII_ONLY.test(text) && !text.includes('  ')) {
    return text.trim().toLowerCase();
  }
  // iOS types curly quotes where Android types straight ones.
  return toLatinDigits(tidy(text.normalize('NFKC')))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Keeps right-to-left text from reordering the words and numbers around it. */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

/** "MS" for "Metro Supplies". */
export function initialsOf(name: string): string {
  const firstLetters = name
    .split(' ')
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase() || [...name][0];
}

/** Orders days and timestamps, whose ISO forms sort as plain text. */
export function compareIso(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
