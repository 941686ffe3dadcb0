import { screen } from '@testing-library/react-native';
import { aVendor, manyPurchases, springLedger } from '../support/builders';
import {
  control,
  fill,
  launchWith,
  openLedger,
  openStatement,
  pickDay,
  spoken,
  tap,
} from '../support/user';

const totals = () => spoken(/^(Total p|Closing)/);

describe('the preview', () => {
  test('shows both names, the period and who owes whom', async () => {
    await openStatement();

    expect(screen.getByText('Account with Metro Supplies')).toBeVisible();
    expect(screen.getByText('All entries to 7 Jan 2027')).toBeVisible();
    expect(
      screen.getByText(
        'As of 7 Jan 2027, Sharma Traders owes Metro Supplies ₹1,300.00',
      ),
    ).toBeVisible();
  });

  test('lists each amount with its running balance, oldest first', async () => {
    await openStatement();

    expect(
      screen
        .getAllByText(/^[\d,]+\.00$/)
        .map(figure => figure.props.children)
        .join(' '),
    ).toBe(
      '500.00 1,000.00 1,500.00 300.00 1,200.00 200.00 1,400.00 100.00 1,300.00',
    );
  });

  test("takes the ledger's dates, and neither its type nor its search", async () => {
    jest.setSystemTime(new Date('2026-04-10T10:00'));
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'Last month', 'Apply');
    await fill('Search this ledger', 'cash');

    await tap('Statement');

    expect(control('Last month')).toBeChecked();
    expect(totals()).toEqual([
      'Total purchases ₹200.00',
      'Total payments ₹400.00',
      'Closing balance ₹1,300.00',
    ]);
  });

  test('says when a period has no entries', async () => {
    await openStatement();

    await tap('This month');

    expect(screen.getByText('No transactions in this period')).toBeVisible();
  });

  test('offers no PDF while From is after To', async () => {
    await openStatement();
    await tap('Custom');

    await pickDay('To', '2026-03-01');

    expect(screen.queryByText('Share PDF')).toBeNull();
  });

  test('shares 5,000 rows', async () => {
    const { sharer } = await openStatement({ entries: manyPurchases(5000) });

    await tap('Share PDF');

    expect(sharer.sheets).toHaveLength(1);
  });

  test('refuses 5,001 rows, and says how many there are', async () => {
    await openStatement({ entries: manyPurchases(5001) });

    expect(screen.getByText('This period has 5,001 entries')).toBeVisible();
    expect(screen.queryByText(/PDF/)).toBeNull();
  });
});

test('an entry edited from its row shows in the same period on return', async () => {
  jest.setSystemTime(new Date('2026-04-10T10:00'));
  await openStatement();
  await tap('Last month', /^Payment of ₹300.00/);

  await fill('Amount', '350');
  await tap('Save');

  expect(totals()).toEqual([
    'Total purchases ₹200.00',
    'Total payments ₹450.00',
    'Closing balance ₹1,250.00',
  ]);
});

test('"Custom" starts from the range last used for another vendor', async () => {
  await launchWith(springLedger(), {
    vendor: aVendor({ id: 'gupta', name: 'Gupta Dairy' }),
  });
  await tap(/^Metro Supplies,/, 'Statement', 'Custom');
  await pickDay('From', '2025-04-01');
  await pickDay('To', '2026-03-31');

  await tap('Back', 'Back', /^Gupta Dairy,/, 'Statement', 'Custom');

  expect(screen.getByText('1 Apr 2025 to 31 Mar 2026')).toBeVisible();
});

test('"Custom" does not start from a range that ran backwards', async () => {
  await openStatement();
  await tap('Custom');
  await pickDay('To', '2026-03-31');

  await tap('All', 'Custom');

  expect(screen.getByText('1 Jan 2027 to 7 Jan 2027')).toBeVisible();
});
