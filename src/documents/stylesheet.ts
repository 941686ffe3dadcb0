import { lightPalette as ink } from '../theme/palette';
import { markup, type Markup } from './markup';
import { PAPER, type PageSetup } from './paper';

// Pages are cut by adding up these sizes, so the CSS is made from them too.
// They are in pixels unless their name says otherwise.

export interface Font {
  size: number;
  line: number;
}

export const TITLE: Font = { size: 22, line: 28 };
export const LARGE: Font = { size: 15, line: 20 };
export const TEXT: Font = { size: 12, line: 16 };
export const SMALL: Font = { size: 10, line: 14 };

export const GAP = 12;
/** The right-hand side of the heading, which holds our words and not the user's. */
export const ASIDE_WIDTH = 250;
export const FOOTER_HEIGHT = 18;

// Each of these is both sides together, with the borders.
export const ROW_PADDING = 9;
export const TILE_PADDING = 20;
export const CELL_PADDING_EM = 1;

export function fontCss({ size, line }: Font): string {
  return `font-size: ${size}px; line-height: ${line}px`;
}

// Unless Tamil's font is named, Chromium on Linux can choose one without its vowel signs.
const FONTS = markup`Roboto, "Helvetica Neue", Arial, "Noto Sans", "Noto Sans Tamil", sans-serif`;

const PAGE_RULE = markup`@page { size: ${PAPER.widthPt}pt ${PAPER.heightPt}pt; margin: ${PAPER.marginPt}pt; }`;

export const stylesheet = (setup: PageSetup): Markup => markup`
  ${setup.hasMarginInCss ? PAGE_RULE : ''}
  * { box-sizing: border-box; margin: 0; }
  body {
    min-width: ${setup.width}px; margin: 0 1px; color: ${ink.text}; ${fontCss(TEXT)};
    font-family: ${FONTS};
    overflow-wrap: break-word; -webkit-text-size-adjust: none;
    print-color-adjust: exact; -webkit-print-color-adjust: exact;
  }
  .page { position: relative; min-height: ${setup.height}px; padding-bottom: ${FOOTER_HEIGHT}px; }
  .page + .page { page-break-before: always; }

  .sides { display: flex; align-items: baseline; margin-bottom: ${GAP}px; }
  .sides > :first-child { flex: 1; min-width: 0; }
  .sides > :last-child { width: ${ASIDE_WIDTH}px; text-align: right; }
  .running { margin-bottom: ${GAP / 2}px; }
  .ruled { padding-bottom: ${GAP - 2}px; border-bottom: 2px solid ${ink.green}; }
  h1, h2 { ${fontCss(LARGE)}; }
  h1 { color: ${ink.green}; }
  .label { color: ${ink.secondText}; }

  .tiles { display: flex; flex-wrap: wrap; gap: ${GAP}px; margin-bottom: ${GAP}px; }
  .tile {
    flex: 1; padding: ${TILE_PADDING / 2 - 1}px; white-space: nowrap;
    border: 1px solid ${ink.border}; border-radius: 8px;
  }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  tr { page-break-inside: avoid; }
  td {
    padding: ${(ROW_PADDING - 1) / 2}px ${CELL_PADDING_EM / 2}em; vertical-align: top;
    border-bottom: 1px solid ${ink.border};
  }
  .date, .figure { white-space: nowrap; }
  .figure { text-align: right; }
  .head, .total, .carried .mainText { font-weight: bold; }
  .head { background: ${ink.muted}; }
  .continued td { border-bottom-color: transparent; }
  .total td { border-top: 1px solid ${ink.text}; border-bottom: 0; }

  .closing { padding-top: ${GAP}px; text-align: right; }
  .closing b { white-space: nowrap; }
  footer {
    position: absolute; left: 0; right: 0; bottom: 0; ${fontCss(SMALL)};
    display: flex; justify-content: space-between; color: ${ink.secondText};
  }`;
