import fc from 'fast-check';
import { dayAfter } from '../../src/domain/days';
import { closingSentence, describeCoverage } from '../../src/domain/statement';
import {
  aPayment,
  aPurchase,
  aStatement,
  aVendor,
  rupees,
  springLedger,
} from '../support/builders';

const sentenceOf = statement =>
  Object.values(closingSentence(statement, rupees)).join('');

test.each([
  [
    'March',
    '2026-03-01',
    '2026-03-31',
    {
      openingMinor: 1_500_00,
      totals: { purchase: 200_00, payment: 400_00 },
      closingMinor: 1_300_00,
    },
  ],
  [
    '15 March alone',
    '2026-03-15',
    '2026-03-15',
    { openingMinor: 1_200_00, rows: [{}], closingMinor: 1_400_00 },
  ],
  [
    'an empty April',
    '2026-04-01',
    '2026-04-30',
    { openingMinor: 1_300_00, rows: [], closingMinor: 1_300_00 },
  ],
])('the statement for %s adds up', (_name, from, to, figures) => {
  expect(aStatement(springLedger(), { period: { from, to } })).toMatchObject(
    figures,
  );
});

test('a past period closes as of its own last day', () => {
  const february = aStatement(springLedger(), {
    period: { from: '2026-02-01', to: '2026-02-28' },
  });

  expect(sentenceOf(february)).toBe(
    'As of 28 Feb 2026, Sharma Traders owes Metro Supplies ₹1,500.00',
  );
});

test('a period that is not over closes as of today', () => {
  const january = aStatement(
    {},
    { period: { from: '2027-01-01', to: '2027-01-31' } },
  );

  expect(sentenceOf(january)).toBe('As of 7 Jan 2027, the account is settled');
});

test('a period that has not begun closes as of its first day', () => {
  const march = aStatement(
    {},
    { period: { from: '2027-03-01', to: '2027-03-31' } },
  );

  expect(sentenceOf(march)).toBe('As of 1 Mar 2027, the account is settled');
});

test('an advance is told from both sides', () => {
  expect(sentenceOf(aStatement({ entries: [aPayment(299_50)] }))).toBe(
    'As of 7 Jan 2027, Metro Supplies holds an advance of ₹299.50 from Sharma Traders',
  );
});

test('"All" reaches an entry dated tomorrow', () => {
  expect(
    describeCoverage(aStatement({ entries: [aPurchase(100, '2027-01-08')] })),
  ).toBe('All entries to 8 Jan 2027');
});

test("for any split date, one period's closing balance opens the next", () => {
  const anyDay = fc
    .integer({ min: 10, max: 28 })
    .map(date => `2026-02-${date}`);
  const anyEntry = fc
    .tuple(
      fc.constantFrom(aPurchase, aPayment),
      fc.integer({ min: 1, max: 99_999_999_999 }),
      anyDay,
    )
    .map(([build, minor, day]) => build(minor, day));

  fc.assert(
    fc.property(
      fc.array(anyEntry),
      fc.integer(),
      anyDay,
      (entries, openingBalanceMinor, split) => {
        const ledger = { vendor: aVendor({ openingBalanceMinor }), entries };
        const first = aStatement(ledger, {
          period: { from: '2026-01-01', to: split },
        });
        const second = aStatement(ledger, {
          period: { from: dayAfter(split), to: '2026-12-31' },
        });

        expect(first.closingMinor).toBe(
          openingBalanceMinor + first.totals.purchase - first.totals.payment,
        );
        expect(second.openingMinor).toBe(first.closingMinor);
      },
    ),
  );
});
