// Lays a document out on each system's sheet, and measures its pages.
import { spawnSync } from 'node:child_process';
import { CHROMIUM_PAGE, WEBKIT_PAGE } from '../../src/documents/paper';
import { test } from './user';

/** A4 inside its margins, in each system's pixels. */
export const SHEETS = [
  {
    system: 'Android',
    setup: CHROMIUM_PAGE,
    width: 697,
    height: 1026,
    font: 'Roboto',
  },
  // Nimbus Sans has the widths of Helvetica and Arial.
  {
    system: 'iOS',
    setup: WEBKIT_PAGE,
    width: 653,
    height: 962,
    font: 'Nimbus Sans',
  },
];

/** Other fonts say nothing of a phone's pages. `.ci/run` installs these. */
export function skipWithoutPhoneFonts() {
  const installed = String(spawnSync('fc-list', [':', 'family']).stdout);
  const missing = [
    ...SHEETS.map(({ font }) => font),
    'Noto Sans Tamil',
    'Noto Color Emoji',
  ].filter(font => !installed.includes(font));
  test.skip(missing.length > 0, `Needs the fonts ${missing.join(', ')}`);
}

/** For each page: its height, its rows' height, and any text that is wider than its box. */
export async function measurePages(page, html, { width, height, font }) {
  await page.setViewportSize({ width, height });
  await page.setContent(html.replace('Roboto', font));
  return page.locator('.page').evaluateAll(sections =>
    sections.map(section => ({
      height: section.offsetHeight,
      rowsHeight: section.querySelector('table').offsetHeight,
      tooWide: [section, ...section.querySelectorAll('.tile, td')]
        .filter(box => box.scrollWidth > box.clientWidth + 1)
        .map(box => box.innerText),
    })),
  );
}
