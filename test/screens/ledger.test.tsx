import { screen, within } from '@testing-library/react-native';
import { manyPurchases, springLedger } from '../support/builders';
import {
  addEntry,
  control,
  entryRows,
  fill,
  ledgerTotals,
  openLedger,
  pickDay,
  runningBalances,
  spoken,
  tap,
  vendorRows,
  wait,
} from '../support/user';

const owing = (...amounts) => amounts.map(amount => `You owe ₹${amount}.00`);

async function moveLastPaymentToFebruary() {
  await openLedger(springLedger());
  await tap(/^Payment of ₹100.00/);
  await pickDay('Date', '2026-02-01');
  await tap('Save');
}

describe('the rows', () => {
  test('stand newest first, each with its running balance', async () => {
    await openLedger(springLedger());

    expect(entryRows()).toEqual([
      'Payment of ₹100.00 on 31 Mar 2026, You owe ₹1,300.00',
      'Purchase of ₹200.00 on 15 Mar 2026, Oil (5 tins), You owe ₹1,400.00',
      'Payment of ₹300.00 on 1 Mar 2026, Cash, You owe ₹1,200.00',
      'Purchase of ₹1,000.00 on 28 Feb 2026, Rice · INV-104, You owe ₹1,500.00',
    ]);
  });

  test('are totalled by type', async () => {
    await openLedger(springLedger());

    expect(ledgerTotals()).toEqual(['Purchases ₹1,200.00', 'Payments ₹400.00']);
  });

  test('fall under one heading a month', async () => {
    await openLedger(springLedger());

    expect(
      screen.getAllByText(/^\w+ 2026$/).map(heading => heading.props.children),
    ).toEqual(['March 2026', 'February 2026']);
  });

  test('end in the opening balance', async () => {
    await openLedger(springLedger());

    expect(spoken(/^Opening balance/)).toEqual([
      'Opening balance, You owe ₹500.00',
    ]);
  });

  test('give way to an invitation when there are none', async () => {
    await openLedger();

    expect(
      screen.getByText('No entries. Add a purchase or payment.'),
    ).toBeVisible();
  });

  test('are mounted only near the screen', async () => {
    await openLedger({ entries: manyPurchases(5000) });

    expect(entryRows()[0]).toContain('Item 5000');
    expect(entryRows().length).toBeLessThan(30);
  });

  test('run anew when an entry is backdated', async () => {
    await moveLastPaymentToFebruary();

    expect(runningBalances()).toEqual(owing('1,300', '1,100', '1,400', '400'));
  });
});

describe('a saved entry', () => {
  test("moves the vendor's last entry date", async () => {
    await moveLastPaymentToFebruary();

    await tap('Back');

    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹1,300.00, last entry 15 Mar 2026',
    ]);
  });

  test('is marked for a moment', async () => {
    await openLedger(springLedger());

    await addEntry('+ Purchase', '7');
    expect(control(/^Purchase of ₹7.00/)).toBeSelected();

    await wait(3000);
    expect(control(/^Purchase of ₹7.00/)).not.toBeSelected();
  });

  test('is named when the filter hides it, though a later one was discarded', async () => {
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'Apply');
    await addEntry('+ Purchase', '7', 'Save and add another');

    await fill('Amount', '9');
    await tap('Back', 'Discard');

    expect(
      screen.getByText(
        'Saved the ₹7.00 purchase of 7 Jan 2027. Your filter or search hides it',
      ),
    ).toBeOnTheScreen();
  });
});

describe('a filter', () => {
  test('hides rows and leaves their running balances', async () => {
    await openLedger(springLedger());

    await tap('Filter', 'Payment', 'Apply');

    expect(runningBalances()).toEqual(owing('1,300', '1,200'));
    expect(ledgerTotals()).toEqual(['Purchases ₹0.00', 'Payments ₹400.00']);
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
