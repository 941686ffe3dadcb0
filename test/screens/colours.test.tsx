import { within } from '@testing-library/react-native';
import { aPayment, aPurchase, aVendor } from '../support/builders';
import { setColorScheme } from '../support/phoneSettings';
import { balance, control, launchWith, openLedger } from '../support/user';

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
