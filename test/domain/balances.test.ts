import { balanceOf, rowsOf } from '../../src/domain/balances';
import { entryFromDraft, withEntry } from '../../src/domain/changes';
import { describeBalance } from '../../src/domain/wording';
import { aPayment, aPurchase, aVendor, rupees } from '../support/builders';

function runningBalancesAfter(drafts, clock = () => new Date()) {
  let ledger = { vendor: aVendor(), entries: [] };
  for (const draft of drafts) {
    const now = clock();
    ledger = withEntry(ledger, entryFromDraft(draft, ledger, now), now);
  }
  return rowsOf(ledger).map(row => row.runningBalanceMinor / 100);
}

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

  expect(runningBalancesAfter(drafts)).toEqual([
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
    { ...first, note: 'Edited' },
  ];

  expect(runningBalancesAfter(drafts)).toEqual([1000, 0, -1000, 0]);
});

test("a day's entries keep their order when the clock is set back", () => {
  const times = [new Date('2027-01-07T10:00'), new Date('2020-01-01T10:00')];

  expect(
    runningBalancesAfter([aPurchase(10_00), aPayment(4_00)], () =>
      times.shift(),
    ),
  ).toEqual([10, 6]);
});
