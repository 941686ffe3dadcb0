import { aPayment, aPurchase, manyPurchases } from '../support/builders';
import { button, choice, expect, field, openLedger, test } from './user';

test.use({ viewport: { width: 360, height: 740 } });

const LAKHS = [
  aPurchase(5_00, '2026-06-01', {
    note: 'Tea for the loaders',
    reference: 'AM-2026-27-002304',
  }),
  aPayment(12_50_000_00, '2026-06-02'),
];

async function openStatement(page, entries) {
  await openLedger(page, { entries });
  await button(page, 'Statement').click();
  await button(page, 'Share PDF').waitFor();
}

/** The box of each line that a text is drawn on. */
function linesOf(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => {
      const range = element.ownerDocument.createRange();
      range.selectNodeContents(element);
      return [...range.getClientRects()].map(({ left, right }) => ({
        left,
        right,
      }));
    });
}

test('the closing balance of a long statement shows on opening', async ({
  page,
}) => {
  await openStatement(page, manyPurchases(186));

  await expect(field(page, 'Closing balance ₹186.00')).toBeInViewport({
    ratio: 1,
  });
});

for (const chosen of ['All', 'This month']) {
  test(`the four periods fit on one line with "${chosen}" chosen`, async ({
    page,
  }) => {
    await openStatement(page, []);

    await choice(page, chosen).check();

    const { y } = await choice(page, 'All').boundingBox();
    expect(await choice(page, 'Custom').boundingBox()).toMatchObject({ y });
  });
}

test('an amount in lakhs stands under its heading', async ({ page }) => {
  await openStatement(page, LAKHS);

  const [heading] = await linesOf(page, 'Amount');
  const [amount] = await linesOf(page, '12,50,000.00');
  expect(amount.right).toBeCloseTo(heading.right, 0);
});

test('an amount does not touch an advance beside it', async ({ page }) => {
  await openStatement(page, LAKHS);

  const [amount] = await linesOf(page, '12,50,000.00');
  const [balance] = await linesOf(page, '12,49,995.00 adv.');
  expect(balance.left - amount.right).toBeGreaterThanOrEqual(8);
});

test('a reference keeps to one line', async ({ page }) => {
  await openStatement(page, LAKHS);

  expect(await linesOf(page, 'AM-2026-27-002304')).toHaveLength(1);
});

test('editing a row returns to the same place', async ({ page }) => {
  await openStatement(page, manyPurchases(186));
  await button(page, /Item 1, balance/).hover();
  await page.mouse.wheel(0, 1000);
  const row = button(page, /Item 18, balance/);
  await row.hover();
  const before = await row.boundingBox();

  await row.click();
  await field(page, 'Amount').fill('2');
  await button(page, 'Save').click();

  await expect(row).toContainText('19.00');
  expect(await row.boundingBox()).toEqual(before);
});
