import { within } from '@testing-library/react-native';
import { aPayment, aPurchase, aVendor } from '../support/builders';
import { setColorScheme } from '../support/phoneSettings';
import {
  addEntry,
  balance,
  control,
  launchWith,
  openLedger,
} from '../support/user';

describe.each([
  ['light', '#B91C1C', '#15803D'],
  ['dark', '#F87171', '#4ADE80'],
])('in %s mode,', (scheme, red, green) => {
  beforeEach(() => setColorScheme(scheme));

  describe.each([
    ['money owed is red', 500_00, red],
    ['an advance is green', -500_00, green],
  ])('%s', (_rule, openingBalanceMinor, color) => {
    const ledger = { vendor: aVendor({ openingBalanceMinor }) };

    test('in the vendor list', async () => {
      await launchWith(ledger);

      expect(
        within(control(/^Metro Supplies,/)).getByText('₹500.00'),
      ).toHaveStyle({ color });
    });

    test('in the ledger', async () => {
      await openLedger(ledger);

      expect(within(balance()).getByText('₹500.00')).toHaveStyle({ color });
    });
  });

  test.each([
    ['a purchase is red', aPurchase, red],
    ['a payment is green', aPayment, green],
  ])('%s', async (_rule, anEntry, color) => {
    await openLedger({ entries: [anEntry(7_00)] });

    expect(within(control(/ of ₹7.00/)).getByText('₹7.00')).toHaveStyle({
      color,
    });
  });
});

test.each([
  ['light', '#F3F4F6'],
  ['dark', '#2D2D30'],
])(
  'in %s mode, a saved purchase is marked in grey',
  async (scheme, backgroundColor) => {
    setColorScheme(scheme);
    await openLedger();

    await addEntry('+ Purchase', '7');

    expect(control(/^Purchase of/)).toHaveStyle({ backgroundColor });
  },
);
