import { markup, type Markup } from './markup';
import { PAGE_WIDTH } from './paper';
import { CELL_PADDING_EM, ROW_PADDING, TEXT } from './stylesheet';
import { countLines, widthInEm } from './textFit';

/**
 * Dates and figures never wrap, and get the width of their longest cell.
 * Text wraps, and the one "main" column takes whatever width is left.
 */
export interface Column {
  head: string;
  kind: 'date' | 'figure' | 'mainText' | 'sideText';
}

export interface Row {
  kind: 'head' | 'plain' | 'carried' | 'total';
  cells: string[];
}

export interface TableLayout {
  columns: Column[];
  widthsEm: number[];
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
    widthInEm(column.head),
  );
  const fittedEm = Math.ceil(longestEm * 10) / 10 + CELL_PADDING_EM;
  return column.kind === 'sideText'
    ? Math.min(fittedEm, SIDE_TEXT_EM)
    : fittedEm;
}

/** Very long figures make the type smaller, so that they all stay on one line. */
export function layOutTable(columns: Column[], rows: Row[]): TableLayout {
  const leastEm = columns.map((column, index) =>
    leastWidthEm(
      column,
      rows.map(row => row.cells[index]),
    ),
  );
  const neededEm = leastEm.reduce((sum, em) => sum + em);
  const fontSize = Math.min(TEXT.size, PAGE_WIDTH / neededEm);
  const spareEm = PAGE_WIDTH / fontSize - neededEm;
  const widthsEm = leastEm.map((em, index) =>
    columns[index].kind === 'mainText' ? em + spareEm : em,
  );
  return { columns, widthsEm, fontSize };
}

export function rowHeight(
  { columns, widthsEm }: TableLayout,
  row: Row,
): number {
  const lines = columns.map(({ kind }, index) =>
    kind === 'date' || kind === 'figure'
      ? 1
      : countLines(row.cells[index], widthsEm[index] - CELL_PADDING_EM),
  );
  return Math.max(...lines) * TEXT.line + ROW_PADDING;
}

function rowMarkup(columns: Column[], { kind, cells }: Row): Markup {
  // <bdi> keeps a right-to-left note from reordering what stands beside it.
  const tds = cells.map(
    (cell, index) =>
      markup`<td class="${columns[index].kind}"><bdi>${cell}</bdi></td>`,
  );
  return markup`<tr class="${kind}">${tds}</tr>`;
}

export function tableMarkup(
  { columns, widthsEm, fontSize }: TableLayout,
  rows: Row[],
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
      <tbody>${rows.map(row => rowMarkup(columns, row))}</tbody>
    </table>`;
}
