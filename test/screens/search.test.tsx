import { screen } from '@testing-library/react-native';
import {
  aPurchase,
  aVendor,
  manyPurchases,
  springLedger,
} from '../support/builders';
import {
  control,
  entryRows,
  fill,
  launchWith,
  pickDay,
  tap,
  wait,
} from '../support/user';

const gupta = {
  vendor: aVendor({ id: 'gupta', name: 'Gupta Dairy' }),
  entries: [
    aPurchase(45_00, '2026-05-01', { vendorId: 'gupta', note: 'Rice pudding' }),
  ],
};

async function search(query, ledgers = [springLedger(), gupta]) {
  await launchWith(...ledgers);
  await tap('Search entries');
  await fill('Note, reference or amount', query);
}

test('results come from every vendor, newest first, each with its name', async () => {
  await search('rice');

  expect(entryRows()).toEqual([
    'Gupta Dairy, Purchase of ₹45.00 on 1 May 2026, Rice pudding',
    'Metro Supplies, Purchase of ₹1,000.00 on 28 Feb 2026, Rice · INV-104',
  ]);
});

test('results have no cap', async () => {
  await search('item', [{ entries: manyPurchases(6000) }]);

  await wait(250);

  expect(screen.getByText('6,000 entries')).toBeVisible();
});

test('a query that finds nothing says so', async () => {
  await search('zebra');

  expect(screen.getByText('Nothing matches')).toBeVisible();
});

test("a result opens its vendor's ledger with the entry marked", async () => {
  await search('inv-104');

  await tap(/^Metro Supplies, Purchase/);

  expect(control(/^Purchase of ₹1,000.00/)).toBeSelected();
});

test('Back returns to the results, with an edit already in them', async () => {
  await search('inv-104');
  await tap(/^Metro Supplies, Purchase/, /^Purchase of ₹1,000.00/);
  await fill('Amount', '900');

  await tap('Save', 'Back');

  expect(entryRows()).toEqual([
    'Metro Supplies, Purchase of ₹900.00 on 28 Feb 2026, Rice · INV-104',
  ]);
});

test('results stay newest first when an edit changes a date', async () => {
  await search('rice');
  await tap(/^Gupta Dairy, Purchase/, /^Purchase of ₹45.00/);
  await pickDay('Date', '2026-01-10');

  await tap('Save', 'Back');

  expect(entryRows()).toEqual([
    'Metro Supplies, Purchase of ₹1,000.00 on 28 Feb 2026, Rice · INV-104',
    'Gupta Dairy, Purchase of ₹45.00 on 10 Jan 2026, Rice pudding',
  ]);
});

test('a deleted entry leaves the results, and the others stay', async () => {
  await search('rice');

  await tap(
    /^Gupta Dairy, Purchase/,
    /^Purchase of ₹45.00/,
    'Delete',
    'Delete',
    'Back',
  );

  expect(entryRows()).toEqual([
    'Metro Supplies, Purchase of ₹1,000.00 on 28 Feb 2026, Rice · INV-104',
  ]);
});
