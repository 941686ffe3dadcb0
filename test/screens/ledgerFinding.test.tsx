import { screen, within } from '@testing-library/react-native';
import { springLedger } from '../support/builders';
import {
  control,
  entryRows,
  fill,
  ledgerTotals,
  openLedger,
  owing,
  pickDay,
  runningBalances,
  spoken,
  tap,
} from '../support/user';

describe('a filter', () => {
  test('hides rows and leaves their running balances', async () => {
    await openLedger(springLedger());

    await tap('Filter', 'Payment', 'Apply');

    expect(runningBalances()).toEqual(owing('1,300', '1,200'));
    expect(ledgerTotals()).toEqual(['Purchases ₹0.00', 'Payments ₹400.00']);
  });

  test("leaves hidden rows out of a month's totals", async () => {
    await openLedger(springLedger());

    await tap('Filter', 'Payment', 'Apply');

    expect(screen.getByText('Bought ₹0.00 · Paid ₹400.00')).toBeOnTheScreen();
  });

  test('hides the opening balance', async () => {
    await openLedger(springLedger());

    await tap('Filter', 'Payment', 'Apply');

    expect(spoken(/^Opening balance/)).toEqual([]);
  });

  test.each([
    ['2026-04-30', owing('1,300', '1,400', '1,200')],
    ['2026-03-31', owing('1,500')],
  ])(
    'for last month, on %s, lists the whole of that month',
    async (today, balances) => {
      jest.setSystemTime(new Date(`${today}T10:00`));
      await openLedger(springLedger());

      await tap('Filter', 'Last month', 'Apply');

      expect(runningBalances()).toEqual(balances);
    },
  );

  test('with custom dates includes both days', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Custom');

    await pickDay('From', '2026-03-01');
    await pickDay('To', '2026-03-15');
    await tap('Apply');

    expect(runningBalances()).toEqual(owing('1,400', '1,200'));
  });

  test('with From after To cannot be applied, and says why', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Custom');

    await pickDay('To', '2026-03-01');

    expect(control('Apply')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'From must be on or before To',
    );
  });

  test('is counted on its button', async () => {
    await openLedger(springLedger());

    await tap('Filter', 'Payment', 'This month', 'Apply');

    expect(within(control('Filter')).getByText('2')).toBeVisible();
  });

  test('loses the part whose chip is tapped', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'This month', 'Apply');

    await tap('Remove filter: This month');

    expect(runningBalances()).toEqual(owing('1,300', '1,200'));
  });

  test('is cleared by Reset', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'Apply');

    await tap('Filter', 'Reset');

    expect(entryRows()).toHaveLength(4);
  });
});

describe('a search', () => {
  test.each(['rice', 'inv-104', '1,000'])(
    'for %s finds the note, reference or amount',
    async query => {
      await openLedger(springLedger());

      await fill('Search this ledger', query);

      expect(runningBalances()).toEqual(owing('1,500'));
    },
  );

  test('and a filter together decide the totals', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'Apply');

    await fill('Search this ledger', '100');

    expect(ledgerTotals()).toEqual(['Purchases ₹0.00', 'Payments ₹100.00']);
  });

  test('that finds nothing says so, and can be cleared', async () => {
    await openLedger(springLedger());
    await fill('Search this ledger', 'zebra');
    expect(screen.getByText('Nothing matches')).toBeVisible();

    await tap('Clear search and filter');

    expect(entryRows()).toHaveLength(4);
  });
});

describe('the header', () => {
  test.each([
    ['a filter', () => tap('Filter', 'Payment', 'Apply'), '2 entries'],
    ['a search', () => fill('Search this ledger', 'rice'), '1 entry'],
  ])('says when its totals cover only %s', async (_what, narrow, count) => {
    await openLedger(springLedger());

    await narrow();

    expect(screen.getByText(`Totals of the ${count} shown`)).toBeVisible();
  });

  test('says no such thing of the whole ledger', async () => {
    await openLedger(springLedger());

    expect(screen.queryByText(/^Totals of/)).toBeNull();
  });
});
