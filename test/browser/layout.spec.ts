import { aVendor, manyPurchases } from '../support/builders';
import { button, expect, field, launchWith, openLedger, test } from './user';

const bottomOf = async element => {
  const { y, height } = await element.boundingBox();
  return y + height;
};

test('a toast stands just above the pinned buttons', async ({ page }) => {
  await openLedger(page, {});
  await button(page, '+ Purchase').click();
  await field(page, 'Amount').fill('5');

  await button(page, 'Save and add another').click();

  const save = await button(page, 'Save').boundingBox();
  await expect
    .poll(async () => save.y - (await bottomOf(page.getByText(/^Saved the/))))
    .toBeCloseTo(36, -1);
});

for (const [width, height, rows] of [
  [360, 740, 6],
  [320, 568, 3],
]) {
  test.describe(`at ${width}x${height},`, () => {
    test.use({ viewport: { width, height } });

    for (const note of ['Rice', 'Wheat flour, 20 bags, and sugar']) {
      test(`a ledger opens on ${rows} whole rows noted "${note}"`, async ({
        page,
      }) => {
        await openLedger(page, {
          vendor: aVendor({ phone: '+91 98765 43210' }),
          entries: manyPurchases(20, { note, amountMinor: 1_400_00 }),
        });

        const lastBalance = (1400 * (21 - rows)).toLocaleString('en');
        await expect(
          button(page, new RegExp(`You owe ₹${lastBalance}.00$`)),
        ).toBeInViewport({ ratio: 1 });
      });
    }

    test('typing an amount does not move the fields below', async ({
      page,
    }) => {
      await openLedger(page, { entries: manyPurchases(1) });
      await button(page, '+ Purchase').click();
      const before = await field(page, 'Note').boundingBox();

      await field(page, 'Amount').fill('125000.50');
      await field(page, 'Paid on the spot').fill('25000');

      await page.getByText('You owe ₹1,00,001.50').waitFor();
      expect(await field(page, 'Note').boundingBox()).toEqual(before);
    });

    test('the DELETE field is in view', async ({ page }) => {
      await launchWith(page, { entries: manyPurchases(2000) });
      await button(page, 'Settings').click();

      await button(page, 'Delete all data').click();

      await expect(field(page, 'Type DELETE to confirm')).toBeInViewport({
        ratio: 1,
      });
    });

    test("the entry form's two buttons are equally wide", async ({ page }) => {
      await openLedger(page, {});

      await button(page, '+ Purchase').click();

      const half = { width: (width - 44) / 2 };
      expect(await button(page, 'Save').boundingBox()).toMatchObject(half);
      expect(
        await button(page, 'Save and add another').boundingBox(),
      ).toMatchObject(half);
    });
  });
}
