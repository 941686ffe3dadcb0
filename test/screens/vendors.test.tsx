import { screen } from '@testing-library/react-native';
import {
  aPurchase,
  aVendor,
  manyPurchases,
  springLedger,
} from '../support/builders';
import {
  addEntry,
  addVendor,
  doubleTap,
  fill,
  launchWith,
  openLedger,
  restart,
  runningBalances,
  spoken,
  tap,
  vendorNames,
  vendorRows,
} from '../support/user';

function activeOn(name, day) {
  return {
    vendor: aVendor({ id: name, name, lastEntryAt: day }),
    entries: [aPurchase(100, day, { vendorId: name })],
  };
}

describe('the list', () => {
  test('keeps advances out of the total payable, on a line of their own', async () => {
    await launchWith(
      { vendor: aVendor({ openingBalanceMinor: 500_00 }) },
      { vendor: aVendor({ id: 'city', openingBalanceMinor: -200_00 }) },
    );

    expect(spoken(/^Total payable/)).toEqual(['Total payable ₹500.00']);
    expect(screen.getByText('Advances paid ₹200.00')).toBeVisible();
  });

  test('has no advances line without advances', async () => {
    await launchWith(springLedger());

    expect(screen.queryByText(/^Advances/)).toBeNull();
  });

  test('sorts by last entry, or by the day added', async () => {
    const added = {
      vendor: aVendor({ name: 'Added', createdAt: '2026-06-01T04:30:00.000Z' }),
    };

    await launchWith(
      activeOn('Old', '2026-02-01'),
      added,
      activeOn('Recent', '2027-01-02'),
    );

    expect(vendorNames()).toEqual(['Recent', 'Added', 'Old']);
  });

  test('puts the vendor touched last on top of its day', async () => {
    await launchWith(
      activeOn('First', '2027-01-07'),
      activeOn('Second', '2027-01-07'),
    );

    await tap(/^Second,/);
    await addEntry('+ Purchase', '1');
    await tap('Back');

    expect(vendorNames()).toEqual(['Second', 'First']);
  });

  test('sorts by name as people would', async () => {
    await launchWith(
      ...['Zed', 'shop 10', 'Shop 9', 'Émile'].map(name =>
        activeOn(name, '2027-01-01'),
      ),
    );

    await tap('Sorted by recent activity');

    expect(vendorNames()).toEqual(['Émile', 'Shop 9', 'shop 10', 'Zed']);
  });

  test('says when nothing matches, and can clear the search', async () => {
    await launchWith({});
    await fill('Search vendors', 'zebra');
    expect(screen.getByText('Nothing matches')).toBeVisible();

    await tap('Clear search');

    expect(vendorNames()).toEqual(['Metro Supplies']);
  });

  test('shows a new vendor though a search was left in the box', async () => {
    await launchWith({});
    await fill('Search vendors', 'guptha');

    await addVendor('Gupta Dairy');

    expect(vendorNames()).toEqual(['Gupta Dairy', 'Metro Supplies']);
  });
});

describe('the form', () => {
  test('takes "They owe me" as an advance', async () => {
    await launchWith();
    await tap('Add vendor', 'They owe me');
    await fill('Name', 'City');
    await fill('Opening balance', '₹2,000');

    await tap('Save');

    expect(vendorRows()).toEqual([
      'City, Advance paid ₹2,000.00, no entries yet',
    ]);
  });

  test('keeps an advance that is saved untouched', async () => {
    await openLedger({ vendor: aVendor({ openingBalanceMinor: -200_50 }) });

    await tap('More', 'Edit vendor', 'Save', 'Back');

    expect(vendorRows()).toEqual([
      'Metro Supplies, Advance paid ₹200.50, no entries yet',
    ]);
  });

  test('adds one vendor on two taps', async () => {
    await launchWith();
    await tap('Add vendor');
    await fill('Name', 'City');

    await doubleTap('Save');

    expect(vendorNames()).toEqual(['City']);
  });

  test('moves every running balance with the opening balance', async () => {
    await openLedger(springLedger());
    await tap('More', 'Edit vendor');

    await fill('Opening balance', '');
    await tap('Save');

    expect(runningBalances()).toEqual([
      'You owe ₹800.00',
      'You owe ₹900.00',
      'You owe ₹700.00',
      'You owe ₹1,000.00',
    ]);
  });
});

test("the ledger's menu shows the vendor's note", async () => {
  await openLedger({ vendor: aVendor({ note: 'Delivers on Mondays' }) });

  await tap('More');

  expect(screen.getByText('Delivers on Mondays')).toBeVisible();
});

describe('deleting a vendor', () => {
  test.each([
    [0, 'Delete Metro Supplies?'],
    [1, 'Delete Metro Supplies and its 1 entry?'],
    [14, 'Delete Metro Supplies and its 14 entries?'],
  ])('with %i asks "%s"', async (count, question) => {
    await openLedger({ entries: manyPurchases(count) });

    await tap('More', 'Delete vendor');

    expect(screen.getByText(question)).toBeVisible();
  });

  test('names its balance', async () => {
    await openLedger({ vendor: aVendor({ openingBalanceMinor: 25_000_00 }) });

    await tap('More', 'Delete vendor');

    expect(
      screen.getByText('Its balance goes too: You owe ₹25,000.00.'),
    ).toBeVisible();
  });

  test('returns to the list without it', async () => {
    await launchWith(springLedger(), activeOn('Gupta', '2027-01-01'));

    await tap(/^Metro Supplies,/, 'More', 'Delete vendor', 'Delete');

    expect(vendorNames()).toEqual(['Gupta']);
    expect(spoken(/^Total payable/)).toEqual(['Total payable ₹1.00']);
  });

  test('takes its entries for good', async () => {
    const phone = await openLedger(springLedger());
    await tap('More', 'Delete vendor', 'Delete');

    await restart(phone);
    await tap('Search entries');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

test.each(['2027-01-06', '2020-01-01', 'garbled', null])(
  'a stored lastEntryAt of %j gives way to the date of the last entry',
  async lastEntryAt => {
    await launchWith({
      vendor: aVendor({ lastEntryAt }),
      entries: [aPurchase(100, '2027-01-05')],
    });

    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹1.00, last entry 5 Jan 2027',
    ]);
  },
);
