import { contentOf, heightOf, type Block } from './blocks';
import { markup, type Markup } from './markup';
import { CELL_PADDING_EM, ROW_PADDING, TEXT } from './stylesheet';
import { BOLD_WIDENING, countLines, widthInEm } from './textFit';

/**
 * Dates and figures never wrap, and get the width of their longest cell.
 * Text wraps, and the one "main" column takes whatever width is left.
 */
export interface Column {
  head: string;
  kind: 'date' | 'figure' | 'mainText' | 'sideText';
}

export interface Row {
  kind: 'head' | 'plain' | 'continued' | 'carried' | 'total';
  cells: string[];
}

export interface TableLayout {
  columns: Column[];
  widthsEm: number[];
  wholeWidthEm: number;
  fontSize: number;
}

const MAIN_TEXT_EM = 18;
const SIDE_TEXT_EM = 11;

function leastWidthEm(column: Column, cells: string[]): number {
  if (column.kind === 'mainText') {
    return MAIN_TEXT_EM;
  }
  const longestEm = cells.reduce(
    (em, cell) => Math.max(em, widthInEm(cell)),
    widthInEm(column.head) * BOLD_WIDENING,
  );
  const fittedEm = Math.ceil(longestEm * 10) / 10 + CELL_PADDING_EM;
  return column.kind === 'sideText'
    ? Math.min(fittedEm, SIDE_TEXT_EM)
    : fittedEm;
}

/** Very long figures make the type smaller, so that they all stay on one line. */
export function layOutTable(
  columns: Column[],
  rows: Row[],
  pageWidth: number,
): TableLayout {
  const leastEm = columns.map((column, index) =>
    leastWidthEm(
      column,
      rows.map(row => row.cells[index]),
    ),
  );
  const neededEm = leastEm.reduce((sum, em) => sum + em);
  const fontSize = Math.min(TEXT.size, pageWidth / neededEm);
  const wholeWidthEm = pageWidth / fontSize;
  const spareEm = wholeWidthEm - neededEm;
  const widthsEm = leastEm.map((em, index) =>
    columns[index].kind === 'mainText' ? em + spareEm : em,
  );
  return { columns, widthsEm, wholeWidthEm, fontSize };
}

function wraps({ kind }: Column): boolean {
  return kind === 'mainText' || kind === 'sideText';
}

export function rowHeight(lines: number): number {
  return lines * TEXT.line + ROW_PADDING;
}

function rowMarkup(columns: Column[], { kind, cells }: Row): Markup {
  // <bdi> keeps a right-to-left note from reordering what stands beside it.
  const tds = cells.map(
    (cell, index) =>
      markup`<td class="${columns[index].kind}"><bdi>${cell}</bdi></td>`,
  );
  return markup`<tr class="${kind}">${tds}</tr>`;
}

export function rowBlock({ columns, widthsEm }: TableLayout, row: Row): Block {
  const lines = columns.map((column, index) =>
    wraps(column)
      ? countLines(row.cells[index], widthsEm[index] - CELL_PADDING_EM)
      : 1,
  );
  return {
    content: rowMarkup(columns, row),
    height: rowHeight(Math.max(...lines)),
  };
}

/** A row's texts, each after its column's head, as wide as the table. */
function textsAcross({ columns, wholeWidthEm }: TableLayout, row: Row): Block {
  const texts = columns.flatMap((column, index) => {
    const text = row.cells[index];
    return wraps(column) && text ? { label: `${column.head}:`, text } : [];
  });
  const labelled = texts.map(
    ({ label, text }) =>
      markup`<span class="label">${label}</span> <bdi>${text}</bdi> `,
  );
  const words = texts.flatMap(({ label, text }) => [label, text]).join(' ');
  return {
    content: markup`<tr><td colspan="${columns.length}">${labelled}</td></tr>`,
    height: rowHeight(countLines(words, wholeWidthEm - CELL_PADDING_EM)),
  };
}

/** For a row too tall for a page: its texts go under it, where they take fewer lines. */
export function spreadRowBlock(table: TableLayout, row: Row): Block {
  const cells = table.columns.map((column, index) =>
    wraps(column) ? '' : row.cells[index],
  );
  const blocks = [
    rowBlock(table, { kind: 'continued', cells }),
    textsAcross(table, row),
  ];
  return { content: markup`${contentOf(blocks)}`, height: heightOf(blocks) };
}

export function tableMarkup(
  { columns, widthsEm, fontSize }: TableLayout,
  rows: Block[],
): Markup {
  const cols = columns.map(({ kind }, index) =>
    kind === 'mainText'
      ? markup`<col>`
      : markup`<col style="width: ${widthsEm[index]}em">`,
  );
  const heads: Row = { kind: 'head', cells: columns.map(({ head }) => head) };
  return markup`
    <table style="font-size: ${fontSize}px">
      <colgroup>${cols}</colgroup>
      <thead>${rowMarkup(columns, heads)}</thead>
      <tbody>${contentOf(rows)}</tbody>
    </table>`;
}
