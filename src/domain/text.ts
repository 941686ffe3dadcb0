// Direction marks and zero-width spaces come along unseen when text is pasted.
export const INVISIBLE_MARKS =
  '\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF';
const ANY_INVISIBLE_MARK = new RegExp(`[${INVISIBLE_MARKS}]`, 'g');
// The listed ones are Korean fillers and the blank of Braille.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const LINE_BREAK = /[\n\r\u2028\u2029]/;
// A flag's two halves, or a sign with its skin tone, its tags and whatever is joined to it.
const FIRST_SIGN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** Trims text, and turns each run of spaces and line breaks into one space. */
export function tidy(text: string): string {
  return text.replace(ANY_INVISIBLE_MARK, '').replace(/\s+/g, ' ').trim();
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE.test(text);
}

/** A note's lines as one: "Flour 2; 5 kg salt". */
export function onOneLine(text: string): string {
  return text.split(LINE_BREAK).map(tidy).filter(Boolean).join('; ');
}

/**
 * Keeps right-to-left text from reordering the words and numbers around it,
 * and from turning around a line that starts with it.
 */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text)
    ? `${LEFT_TO_RIGHT_MARK}\u2068${text}\u2069`
    : text;
}

/** A phone number reads left to right, though groups of Arabic digits run the other way. */
export function formatPhone(phone: string | null): string {
  const text = tidy(phone ?? '');
  return RIGHT_TO_LEFT.test(text)
    ? text.replace(/\p{Nd}+/gu, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`)
    : text;
}

/** "MS" for "Metro Supplies", or the first sign of a name without letters. */
export function initialsOf(name: string): string {
  const firstLetters = name
    .split(' ')
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = firstLetters.slice(0, 2).join('').toUpperCase();
  return initials || (FIRST_SIGN.exec(name)?.[0] ?? '');
}

/** Orders days, timestamps and codes, which sort as plain text. */
export function compareAsText(a: string, b: string): number {
  if (a < b) {
    return -1;
  }
  return a === b ? 0 : 1;
}
