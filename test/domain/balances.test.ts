import { applyChange } from '../../src/domain/applyChange';
import { balanceOf, rowsOf } from '../../src/domain/balances';
import { addingEntries, editingEntry } from '../../src/domain/changes';
import { describeBalance } from '../../src/domain/wording';
import { aPayment, aPurchase, aVendor, rupees } from '../support/builders';

const EMPTY_BOOK = { ledgers: { metro: { vendor: aVendor(), entries: [] } } };

const withAdded = (book, draft) =>
  applyChange(book, addingEntries(book, [draft], new Date()));
const runningBalancesOf = book =>
  rowsOf(book.ledgers.metro).map(row => row.runningBalanceMinor / 100);

test('0.30 less 0.10 and 0.20 is settled', () => {
  const ledger = {
    vendor: aVendor(),
    entries: [aPurchase(30), aPayment(10), aPayment(20)],
  };

  expect(describeBalance(balanceOf(ledger), rupees)).toBe('Settled');
});

// The amounts and dates are those of GnuCash's owner report test.
test('entries made out of order run by their dates', () => {
  const drafts = [
    aPurchase(6_75, '1980-05-13'),
    aPurchase(4_00, '1980-04-13'),
    aPurchase(8_50, '1980-03-13'),
    aPurchase(7_50, '1980-02-13'),
    aPurchase(11_50, '1980-01-13'),
    aPayment(1_50, '1980-03-18'),
    aPayment(2_00, '1980-03-20'),
    aPurchase(200_00, '1980-04-18'),
    aPayment(200_00, '1980-04-19'),
    aPayment(3_00, '1980-06-22'),
  ];

  expect(runningBalancesOf(drafts.reduce(withAdded, EMPTY_BOOK))).toEqual([
    11.5, 19, 27.5, 26, 24, 28, 228, 28, 34.75, 31.75,
  ]);
});

// The amounts are those of ERPNext's customer ledger summary tests.
test('entries made in one instant keep their order, even after an edit', () => {
  const first = aPurchase(1_000_00);
  const drafts = [
    first,
    aPayment(1_000_00),
    aPayment(1_000_00),
    aPurchase(1_000_00),
  ];
  const book = drafts.reduce(withAdded, EMPTY_BOOK);

  const edit = editingEntry(book, { ...first, note: 'Edited' }, new Date());

  expect(runningBalancesOf(applyChange(book, edit))).toEqual([
    1000, 0, -1000, 0,
  ]);
});

test("a day's entries keep their order when the clock is set back", () => {
  const book = withAdded(EMPTY_BOOK, aPurchase(10_00));

  jest.setSystemTime(new Date('2020-01-01T10:00'));

  expect(runningBalancesOf(withAdded(book, aPayment(4_00)))).toEqual([10, 6]);
});
