// Right-to-left text must not reorder the numbers beside it.
import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { statementDocument } from '../../src/documents/statementDocument';
import { summaryDocument } from '../../src/documents/summaryDocument';
import { buildSummary } from '../../src/domain/summary';
import { aPurchase, aStatement, aVendor, rupees } from '../support/builders';
import { button, expect, openLedger, test } from './user';

/** The characters of the last text that holds `part`, as drawn from left to right. */
function asDrawn(page, part) {
  return page
    .getByText(part)
    .last()
    .evaluate(({ firstChild: text, ownerDocument, style }) => {
      style.whiteSpace = 'nowrap';
      const range = ownerDocument.createRange();
      const boxes = text.data.split('').map((character, index) => {
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return { character, left: range.getBoundingClientRect().left };
      });
      return boxes
        .filter(({ character }) => !/\p{Cf}/u.test(character))
        .sort((a, b) => a.left - b.left)
        .map(({ character }) => character)
        .join('');
    });
}

test.describe('a reference after an Arabic note reads as typed', () => {
  const entries = [
    aPurchase(100, '2026-06-01', { note: 'دقيق 12', reference: '45-B' }),
  ];

  test('in the ledger', async ({ page }) => {
    await openLedger(page, { entries });

    expect(await asDrawn(page, '45-B')).toContain('45-B');
  });

  test('in the statement', async ({ page }) => {
    await openLedger(page, { entries });
    await button(page, 'Statement').click();
    await button(page, 'Share PDF').waitFor();

    expect(await asDrawn(page, '45-B')).toContain('45-B');
  });
});

for (const [phone, drawn] of [
  ['٠١٠ ١٢٣٤ ٥٦٧٨', '٠١٠ ١٢٣٤ ٥٦٧٨'],
  ['\u202E+91 98765 43210', '+91 98765 43210'],
]) {
  test.describe(`the phone ${drawn} reads left to right`, () => {
    const ledger = { vendor: aVendor({ phone }), entries: [] };
    const lastGroup = drawn.split(' ').at(-1);

    test("in the ledger's header", async ({ page }) => {
      await openLedger(page, ledger);

      expect(await asDrawn(page, lastGroup)).toBe(drawn);
    });

    test('on a statement', async ({ page }) => {
      await page.setContent(
        statementDocument(
          aStatement(ledger),
          rupees,
          '2027-01-07',
          CHROMIUM_PAGE,
        ).html,
      );

      expect(await asDrawn(page, lastGroup)).toBe(drawn);
    });

    test('on the summary', async ({ page }) => {
      const summary = buildSummary(
        'Sharma Traders',
        { metro: ledger },
        new Intl.Collator(),
      );

      await page.setContent(
        summaryDocument(summary, rupees, '2027-01-07', CHROMIUM_PAGE).html,
      );

      expect(await asDrawn(page, lastGroup)).toBe(drawn);
    });
  });
}
