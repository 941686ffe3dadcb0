import { tidy } from '../domain/text';

export interface PrintJob {
  html: string;
  fileName: string;
}

// A file name holds 255 bytes. A character takes up to 4 of them, and our own
// words and dates up to 50.
const MAX_CHARACTERS = 50;

/** A user's text as part of a file name that any file system or app accepts. */
export function safeForFileName(text: string): string {
  const allowed = tidy(
    text.replace(/[/\\:*?"<>|%#\p{Cc}\p{Cs}]|\.{2,}/gu, ' '),
  );
  return tidy([...allowed].slice(0, MAX_CHARACTERS).join(''));
}
