import { screen, within } from '@testing-library/react-native';
import { aPayment, aPurchase, aVendor } from './support/builders';
import { pageText } from './support/pageText';
import {
  addEntry,
  addVendor,
  balance,
  entryRows,
  fill,
  launch,
  launchWith,
  ledgerTotals,
  openLedger,
  pickChoice,
  restart,
  runningBalances,
  setUpBusiness,
  spoken,
  tap,
  vendorNames,
  vendorRows,
} from './support/user';

const vendor = aVendor({ openingBalanceMinor: 500_00 });

test('1. First run: setup leads to an empty vendor list', async () => {
  await launch();

  await pickChoice('Currency', 'INR');
  await setUpBusiness('Sharma Traders');

  expect(screen.getByText('No vendors yet')).toBeVisible();
  expect(spoken(/^Total payable/)).toEqual(['Total payable ₹0.00']);
});

test('2. Add vendor: the row shows the opening balance', async () => {
  await launchWith();

  await addVendor('Metro Supplies', '500');

  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹500.00, no entries yet',
  ]);
});

test('3. Purchase entry: the balance and the home total rise at once', async () => {
  await openLedger({ vendor });

  await addEntry('+ Purchase', '1,200.50');

  expect(balance()).toHaveTextContent('You owe ₹1,700.50');
  await tap('Back');
  expect(spoken(/^Total payable/)).toEqual(['Total payable ₹1,700.50']);
});

test('4. Payment entry: paying too much shows as an advance, in green', async () => {
  await openLedger({ vendor, entries: [aPurchase(1_200_50)] });

  await addEntry('+ Payment', '2,000');

  expect(balance()).toHaveTextContent('Advance paid ₹299.50');
  expect(within(balance()).getByText('₹299.50')).toHaveStyle({
    color: '#15803D',
  });
});

test('5. Edit entry: the balance and the running balances follow', async () => {
  await openLedger({
    vendor,
    entries: [aPurchase(1_200_50), aPayment(2_000_00)],
  });

  await tap(/^Payment of/);
  await fill('Amount', '1,700.50');
  await tap('Save');

  expect(balance()).toHaveTextContent('Settled');
  expect(runningBalances()).toEqual(['Settled', 'You owe ₹1,700.50']);
});

test('6. Delete entry: it leaves the list and the balance', async () => {
  await openLedger({
    vendor,
    entries: [aPurchase(1_200_50), aPayment(1_700_50)],
  });

  await tap(/^Purchase of/, 'Delete', 'Delete');

  expect(balance()).toHaveTextContent('Advance paid ₹1,200.50');
  expect(entryRows()).toEqual([
    'Payment of ₹1,700.50 on 5 Jan 2027, Advance paid ₹1,200.50',
  ]);
});

test("7. Filter: this month's payments change the rows and totals, not the balance", async () => {
  await openLedger({
    vendor,
    entries: [
      aPurchase(900_00, '2026-12-10'),
      aPayment(200_00, '2026-12-31'),
      aPayment(50_00, '2027-01-01'),
      aPurchase(70_00, '2027-01-02'),
    ],
  });

  await tap('Filter', 'Payment', 'This month', 'Apply');

  expect(entryRows()).toEqual([
    'Payment of ₹50.00 on 1 Jan 2027, You owe ₹1,150.00',
  ]);
  expect(ledgerTotals()).toEqual(['Purchases ₹0.00', 'Payments ₹50.00']);
  expect(balance()).toHaveTextContent('You owe ₹1,220.00');
});

test('8. Search: "metro" lists only Metro Supplies', async () => {
  await launchWith(
    { vendor },
    { vendor: aVendor({ id: 'gupta', name: 'Gupta Dairy' }) },
  );

  await fill('Search vendors', 'metro');

  expect(vendorNames()).toEqual(['Metro Supplies']);
});

test('9. Statement: the shared PDF has the business, its rows and the balance', async () => {
  const entries = [
    aPurchase(1_000_00, '2027-01-02'),
    aPayment(300_00, '2027-01-03'),
    aPurchase(50_25, '2027-01-04'),
  ];
  const { files, sharer } = await openLedger({ vendor, entries });
  expect(balance()).toHaveTextContent('You owe ₹1,250.25');

  await tap('More', 'Share statement', 'All', 'Share PDF');

  const pdf = pageText(files.get(sharer.sheets[0].path));
  expect(pdf).toContain(
    '2 Jan 2027 Purchase 1,000.00 1,500.00 3 Jan 2027 Payment 300.00 1,200.00 4 Jan 2027 Purchase 50.25 1,250.25',
  );
  expect(pdf).toContain('Sharma Traders owes Metro Supplies ₹1,250.25');
});

test('10. Offline: a vendor, an entry and a PDF need no network', async () => {
  const network = jest.fn(() => {
    throw new Error('Airplane mode');
  });
  Object.assign(global, {
    fetch: network,
    XMLHttpRequest: network,
    WebSocket: network,
  });
  const { sharer } = await launchWith();

  await addVendor('Metro Supplies');
  await tap(/^Metro Supplies,/);
  await addEntry('+ Purchase', '75');
  await tap('Statement', 'Share PDF');

  expect(sharer.sheets).toHaveLength(1);
  expect(network).not.toHaveBeenCalled();
});

test('11. Persistence: vendors and balances are the same after a restart', async () => {
  const phone = await launch();
  await setUpBusiness('Sharma Traders');
  await addVendor('Metro Supplies', '500');
  await tap(/^Metro Supplies,/);
  await addEntry('+ Purchase', '1,200.50');

  await restart(phone);

  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹1,700.50, last entry 7 Jan 2027',
  ]);
});

test('12. Wipe: DELETE leads to setup, and no vendor remains', async () => {
  const { storage } = await launchWith({ vendor, entries: [aPurchase(100)] });

  await tap('Settings', 'Delete all data');
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete all data');

  expect(storage.values.size).toBe(0);
  await setUpBusiness('New Owner');
  expect(screen.getByText('No vendors yet')).toBeVisible();
});
