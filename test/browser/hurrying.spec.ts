// Lists whose rows change faster than a slow phone can draw them.
import { aPayment, aPurchase, aVendor } from '../support/builders';
import {
  button,
  choice,
  expect,
  field,
  launchWith,
  openLedger,
  slowDown,
  test,
} from './user';

const bills = Array.from({ length: 20 }, (_, index) =>
  aPurchase(100_00, `2026-06-${10 + index}`, {
    reference: `INV-${110 + index}`,
  }),
);
const ledger = { entries: [...bills, aPayment(50_00, '2026-06-30')] };

async function erase(page, text, delay) {
  for (let left = text.length; left > 0; left--) {
    await page.keyboard.press('Backspace', { delay });
  }
}

for (const delay of [0, 60, 200]) {
  test.describe(`typed and erased at ${delay} ms a key,`, () => {
    test("a ledger's search gives every row back", async ({ page }) => {
      await openLedger(page, ledger);
      await slowDown(page);

      await field(page, 'Search this ledger').pressSequentially('INV-118', {
        delay,
      });
      await field(page, 'Purchases ₹100.00').waitFor();
      await erase(page, 'INV-118', delay);

      await expect(field(page, 'Purchases ₹2,000.00')).toBeVisible();
      await expect(button(page, /^Payment of ₹50.00/)).toBeInViewport();
    });

    test('the search of all entries gives every row back', async ({ page }) => {
      await launchWith(page, ledger);
      await button(page, 'Search entries').click();
      await slowDown(page);

      await page.getByRole('searchbox').pressSequentially('INV-118', { delay });
      await page.getByText('1 entry').waitFor();
      await erase(page, 'INV-118', delay);

      await expect(page.getByText('21 entries')).toBeInViewport();
    });

    test('the vendor search gives every vendor back', async ({ page }) => {
      const shops = Array.from({ length: 20 }, (_, index) => ({
        vendor: aVendor({ id: `v${index}`, name: `Shop ${110 + index}` }),
      }));
      await launchWith(page, ...shops);
      await field(page, 'Search vendors').waitFor();
      await slowDown(page);

      await field(page, 'Search vendors').pressSequentially('Shop 118', {
        delay,
      });
      await button(page, /^Shop 110,/).waitFor({ state: 'hidden' });
      await erase(page, 'Shop 118', delay);

      await expect(button(page, /^Shop 110,/)).toBeInViewport();
    });
  });
}

test('a filter set and removed quickly gives every row back', async ({
  page,
}) => {
  await openLedger(page, ledger);
  await slowDown(page);

  for (const name of ['Payment', 'This month', 'Payment', 'Purchase']) {
    await button(page, 'Filter').click();
    await choice(page, name).click();
    await button(page, 'Apply').click();
    await button(page, `Remove filter: ${name}`).click({ force: true });
  }

  await expect(field(page, 'Purchases ₹2,000.00')).toBeVisible();
  await expect(button(page, /^Payment of ₹50.00/)).toBeInViewport();
});

test("a statement's period changed quickly ends on the last one chosen", async ({
  page,
}) => {
  await openLedger(page, ledger);
  await button(page, 'Statement').click();
  await slowDown(page);

  for (const name of [
    'This month',
    'All',
    'Custom',
    'All',
    'Last month',
    'All',
  ]) {
    await choice(page, name).check({ force: true });
  }

  await expect(page.getByText('INV-110').last()).toBeInViewport();
});

test('a stack of bills typed without a pause loses no digit', async ({
  page,
}) => {
  await openLedger(page, {});
  await button(page, '+ Purchase').click();
  await field(page, 'Amount').focus();
  await slowDown(page);

  for (const amount of ['1234', '2345', '3456']) {
    await page.keyboard.type(amount, { delay: 70 });
    await button(page, 'Save and add another').click();
  }
  await button(page, 'Save').click();

  await expect(field(page, 'Purchases ₹7,035.00')).toBeVisible();
});
