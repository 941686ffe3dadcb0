import { getDocumentProxy } from 'unpdf';
import { printToPdf } from '../../dev/server/chromium.mts';
import { aPurchase, aVendor, manyPurchases } from '../support/builders';
import {
  numbered,
  print,
  repeatTo,
  statementHtml,
  summaryHtml,
} from './printer';
import { expect, test } from './user';

const vendor = aVendor({ openingBalanceMinor: 500_00 });

const purchasesHtml = count =>
  statementHtml({ vendor, entries: manyPurchases(count) });
const noted = note => aPurchase(100, '2027-01-07', { note });
const shops = count =>
  numbered('Shop', count).map(name =>
    aVendor({ name, openingBalanceMinor: 100 }),
  );

test('the paper is A4', async ({ browser }) => {
  const pdf = await getDocumentProxy(
    new Uint8Array(await printToPdf(browser, statementHtml({}))),
  );

  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
});

test('a statement without entries says so under its opening balance', async ({
  browser,
}) => {
  const [page] = await print(browser, purchasesHtml(0));

  expect(page).toContain(
    'Opening balance 500.00 No transactions in this period',
  );
});

test('the heading adds up to the closing balance', async ({ browser }) => {
  const [page] = await print(browser, purchasesHtml(3));

  expect(page).toContain(
    'Opening balance ₹500.00 Purchases ₹3.00 Payments ₹0.00 Closing balance ₹503.00',
  );
});

test('entries print with their running balances', async ({ browser }) => {
  const [page] = await print(browser, purchasesHtml(2));

  expect(page).toContain(
    '15 Jun 2026 Item 1 1.00 501.00 15 Jun 2026 Item 2 1.00 502.00',
  );
});

test('the last page ends with the totals and who owes whom', async ({
  browser,
}) => {
  const pages = await print(browser, purchasesHtml(40));

  expect(pages.at(-1)).toContain(
    'Total 40.00 0.00 540.00 As of 7 Jan 2027, Sharma Traders owes Metro Supplies ₹540.00',
  );
});

test('5,000 entries print once each, in order', async ({ browser }) => {
  const pages = await print(browser, purchasesHtml(5000));

  expect(pages.join(' ').match(/Item \d+/g)).toEqual(numbered('Item', 5000));
});

test('a later page opens with the vendor and the column heads', async ({
  browser,
}) => {
  const [, second] = await print(browser, purchasesHtml(40));

  expect(second).toMatch(
    /^Metro Supplies All entries to 7 Jan 2027 Date Details Reference Purchase Payment Balance/,
  );
});

test('a later page brings forward the last balance of the page before', async ({
  browser,
}) => {
  const [first, second] = await print(browser, purchasesHtml(40));

  const [, lastBalance] = first.match(/(\S+) Made with Dueleaf/);
  expect(second).toContain(`Balance brought forward ${lastBalance} `);
});

test('text that looks like HTML prints as typed', async ({ browser }) => {
  const entries = ['pipe <20mm>', '<script>alert(1)</script>'].map(noted);

  const [page] = await print(
    browser,
    statementHtml({ vendor: aVendor({ name: 'A & B "Sons"' }), entries }),
  );

  expect(page).toMatch(
    /A & B "Sons".*pipe <20mm>.*<script>alert\(1\)<\/script>/,
  );
});

test("a note's line breaks print as semicolons", async ({ browser }) => {
  const entries = [noted('Flour\nSugar\nSalt')];

  const [page] = await print(browser, statementHtml({ entries }));

  expect(page).toContain('Flour; Sugar; Salt');
});

for (const [kind, note, letters] of [
  ['with spaces', repeatTo('qqqq ', 500), 400],
  ['without spaces', repeatTo('q', 500), 500],
]) {
  test(`the longest note prints whole, ${kind}`, async ({ browser }) => {
    const entries = [noted(note)];

    const [page] = await print(browser, statementHtml({ entries }));

    expect(page.match(/q/g)).toHaveLength(letters);
  });
}

test('right-to-left names leave the amount at the end of the sentence', async ({
  page,
}) => {
  await page.setContent(
    statementHtml({ vendor: { ...vendor, name: 'مترو للتوريدات' } }),
  );

  const sentence = await page.locator('.closing').boundingBox();
  const amount = await page.locator('.closing b').boundingBox();

  expect(amount.x + amount.width).toBeCloseTo(sentence.x + sentence.width, 0);
});

test('a script that got into the page would not run', async ({ page }) => {
  await page.setContent(
    statementHtml({}).replace(
      '<body>',
      '<body><script>document.title = "ran"</script>',
    ),
  );

  expect(await page.title()).toBe('Statement of account');
});

test('a summary without vendors says so', async ({ browser }) => {
  const [page] = await print(browser, summaryHtml([]));

  expect(page).toContain('No vendors yet Total payable 0.00');
});

test('a summary of 5,000 vendors lists each once, in name order', async ({
  browser,
}) => {
  const pages = await print(browser, summaryHtml(shops(5000).reverse()));

  expect(pages.join(' ').match(/Shop \d+/g)).toEqual(numbered('Shop', 5000));
});

test("a summary's last page ends with both totals", async ({ browser }) => {
  const pages = await print(browser, summaryHtml(shops(40)));

  expect(pages.at(-1)).toContain('Total payable 40.00 Advances paid ₹0.00');
});
