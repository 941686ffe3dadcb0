import { getDocumentProxy } from 'unpdf';
import { printToPdf } from '../../dev/server/chromium.mts';
import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { statementDocument } from '../../src/documents/statementDocument';
import { summaryDocument } from '../../src/documents/summaryDocument';
import { buildSummary } from '../../src/domain/summary';
import {
  aPayment,
  aPurchase,
  aStatement,
  aVendor,
  manyPurchases,
  rupees,
} from '../support/builders';
import { pdfPages } from './pdfPages';
import { expect, test } from './user';

const TODAY = '2027-01-07';
const vendor = aVendor({ openingBalanceMinor: 500_00 });

const statementHtml = (ledger, source) =>
  statementDocument(aStatement(ledger, source), rupees, TODAY, CHROMIUM_PAGE)
    .html;
const repeatTo = (text, length) =>
  [...text.repeat(length)].slice(0, length).join('');
const numbered = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

/** Prints and reads back. Each page must end in its own footer, or a page has overflowed. */
async function print(browser, html) {
  const pages = await pdfPages(await printToPdf(browser, html));
  expect(pages.map(page => page.match(/Page \d+ of \d+$/)?.[0])).toEqual(
    numbered('Page', pages.length).map(page => `${page} of ${pages.length}`),
  );
  return pages;
}

const LONG_TEXTS = [
  'wheat flour and sugar ',
  'W',
  'WWWWWWWWWW ',
  'गेहूँ का आटा और चीनी ',
  'கோதுமை மாவு சர்க்கரை ',
  'دقيق القمح والسكر ',
  '小麦粉',
  '🌾',
];
const everyLimit = {
  vendor: aVendor({
    name: repeatTo('W', 100),
    phone: repeatTo('9', 30),
    openingBalanceMinor: -99_999_999_999,
  }),
  entries: LONG_TEXTS.flatMap(text => [
    aPayment(99_999_999_999, '2026-05-30', {
      note: repeatTo(text, 500),
      reference: repeatTo(text, 60),
    }),
    ...manyPurchases(9, {
      date: '2026-05-30',
      amountMinor: 9_999_999_999,
      note: repeatTo(text, 28),
    }),
  ]),
};
const everyLimitHtml = statementHtml(everyLimit, {
  businessName: repeatTo('M', 60),
});

test('the paper is A4', async ({ browser }) => {
  const pdf = await getDocumentProxy(
    new Uint8Array(await printToPdf(browser, statementHtml({}))),
  );

  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
});

test('no rows print as both balances and a line that says so', async ({
  browser,
}) => {
  const [page] = await print(browser, statementHtml({ vendor }));

  expect(page).toContain(
    'Opening balance 500.00 No transactions in this period',
  );
  expect(page).toContain('Closing balance ₹500.00');
});

test('three rows print with their running balances', async ({ browser }) => {
  const [page] = await print(
    browser,
    statementHtml({ vendor, entries: manyPurchases(3) }),
  );

  expect(page).toContain(
    'Item 1 1.00 501.00 15 Jun 2026 Item 2 1.00 502.00 15 Jun 2026 Item 3 1.00 503.00 Total 3.00 0.00 503.00 As of 7 Jan 2027, Sharma Traders owes Metro Supplies ₹503.00',
  );
});

for (const [rows, pageCount, closing] of [
  [25, 1, '₹525.00'],
  [26, 2, '₹526.00'],
  [5000, 157, '₹5,500.00'],
]) {
  test(`${rows} rows print once each on ${pageCount} page(s)`, async ({
    browser,
  }) => {
    const pages = await print(
      browser,
      statementHtml({ vendor, entries: manyPurchases(rows) }),
    );

    expect(pages).toHaveLength(pageCount);
    expect(pages.join(' ').match(/Item \d+/g)).toEqual(numbered('Item', rows));
    expect(pages.at(-1)).toContain(`owes Metro Supplies ${closing}`);
  });
}

test('a later page opens with the vendor, the column heads and the balance so far', async ({
  browser,
}) => {
  const [, second] = await print(
    browser,
    statementHtml({ vendor, entries: manyPurchases(40) }),
  );

  expect(second).toContain(
    'Metro Supplies All entries to 7 Jan 2027 Date Details Reference Purchase Payment Balance Balance brought forward 527.00 15 Jun 2026 Item 28',
  );
});

test('text that looks like HTML prints as typed', async ({ browser }) => {
  const notes = ['pipe <20mm>', '<script>alert(1)</script>'];
  const entries = notes.map(note => aPurchase(100, TODAY, { note }));

  const [page] = await print(
    browser,
    statementHtml({ vendor: aVendor({ name: 'A & B "Sons"' }), entries }),
  );

  expect(page).toMatch(
    /A & B "Sons".*pipe <20mm>.*<script>alert\(1\)<\/script>/,
  );
});

test('long notes print whole, with their line breaks as semicolons', async ({
  browser,
}) => {
  const notes = [repeatTo('zest\n', 499), repeatTo('q', 500)];
  const entries = [...notes, ...notes, ...notes].map(note =>
    aPurchase(100, TODAY, { note }),
  );

  const text = (await print(browser, statementHtml({ entries }))).join(' ');

  expect(text.match(/(zest; ){99}zest/g)).toHaveLength(3);
  expect(text.replaceAll(' ', '').match(/q{500}/g)).toHaveLength(3);
});

test('with every field at its limit, each amount prints once and on one line', async ({
  browser,
}) => {
  const text = (await print(browser, everyLimitHtml)).join(' ');

  expect(text.match(/ 9,99,99,999\.99 /g)).toHaveLength(72);
  expect(text.match(/ 99,99,99,999\.99 \d/g)).toHaveLength(8);
  expect(text).toContain('₹1,80,00,00,000.63 from');
});

test("nothing outgrows its cell or page in iOS's smaller page area", async ({
  page,
}) => {
  await page.setViewportSize({ width: 653, height: 962 });
  await page.setContent(everyLimitHtml);

  const overflowing = await page
    .locator('.page, .tile, td')
    .evaluateAll(boxes =>
      boxes
        .filter(
          box =>
            box.scrollWidth > box.clientWidth + 1 || box.offsetHeight > 940,
        )
        .map(box => box.innerText),
    );

  expect(overflowing).toEqual([]);
});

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

for (const [count, payable] of [
  [0, '0.00'],
  [27, '27.00'],
  [5000, '5,000.00'],
]) {
  test(`the summary of ${count} vendors lists each in name order, then both totals together`, async ({
    browser,
  }) => {
    const ledgers = numbered('Shop', count)
      .reverse()
      .map(name => [
        name,
        { vendor: aVendor({ name, openingBalanceMinor: 100 }), entries: [] },
      ]);
    const summary = buildSummary(
      'Sharma Traders',
      Object.fromEntries(ledgers),
      new Intl.Collator('en', { numeric: true }),
    );

    const text = (
      await print(
        browser,
        summaryDocument(summary, rupees, TODAY, CHROMIUM_PAGE).html,
      )
    ).join(' ');

    expect(text.match(/Shop \d+/g) ?? []).toEqual(numbered('Shop', count));
    expect(text).toContain(`Total payable ${payable} Advances paid ₹0.00`);
  });
}
