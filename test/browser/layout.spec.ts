import { button, expect, field, openLedger, test } from './user';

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
