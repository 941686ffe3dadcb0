// Pages are cut by guessed widths, which must not be so cautious as to waste paper.
import { ENGLISH, entriesNotedIn, INDIAN_LANGUAGES } from './printedNotes';
import { measurePages, SHEETS, skipWithoutPhoneFonts } from './printedSheets';
import { statementHtml } from './printer';
import { expect, test } from './user';

skipWithoutPhoneFonts();

const TARGETS = [
  ['English', ENGLISH, 85],
  ...Object.entries(INDIAN_LANGUAGES).map(language => [...language, 65]),
];

/** How much of the sheet's height the rows take, over all pages but the last. */
async function percentFilled(page, entries, sheet) {
  const html = statementHtml({ entries }, { setup: sheet.setup });
  const fullPages = (await measurePages(page, html, sheet)).slice(0, -1);
  const filled = fullPages.reduce((sum, { rowsHeight }) => sum + rowsHeight, 0);
  return (100 * filled) / (fullPages.length * sheet.height);
}

for (const sheet of SHEETS) {
  for (const hasReferences of [true, false]) {
    test.describe(`on ${sheet.system}, ${hasReferences ? 'with' : 'without'} references`, () => {
      for (const [name, language, percent] of TARGETS) {
        test(`notes in ${name} fill ${percent}% of a page`, async ({
          page,
        }) => {
          const entries = entriesNotedIn(language, {
            count: 200,
            hasReferences,
          });

          expect(await percentFilled(page, entries, sheet)).toBeGreaterThan(
            percent,
          );
        });
      }
    });
  }
}
