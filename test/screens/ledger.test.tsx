import { screen } from '@testing-library/react-native';
import { manyPurchases, springLedger } from '../support/builders';
import {
  addEntry,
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
  vendorRows,
  wait,
} from '../support/user';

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

  test('are totalled for each month', async () => {
    await openLedger(springLedger());

    expect(screen.getByText('Bought ₹200.00 · Paid ₹400.00')).toBeOnTheScreen();
    expect(screen.getByText('Bought ₹1,000.00 · Paid ₹0.00')).toBeOnTheScreen();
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
