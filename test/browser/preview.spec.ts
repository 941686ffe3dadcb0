import { readFile } from 'node:fs/promises';
import { pdfPages } from './pdfPages';
import {
  addEntry,
  button,
  expect,
  field,
  openLedger,
  slowDown,
  test,
} from './user';

test('a quick typist on a slow phone gets from setup to a PDF', async ({
  page,
}) => {
  await page.goto('/');
  await field(page, 'Business name').waitFor();
  await slowDown(page);

  await field(page, 'Business name').pressSequentially('Sharma Traders');
  await button(page, 'Save').click();
  await button(page, 'Add vendor').click();
  await field(page, 'Name').pressSequentially('Metro Supplies');
  await field(page, 'Opening balance').pressSequentially('500');
  await button(page, 'Save').click();
  await button(page, /^Metro Supplies/).click();
  await addEntry(page, '+ Purchase', '1,200.50');
  await addEntry(page, '+ Payment', '2,000');
  await button(page, 'Statement').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share PDF').click(),
  ]);

  const [pdf] = await pdfPages(await readFile(await download.path()));
  expect(pdf).toContain(
    'Metro Supplies holds an advance of ₹299.50 from Sharma Traders',
  );
});

test('an entry is still there after a reload', async ({ page }) => {
  await openLedger(page, {});
  await addEntry(page, '+ Purchase', '1,200.50');
  await button(page, /^Purchase of/).waitFor();

  await page.reload();

  await expect(
    button(page, /^Metro Supplies, You owe ₹1,200.50/),
  ).toBeVisible();
});

test('recording an entry prints no error to the console', async ({ page }) => {
  const errors = [];
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );

  await openLedger(page, {});
  await addEntry(page, '+ Purchase', '5');
  await button(page, /^Purchase of/).waitFor();

  expect(errors).toEqual([]);
});

test('the sample book has a store of its own', async ({ page }) => {
  await page.goto('/?sample');
  await expect(page.getByText('₹1,46,200.50')).toBeVisible();

  await page.goto('/');

  await expect(field(page, 'Business name')).toBeVisible();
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

test('a downloaded backup is restored after all data is deleted', async ({
  page,
}) => {
  await page.goto('/?sample');
  await button(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Send a backup first').click(),
  ]);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete all data').click();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore a backup').click(),
  ]);
  await chooser.setFiles(await download.path());
  await button(page, 'Restore').click();

  await expect(
    button(page, /^Metro Supplies, You owe ₹18,450.50/),
  ).toBeVisible();
});
