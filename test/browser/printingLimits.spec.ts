// No page may overflow, with every field at its limit in the widest of texts.
import { aPayment, aVendor, manyPurchases } from '../support/builders';
import { ENGLISH, INDIAN_LANGUAGES } from './printedNotes';
import { measurePages, SHEETS, skipWithoutPhoneFonts } from './printedSheets';
import { print, repeatTo, statementHtml, summaryHtml } from './printer';
import { expect, test } from './user';

skipWithoutPhoneFonts();

const LARGEST_AMOUNT = 99_999_999_999;

const TEXTS = {
  English: ENGLISH,
  ...INDIAN_LANGUAGES,
  capitals: ENGLISH.toUpperCase(),
  'W without spaces': 'W',
  'W with spaces': 'WWWWWWWWWW ',
  'W with dashes': 'WWWWWWWWWW-',
  'wide Tamil without spaces': 'ஔ',
  'wide Tamil vowel signs': 'ணௌ',
  'wide Tamil with spaces': 'ணணணணணண ',
  'wide Malayalam without spaces': 'ഐഈഝൈ',
  'wide Malayalam with spaces': 'ഐഐഐഐഐ ',
  'wide Cyrillic': 'ШЩЮЖ',
  Arabic: 'دقيق القمح والسكر ',
  Chinese: '小麦粉，白糖。',
  Thai: 'แป้งสาลีและน้ำตาลทรายขาว',
  emoji: '🌾',
};

const longestVendor = text =>
  aVendor({
    name: repeatTo(text, 100),
    phone: repeatTo('9', 30),
    openingBalanceMinor: -LARGEST_AMOUNT,
  });

const longestEntry = text =>
  aPayment(LARGEST_AMOUNT, '2026-06-15', {
    note: repeatTo(text, 500),
    reference: repeatTo(text, 60),
  });

/** The longest entry comes first and last, with notes of rising length between. */
const longLedger = text => ({
  vendor: longestVendor(text),
  entries: [
    longestEntry(text),
    ...manyPurchases(70, { amountMinor: 9_999_999_999 }).map(
      (entry, index) => ({
        ...entry,
        note: repeatTo(text, 10 + 2 * index),
      }),
    ),
    longestEntry(text),
  ],
});

const DOCUMENTS = {
  'a long statement': (text, options) =>
    statementHtml(longLedger(text), options),
  'a statement of one entry': (text, options) =>
    statementHtml(
      { vendor: longestVendor(text), entries: [longestEntry(text)] },
      options,
    ),
  'a summary': (text, options) =>
    summaryHtml(Array(30).fill(longestVendor(text)), options),
};

for (const sheet of SHEETS) {
  for (const [kind, write] of Object.entries(DOCUMENTS)) {
    test(`${kind} stays inside its pages on ${sheet.system}`, async ({
      page,
    }) => {
      const { setup } = sheet;
      for (const [name, text] of Object.entries(TEXTS)) {
        const html = write(text, { businessName: repeatTo(text, 60), setup });

        const pages = await measurePages(page, html, sheet);

        const overflowing = pages.filter(
          ({ height, tooWide }) => height > sheet.height || tooWide.length > 0,
        );
        expect.soft(overflowing, name).toEqual([]);
      }
    });
  }
}

test('the largest amounts print on one line', async ({ browser }) => {
  const pages = await print(browser, statementHtml(longLedger('W')));

  expect(pages.join(' ').match(/ 99,99,99,999\.99 \d/g)).toHaveLength(2);
});

test('a note too tall for its column prints whole, under its row', async ({
  browser,
}) => {
  const entries = [longestEntry('WWWWWWWWWW ')];

  const [page] = await print(browser, statementHtml({ entries }));

  expect(page).toMatch(/adv\. Details: (W{10} ){45}W{5} Reference:/);
});
