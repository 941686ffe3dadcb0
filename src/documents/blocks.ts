import type { AmountSentence } from '../domain/wording';
import { markup, type Markup } from './markup';
import {
  ASIDE_WIDTH,
  fontCss,
  GAP,
  LARGE,
  SMALL,
  TEXT,
  TILE_PADDING,
  TITLE,
  type Font,
} from './stylesheet';
import { BOLD_WIDENING, countLines, widthInEm } from './textFit';

/** A part of a page, with the most height that it can take. */
export interface Block {
  content: Markup;
  height: number;
}

interface Tile {
  label: string;
  value: string;
}

interface Fact extends Tile {
  detail: string;
}

const FEW_LINES = 3;

export function heightOf(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

export function contentOf(blocks: Block[]): Markup[] {
  return blocks.map(block => block.content);
}

/**
 * The first font in which bold text takes few lines, or else the smallest,
 * so that the longest names still leave room for a row.
 */
function fitBoldText(
  text: string,
  fonts: Font[],
  width: number,
): { font: Font; height: number } {
  const linesIn = ({ size }: Font): number =>
    countLines(text, width / size / BOLD_WIDENING);
  const font = fonts.find(choice => linesIn(choice) <= FEW_LINES) ?? SMALL;
  return { font, height: linesIn(font) * font.line };
}

/** A name on the left side of a heading. */
function fittedName(name: string, fonts: Font[], pageWidth: number): Block {
  const { font, height } = fitBoldText(name, fonts, pageWidth - ASIDE_WIDTH);
  return {
    content: markup`<h2 style="${fontCss(font)}"><bdi>${name}</bdi></h2>`,
    height,
  };
}

/** The top of the first page. */
export function masthead(
  businessName: string,
  title: string,
  pageWidth: number,
): Block {
  const name = fittedName(businessName, [TITLE, LARGE, TEXT], pageWidth);
  return {
    content: markup`
      <div class="sides ruled">${name.content}<h1>${title}</h1></div>`,
    height: name.height + 2 * GAP,
  };
}

/** The top of each later page. */
export function runningHead(
  subject: string,
  coverage: string,
  pageWidth: number,
): Block {
  const name = fittedName(subject, [TEXT], pageWidth);
  return {
    content: markup`
      <div class="sides running">${name.content}<p class="label">${coverage}</p></div>`,
    height: name.height + GAP / 2,
  };
}

export function facts(left: Fact, right: Fact, pageWidth: number): Block {
  const name = fittedName(left.value, [LARGE, TEXT], pageWidth);
  const detailLines = countLines(
    left.detail,
    (pageWidth - ASIDE_WIDTH) / TEXT.size,
  );
  return {
    content: markup`
      <div class="sides">
        <div><p class="label">${left.label}</p>${name.content}<p>${left.detail}</p></div>
        <div><p class="label">${right.label}</p><h2>${right.value}</h2><p>${right.detail}</p></div>
      </div>`,
    height: TEXT.line + name.height + detailLines * TEXT.line + GAP,
  };
}

function tileWidth({ label, value }: Tile): number {
  const labelWidth = widthInEm(label) * TEXT.size;
  const valueWidth = widthInEm(value) * LARGE.size * BOLD_WIDENING;
  return Math.max(labelWidth, valueWidth) + TILE_PADDING;
}

/** One line of tiles, or two when their figures are very long. */
export function tiles(items: Tile[], pageWidth: number): Block {
  const boxes = items.map(
    ({ label, value }) => markup`
      <div class="tile"><p class="label">${label}</p><h2>${value}</h2></div>`,
  );
  const neededWidth = items.reduce(
    (sum, tile) => sum + tileWidth(tile) + GAP,
    0,
  );
  const lines = neededWidth > pageWidth ? 2 : 1;
  return {
    content: markup`<div class="tiles">${boxes}</div>`,
    height: lines * (TEXT.line + LARGE.line + TILE_PADDING + GAP),
  };
}

/** A sentence under the table, with its amount in bold. */
export function closingLine(
  { before, amount, after }: AmountSentence,
  pageWidth: number,
): Block {
  const { font, height } = fitBoldText(
    before + amount + after,
    [LARGE, TEXT],
    pageWidth,
  );
  return {
    content: markup`<p class="closing" style="${fontCss(font)}">${before}<b>${amount}</b>${after}</p>`,
    height: GAP + height,
  };
}
