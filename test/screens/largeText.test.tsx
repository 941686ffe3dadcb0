import { screen, within } from '@testing-library/react-native';
import { aPurchase, aVendor } from '../support/builders';
import { setScreen } from '../support/phoneSettings';
import {
  addEntry,
  balance,
  control,
  fill,
  launchWith,
  ledgerTotals,
  openLedger,
  tap,
} from '../support/user';

beforeEach(() => setScreen({ width: 320, height: 568, fontScale: 2 }));

test.each([
  [1_25_000_00, '₹1,25,000.00', false],
  [99_999_999_999, '₹99,99,99,999.99', true],
])(
  '%i shows as %s, and may shrink: %s',
  async (openingBalanceMinor, text, mayShrink) => {
    await launchWith({ vendor: aVendor({ openingBalanceMinor }) });

    expect(within(control(/^Metro Supplies,/)).getByText(text)).toHaveProp(
      'adjustsFontSizeToFit',
      mayShrink,
    );
  },
);

test('an entry can still be deleted', async () => {
  await openLedger({ entries: [aPurchase(5_00)] });

  await tap(/^Purchase of/, 'Delete', 'Delete');

  expect(balance()).toHaveTextContent('Settled');
});

test('"Save and add another" still saves', async () => {
  await openLedger();

  await addEntry('+ Purchase', '5', 'Save and add another');
  await tap('Back');

  expect(balance()).toHaveTextContent('You owe ₹5.00');
});

test("a search box's placeholder is one word, so that it fits", async () => {
  await launchWith();

  expect(screen.getByLabelText('Search vendors')).toHaveProp(
    'placeholder',
    'Search',
  );
});

test("the ledger's totals still show", async () => {
  await openLedger({ entries: [aPurchase(5_00)] });

  expect(ledgerTotals()).toEqual(['Purchases ₹5.00', 'Payments ₹0.00']);
});

test("the ledger's balance may shrink beside its shortcut", async () => {
  setScreen({ fontScale: 1.3 });

  await openLedger({ vendor: aVendor({ openingBalanceMinor: 12_50_000_00 }) });

  expect(within(balance()).getByText('₹12,50,000.00')).toHaveProp(
    'adjustsFontSizeToFit',
    true,
  );
});

test('a repeated entry is still pointed out', async () => {
  await openLedger({ entries: [aPurchase(5_00, '2027-01-07')] });
  await tap('+ Purchase');

  await fill('Amount', '5');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^There is already a ₹5.00 purchase/,
  );
});
