// What a shop owner does in the browser preview.
import { expect, test as base } from '@playwright/test';
import { storedBook } from '../support/builders';

export { expect };

/** An uncaught error closes the app on a phone, so here it fails the test. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const uncaught = [];
    page.on('pageerror', error => uncaught.push(error.message));
    await runTest(page);
    expect(uncaught).toEqual([]);
  },
});

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();
export const choice = (page, name) =>
  page.getByRole('radio', { name, exact: true }).last();
export const field = (page, name) => page.getByLabel(name, { exact: true });

export async function launchWith(page, ...ledgers) {
  await page.goto('/');
  await page.evaluate(async values => {
    const { createBrowserStorage } =
      await import('/standIns/browserStorage.ts');
    await createBrowserStorage('dueleaf').setMany(values);
  }, storedBook(ledgers));
  await page.reload();
}

export async function openLedger(page, ledger) {
  await launchWith(page, ledger);
  await button(page, /^Metro Supplies,/).click();
}

export async function addEntry(page, kind, amount) {
  await button(page, kind).click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type(amount);
  await button(page, 'Save').click();
}

/** As slow as a cheap phone. */
export async function slowDown(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
}
