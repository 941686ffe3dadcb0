import { tidy } from '../domain/text';

// A file name holds 255 bytes, and saving a second copy adds to it.
const MAX_BYTES = 255 - ' (abcd)'.length;
// Some file system or app refuses each of these.
const UNSAFE = /[/\\:*?"<>|%#\p{Cc}\p{Cs}]|\.{2,}/gu;
const SEPARATOR = ' - ';
const ELLIPSIS = '…';

/** In UTF-8, for which a URL has one character or one escape a byte. */
function countBytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Cuts from the middle, since similar names tend to differ at the end. */
function shorten(name: string, maxBytes: number): string {
  const characters = [...name];
  let kept = Math.floor(characters.length / 2);
  let shortName = name;
  while (countBytes(shortName) > maxBytes && kept > 0) {
    const start = characters.slice(0, kept).join('');
    const end = characters.slice(-kept).join('');
    shortName = start + ELLIPSIS + end;
    kept -= 1;
  }
  return shortName;
}

/**
 * "Balances - Sharma Traders - 2027-01-07.pdf". Only `name` may be a user's
 * text, and it is left out if none of its characters can be used.
 */
export function fileNameOf(
  kind: string,
  name: string,
  dates: string,
  extension: string,
): string {
  const ending = `${SEPARATOR}${dates}.${extension}`;
  const safeName = tidy(name.replace(UNSAFE, ' '));
  if (safeName === '') {
    return kind + ending;
  }
  const beginning = kind + SEPARATOR;
  const bytesForName = MAX_BYTES - countBytes(beginning + ending);
  return beginning + shorten(safeName, bytesForName) + ending;
}
