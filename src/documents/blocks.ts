import type { AmountSentence } from '../domain/wording';
import { markup, type Markup } from './markup';
import { PAGE_WIDTH } from './paper';
import {
  ASIDE_WIDTH,
  GAP,
  LARGE,
  TEXT,
  TILE_PADDING,
  TITLE,
  type Font,
} from './stylesheet';
import { countLines, widthInEm } from './textFit';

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

const MAIN_WIDTH = PAGE_WIDTH - ASIDE_WIDTH;

function textHeight(text: string, font: Font, width: number): number {
  return countLines(text, width / font.size) * font.line;
}

/** The top of the first page. */
export function masthead(businessName: string, title: string): Block {
  return {
    content: markup`
      <div class="sides ruled"><h1><bdi>${businessName}</bdi></h1><h2 class="green">${title}</h2></div>`,
    height: textHeight(businessName, TITLE, MAIN_WIDTH) + 2 * GAP,
  };
}

/** The top of each later page. */
export function runningHead(subject: string, coverage: string): Block {
  return {
    content: markup`
      <div class="sides ruled"><h2><bdi>${subject}</bdi></h2><p class="label">${coverage}</p></div>`,
    height: textHeight(subject, LARGE, MAIN_WIDTH) + 2 * GAP,
  };
}

export function facts(left: Fact, right: Fact): Block {
  const sides = [left, right].map(
    ({ label, value, detail }) => markup`
      <div><p class="label">${label}</p><h2><bdi>${value}</bdi></h2><p>${detail}</p></div>`,
  );
  return {
    content: markup`<div class="sides">${sides}</div>`,
    height:
      TEXT.line +
      textHeight(left.value, LARGE, MAIN_WIDTH) +
      textHeight(left.detail, TEXT, MAIN_WIDTH) +
      GAP,
  };
}

/** One line of tiles, or two when their figures are very long. */
export function tiles(items: Tile[]): Block {
  const boxes = items.map(
    ({ label, value }) => markup`
      <div class="tile"><p class="label">${label}</p><h2>${value}</h2></div>`,
  );
  const neededWidth = items
    .map(({ label, value }) =>
      Math.max(widthInEm(label) * TEXT.size, widthInEm(value) * LARGE.size),
    )
    .reduce((sum, width) => sum + width + TILE_PADDING + GAP, 0);
  const lines = neededWidth > PAGE_WIDTH ? 2 : 1;
  return {
    content: markup`<div class="tiles">${boxes}</div>`,
    height: lines * (TEXT.line + LARGE.line + TILE_PADDING + GAP),
  };
}

/** A sentence under the table, with its amount in bold. */
export function closingLine({ before, amount, after }: AmountSentence): Block {
  return {
    content: markup`<p class="closing">${before}<b>${amount}</b>${after}</p>`,
    height: GAP + textHeight(before + amount + after, LARGE, PAGE_WIDTH),
  };
}
