import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { manyPurchases, storedBook } from '../support/builders';
import { pdfPages } from './pdfPages';

const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();
const field = (page, name) => page.getByLabel(name, { exact: true });
const row = (page, number) =>
  button(page, new RegExp(`^Purchase of .* Item ${number},`));

async function addEntry(page, kind, amount) {
  await button(page, kind).click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type(amount);
  await button(page, 'Save').click();
}

async function openLongLedgerAt(page, number) {
  await page.goto('/');
  await page.evaluate(
    async values => {
      const { createBrowserStorage } =
        await import('/standIns/browserStorage.ts');
      await createBrowserStorage('dueleaf').setMany(values);
    },
    storedBook([{ entries: manyPurchases(5000) }]),
  );
  await page.reload();
  await button(page, 'Search entries').click();
  await page.getByRole('searchbox').fill(`Item ${number}`);
  await button(page, new RegExp(`Item ${number}$`)).click();
}

test('a new user gets from setup to a PDF, across a reload, with no console error', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );

  await page.goto('/');
  await field(page, 'Business name').fill('Sharma Traders');
  await button(page, 'Save').click();
  await button(page, 'Add vendor').click();
  await field(page, 'Name').fill('Metro Supplies');
  await field(page, 'Opening balance').fill('500');
  await button(page, 'Save').click();
  await button(page, /^Metro Supplies/).click();
  await addEntry(page, '+ Purchase', '1,200.50');
  await addEntry(page, '+ Payment', '2,000');
  await expect(field(page, /^Balance/)).toHaveText('Advance paid ₹299.50');

  await page.reload();
  await button(page, /^Metro Supplies, Advance paid ₹299.50/).click();
  await button(page, 'Statement').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share PDF').click(),
  ]);

  const [pdf] = await pdfPages(await readFile(await download.path()));
  expect(pdf).toContain(
    'Metro Supplies holds an advance of ₹299.50 from Sharma Traders',
  );
  expect(errors).toEqual([]);
});

test('the sample book has a store of its own', async ({ page }) => {
  await page.goto('/?sample');
  await expect(page.getByText('₹1,46,200.50')).toBeVisible();

  await page.goto('/');

  await expect(field(page, 'Business name')).toBeVisible();
});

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

test("the focused field and Save stay in view when a keyboard's height is taken away", async ({
  page,
}) => {
  await page.goto('/?sample');
  await button(page, /^Metro Supplies/).click();
  await button(page, '+ Purchase').click();
  await field(page, 'Reference number').focus();

  await page.setViewportSize({ width: 390, height: 340 });

  await expect(field(page, 'Reference number')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});
