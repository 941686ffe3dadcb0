import { characterWidth } from './characterWidths';

/** How much wider than regular type bold type can be. */
export const BOLD_WIDENING = 1.2;

const SPACE_EM = characterWidth(' ');
// A line can end after a dash, a question mark or an emoji, and outside
// English text after a slash.
const BREAK_IN_WORD = /(?<=[\p{Pd}\p{So}?])|(?<=\/)(?=[^ -~])/u;
const LETTER_WITH_SIGNS = /.\p{M}*/gu;

/** The width of text on one line, in multiples of the font size. */
export function widthInEm(text: string): number {
  let width = 0;
  for (const character of text) {
    width += characterWidth(character);
  }
  return width;
}

/** Wraps as a browser does: between words, then at a dash, and last between letters. */
export function countLines(text: string, lineEm: number): number {
  let lines = 1;
  let usedEm = 0;

  /** Moves to a new line if need be. False for what no line can hold. */
  function placeWhole(part: string): boolean {
    const partEm = widthInEm(part);
    if (usedEm > 0 && usedEm + partEm > lineEm) {
      lines += 1;
      usedEm = 0;
    }
    if (partEm > lineEm) {
      return false;
    }
    usedEm += partEm;
    return true;
  }

  function placeBroken(word: string): void {
    for (const piece of word.split(BREAK_IN_WORD)) {
      if (!placeWhole(piece)) {
        piece.match(LETTER_WITH_SIGNS)?.forEach(placeWhole);
      }
    }
  }

  for (const word of text.split(' ')) {
    if (!placeWhole(word)) {
      placeBroken(word);
    }
    usedEm += SPACE_EM;
  }
  return lines;
}
