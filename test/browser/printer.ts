// Writes the documents and prints them, without the app around them.
import { expect } from '@playwright/test';
import { printToPdf } from '../../dev/server/chromium.mts';
import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { statementDocument } from '../../src/documents/statementDocument';
import { summaryDocument } from '../../src/documents/summaryDocument';
import { buildSummary } from '../../src/domain/summary';
import { aStatement, rupees } from '../support/builders';
import { pdfPages } from './pdfPages';

const TODAY = '2027-01-07';

export const repeatTo = (text, length) =>
  [...text.repeat(length)].slice(0, length).join('');
export const numbered = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export function statementHtml(
  ledger,
  { businessName = 'Sharma Traders', setup = CHROMIUM_PAGE } = {},
) {
  const statement = aStatement(ledger, { businessName });
  return statementDocument(statement, rupees, TODAY, setup).html;
}

export function summaryHtml(
  vendors,
  { businessName = 'Sharma Traders', setup = CHROMIUM_PAGE } = {},
) {
  const ledgers = vendors.map((vendor, id) => [id, { vendor, entries: [] }]);
  const summary = buildSummary(
    businessName,
    Object.fromEntries(ledgers),
    new Intl.Collator('en', { numeric: true }),
  );
  return summaryDocument(summary, rupees, TODAY, setup).html;
}

/** Prints and reads back. Each page must end in its own footer, or a page has overflowed. */
export async function print(browser, html) {
  const pages = await pdfPages(await printToPdf(browser, html));
  expect(pages.map(page => page.match(/Page \d+ of \d+$/)?.[0])).toEqual(
    numbered('Page', pages.length).map(page => `${page} of ${pages.length}`),
  );
  return pages;
}
