import { formatDay } from '../domain/days';
import type { Day } from '../domain/records';
import type { Block } from './blocks';
import { markup } from './markup';
import { PAGE_HEIGHT, type PageSetup } from './paper';
import { FOOTER_HEIGHT, ROW_PADDING, stylesheet, TEXT } from './stylesheet';
import {
  layOutTable,
  rowHeight,
  tableMarkup,
  type Column,
  type Row,
  type TableLayout,
} from './table';

interface DocumentParts {
  setup: PageSetup;
  title: string;
  madeOn: Day;
  firstHeading: Block[];
  laterHeading: Block[];
  columns: Column[];
  rows: Row[];
  /** The row that opens a later page, made from the last row before it. */
  carryOver?: (lastRow: Row) => Row;
  /** Stays on one page with the last row. */
  ending: Block[];
}

interface Page {
  heading: Block[];
  rows: Row[];
}

const COLUMN_HEADS_HEIGHT = TEXT.line + ROW_PADDING;

function heightOf(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

function roomUnder(heading: Block[]): number {
  return PAGE_HEIGHT - heightOf(heading) - COLUMN_HEADS_HEIGHT - FOOTER_HEIGHT;
}

/** We cut the pages ourselves, because iOS does not repeat a table's head. */
function cutIntoPages(parts: DocumentParts, table: TableLayout): Page[] {
  const { firstHeading, laterHeading, rows, carryOver, ending } = parts;
  let page: Page = { heading: firstHeading, rows: [] };
  let room = roomUnder(firstHeading);
  const pages = [page];

  rows.forEach((row, index) => {
    const isLast = index === rows.length - 1;
    const height = rowHeight(table, row) + (isLast ? heightOf(ending) : 0);
    if (height > room && index > 0) {
      const carried = carryOver?.(rows[index - 1]);
      page = { heading: laterHeading, rows: carried ? [carried] : [] };
      room =
        roomUnder(laterHeading) - (carried ? rowHeight(table, carried) : 0);
      pages.push(page);
    }
    page.rows.push(row);
    room -= height;
  });
  return pages;
}

/** A whole A4 document as HTML that loads nothing and runs nothing. */
export function pagedDocument(parts: DocumentParts): string {
  const table = layOutTable(parts.columns, parts.rows);
  const pages = cutIntoPages(parts, table);

  const sections = pages.map(({ heading, rows }, index) => {
    const ending = index === pages.length - 1 ? parts.ending : [];
    return markup`
      <section class="page">
        ${heading.map(block => block.content)}
        ${tableMarkup(table, rows)}
        ${ending.map(block => block.content)}
        <footer>
          <p>Made with Dueleaf on ${formatDay(parts.madeOn)}</p>
          <p>Page ${index + 1} of ${pages.length}</p>
        </footer>
      </section>`;
  });

  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="format-detection" content="telephone=no">
        <title>${parts.title}</title>
        <style>${stylesheet(parts.setup)}</style>
      </head>
      <body>${sections}</body>
    </html>`.source;
}
