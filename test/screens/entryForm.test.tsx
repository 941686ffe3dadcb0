import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  aPayment,
  aPurchase,
  aVendor,
  springLedger,
} from '../support/builders';
import {
  addEntry,
  balance,
  fill,
  openLedger,
  pickDay,
  tap,
} from '../support/user';

describe('the amount', () => {
  test('has the focus, with the number pad', async () => {
    await openLedger();

    await tap('+ Purchase');

    expect(screen.getByLabelText('Amount').props).toMatchObject({
      autoFocus: true,
      keyboardType: 'decimal-pad',
    });
  });

  test('shows the present balance while it is empty', async () => {
    await openLedger({ entries: [aPurchase(2_750_00)] });

    await tap('+ Purchase');

    expect(screen.getByText('Now: You owe ₹2,750.00')).toBeVisible();
  });

  test('shows how it was understood, and the balance that saving would give', async () => {
    await openLedger(springLedger());
    await tap('+ Payment');

    await fill('Amount', 'Rs. 1,500/-');

    expect(
      screen.getByText('After this ₹1,500.00 payment: Advance paid ₹200.00'),
    ).toBeVisible();
  });

  test('replaces the old amount in that balance while editing', async () => {
    await openLedger(springLedger());
    await tap(/^Payment of ₹100.00/);

    await fill('Amount', '150');

    expect(
      screen.getByText('After this ₹150.00 payment: You owe ₹1,250.00'),
    ).toBeVisible();
  });

  test('stays as typed when it is refused', async () => {
    await openLedger();

    await addEntry('+ Purchase', '12k');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That is not an amount. Type it like 1200.50',
    );
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12k');
  });

  test('of a purchase with a minus tells how to record returned goods', async () => {
    await openLedger();

    await addEntry('+ Purchase', '-200');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'For returned goods, record a payment with a note',
    );
  });

  test('has its error announced', async () => {
    await openLedger();

    await addEntry('+ Purchase', '1.234');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use at most 2 decimals',
    );
  });

  test('is unchanged by an edit that leaves it alone, on a German phone', async () => {
    await openLedger({ entries: [aPurchase(1_234_50)] }, 'de-DE');

    await tap(/^Purchase of/, 'Save');

    expect(balance()).toHaveTextContent('You owe 1.234,50 ₹');
  });
});

describe('"Pay in full"', () => {
  test('settles the account', async () => {
    await openLedger(springLedger());

    await tap('+ Payment', 'Pay in full', 'Save');

    expect(balance()).toHaveTextContent('Settled');
  });

  test('leaves out the payment being edited', async () => {
    await openLedger(springLedger());

    await tap(/^Payment of ₹100.00/, 'Pay in full');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1400');
  });

  describe('with later entries', () => {
    const entries = [
      aPurchase(1_000_00, '2026-12-01'),
      aPayment(400_00, '2026-12-10'),
      aPurchase(70_00, '2026-12-10'),
      aPurchase(5_000_00, '2027-01-05'),
    ];

    test("fills in what was owed at an edited payment's place", async () => {
      await openLedger({ entries });

      await tap(/^Payment of/, 'Pay in full');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
    });

    test("fills in what was owed at the end of a new payment's day", async () => {
      await openLedger({ entries });
      await tap('+ Payment');
      await pickDay('Date', '2026-12-10');

      await tap('Pay in full');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('670');
    });

    test("says that the balance under it is today's", async () => {
      await openLedger({ entries });

      await tap(/^Payment of/, 'Pay in full');

      expect(
        screen.getByText(
          'Today, after this ₹1,000.00 payment: You owe ₹5,070.00',
        ),
      ).toBeVisible();
    });
  });

  test.each([
    ['+ Payment', 0],
    ['+ Payment', -500],
    ['+ Purchase', 500],
  ])(
    'is not offered by %s at a balance of %i',
    async (button, openingBalanceMinor) => {
      await openLedger({ vendor: aVendor({ openingBalanceMinor }) });

      await tap(button);

      expect(screen.queryByText('Pay in full')).toBeNull();
    },
  );
});
