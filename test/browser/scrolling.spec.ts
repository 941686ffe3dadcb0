import { aVendor, manyPurchases } from '../support/builders';
import { addEntry, button, expect, field, launchWith, test } from './user';

const row = (page, number) =>
  button(page, new RegExp(`^Purchase of .* Item ${number}\\b`));

async function openLongLedgerAt(page, number, entries = manyPurchases(5000)) {
  await launchWith(page, { entries });
  await button(page, 'Search entries').click();
  await page.getByRole('searchbox').fill(`Item ${number}`);
  await button(page, new RegExp(`Item ${number}\\b`)).click();
}

test('a search result opens its ledger 4,000 rows down', async ({ page }) => {
  await openLongLedgerAt(page, 1000);

  await expect(row(page, 1000)).toBeInViewport({ ratio: 0.9 });
});

test('the oldest of 5,000 rows can be scrolled to', async ({ page }) => {
  await openLongLedgerAt(page, 5000);
  await row(page, 5000).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(row(page, 1)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('editing the 200th row returns to the same place', async ({ page }) => {
  await openLongLedgerAt(page, 4803);
  await row(page, 4801).hover();
  const before = await row(page, 4801).boundingBox();

  await row(page, 4801).click();
  await field(page, 'Amount').fill('2');
  await button(page, 'Save').click();

  await expect(row(page, 4801)).toHaveAttribute('aria-selected', 'true');
  await expect(row(page, 4801)).toHaveAttribute('aria-selected', 'false');
  expect(await row(page, 4801).boundingBox()).toEqual(before);
});

test("today's entry is brought into view from far down", async ({ page }) => {
  await openLongLedgerAt(page, 1000);

  await addEntry(page, '+ Payment', '77');

  await expect(button(page, /^Payment of ₹77.00/)).toBeInViewport({
    ratio: 0.9,
  });
});

test('a backdated entry is brought into view from the top', async ({
  page,
}) => {
  await openLongLedgerAt(page, 5000);

  await button(page, '+ Payment').click();
  await field(page, 'Amount').fill('77');
  await button(page, 'Date').click();
  await field(page, 'Calendar').fill('2026-01-01');
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(button(page, /^Payment of ₹77.00/)).toBeInViewport({
    ratio: 0.9,
  });
});

test('rows do not jump when scrolling up from a found entry', async ({
  page,
}) => {
  const tallRowsAbove = manyPurchases(2000).map((entry, index) =>
    index < 1002
      ? entry
      : { ...entry, note: `${entry.note} ${'rice '.repeat(40)}` },
  );
  await openLongLedgerAt(page, 1000, tallRowsAbove);
  await expect(row(page, 1000)).toHaveAttribute('aria-selected', 'false');
  await row(page, 1000).hover();

  const distances = [];
  for (let step = 0; step < 10; step++) {
    const before = await row(page, 1000 + step).boundingBox();
    await page.mouse.wheel(0, -120);
    await page.waitForTimeout(500);
    const after = await row(page, 1000 + step).boundingBox();
    distances.push(Math.round((after.y - before.y) / 10) * 10);
  }

  expect(distances).toEqual(Array(10).fill(120));
});

test('a vendor that moves to the top of the list comes into view', async ({
  page,
}) => {
  const ledgers = Array.from({ length: 30 }, (_, index) => ({
    vendor: aVendor({ id: `v${index}`, name: `Vendor ${index + 1}` }),
  }));
  await launchWith(page, ...ledgers);
  await button(page, /^Vendor 3,/).click();

  await addEntry(page, '+ Purchase', '5');
  await button(page, 'Back').click();

  await expect(button(page, /^Vendor 3,/)).toBeInViewport({ ratio: 1 });
});

test('the oldest of 2,400 search results can be scrolled to', async ({
  page,
}) => {
  const entries = manyPurchases(2400).map((entry, index) => ({
    ...entry,
    date: `${2001 + Math.floor(index / 100)}-06-15`,
  }));
  await launchWith(page, { entries });
  await button(page, 'Search entries').click();
  await button(page, /Item 2400$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(button(page, /Item 1$/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
