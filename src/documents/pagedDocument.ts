import { formatDay } from '../domain/days';
import type { Day } from '../domain/records';
import { contentOf, heightOf, type Block } from './blocks';
import { markup } from './markup';
import type { PageSetup } from './paper';
import { FOOTER_HEIGHT, stylesheet } from './stylesheet';
import {
  layOutTable,
  rowBlock,
  rowHeight,
  spreadRowBlock,
  tableMarkup,
  type Column,
  type Row,
  type TableLayout,
} from './table';

export interface PrintJob {
  html: string;
  fileName: string;
}

interface DocumentParts {
  setup: PageSetup;
  title: string;
  madeOn: Day;
  firstHeading: Block[];
  laterHeading: Block[];
  columns: Column[];
  /** Stays on one page with the first row. */
  openingRow?: Row;
  /** At least one. */
  rows: Row[];
  /** The row that opens a later page, made from the last row before it. */
  carryOver?: (lastRow: Row) => Row;
  /** Stays on one page with the last row, as the ending does. */
  totalRow: Row;
  ending: Block[];
}

interface Page {
  heading: Block[];
  rows: Block[];
  /** The height that is still free. */
  room: number;
}

const COLUMN_HEADS_HEIGHT = rowHeight(1);

/** We cut the pages ourselves, because iOS does not repeat a table's head. */
function cutIntoPages(parts: DocumentParts, table: TableLayout): Page[] {
  const { setup, openingRow, rows, carryOver } = parts;
  const total = rowBlock(table, parts.totalRow);
  const endingHeight = total.height + heightOf(parts.ending);
  const emptyRoom = setup.height - COLUMN_HEADS_HEIGHT - FOOTER_HEIGHT;
  const pages: Page[] = [];

  function startPage(heading: Block[], topRow?: Row): Page {
    const topRows = topRow ? [rowBlock(table, topRow)] : [];
    const room = emptyRoom - heightOf(heading) - heightOf(topRows);
    const newPage = { heading, rows: topRows, room };
    pages.push(newPage);
    return newPage;
  }

  let page = startPage(parts.firstHeading, openingRow);
  rows.forEach((row, index) => {
    const heightBelow = index === rows.length - 1 ? endingHeight : 0;
    const fits = ({ height }: Block): boolean =>
      height + heightBelow <= page.room;
    const inColumns = rowBlock(table, row);
    if (index > 0 && !fits(inColumns)) {
      page = startPage(parts.laterHeading, carryOver?.(rows[index - 1]));
    }
    const block = fits(inColumns) ? inColumns : spreadRowBlock(table, row);
    page.rows.push(block);
    page.room -= block.height;
  });
  page.rows.push(total);
  return pages;
}

/** A whole A4 document as HTML that loads nothing and runs nothing. */
export function pagedDocument(parts: DocumentParts): string {
  const allRows = parts.rows.concat(parts.openingRow ?? [], parts.totalRow);
  const table = layOutTable(parts.columns, allRows, parts.setup.width);
  const pages = cutIntoPages(parts, table);

  const sections = pages.map(({ heading, rows }, index) => {
    const ending = index === pages.length - 1 ? parts.ending : [];
    return markup`
      <section class="page">
        ${contentOf(heading)}
        ${tableMarkup(table, rows)}
        ${contentOf(ending)}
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
