import { createMoneyFormat } from '../../src/domain/money';
import { searchVendors, standingOf } from '../../src/domain/vendorList';
import { searchBook } from '../../src/state/selectors/search';
import { aPurchase, aVendor, rupees } from '../support/builders';

function search(
  query,
  entries,
  { name = 'Metro Traders', money = rupees } = {},
) {
  return searchBook(
    { metro: { vendor: aVendor({ name }), entries } },
    query,
    money,
  );
}

const findsEntry = (query, fields) =>
  search(query, [aPurchase(700, '2027-01-01', fields)]).length === 1;
const findsVendor = (query, fields) =>
  searchVendors([standingOf({ vendor: aVendor(fields), entries: [] })], query)
    .length === 1;

describe.each([
  ['a note', (query, note) => findsEntry(query, { note })],
  ['a reference', (query, reference) => findsEntry(query, { reference })],
  ['a vendor', (query, name) => findsVendor(query, { name })],
])('in %s,', (_where, finds) => {
  test.each([
    ['cafe', 'Café Lumière'],
    ['cafe\u0301  lumiere', 'Café\nLumière'],
    ['mlyn', 'Młyn Górski'],
    ['ipek', 'İpek Gıda'],
    ['ışık', 'IŞIK Un'],
    ['STRASSE', 'Straße'],
    ['ΚΩΣ', 'ΚΩΣΤΑΣ'],
    ['اسواق', 'أسواق النور'],
    ['كريمي', 'کریمی'],
    ['सब्जी', 'सब्ज़ी भंडार'],
    ['लक्ष्मी', 'लक्\u200Dष्मी'],
    ['12', 'चावल १२'],
    ["METRO'S", 'Metro’s Shop'],
    ['diwali order', 'Diwali saffron order'],
    ['rice agarwal', 'Agarwal Rice Mill'],
    ['INV118', 'INV-118'],
    ['inv 118', 'INV-118'],
    ['inv-118', 'INV118'],
    ['BILL-77', 'Bill 77'],
    ['rs 204', 'RS-204'],
    ['(', 'Oil (tins)'],
    ['-', 'INV-118'],
    ['.*', 'Mix .*'],
    ['  ', 'Anything'],
  ])('%j finds %j', (query, text) => {
    expect(finds(query, text)).toBe(true);
  });

  test.each([
    ['दल', 'दाल'],
    ['कल', 'कुल'],
    ['diwali rice', 'Diwali saffron order'],
    ['(', 'Oil'],
    ['-', 'Oil'],
    ['.*', 'Oil'],
  ])('%j does not find %j', (query, text) => {
    expect(finds(query, text)).toBe(false);
  });
});

test('a word does not run from a note on into its reference', () => {
  expect(findsEntry('riceinv', { note: 'Rice', reference: 'INV-77' })).toBe(
    false,
  );
});

test("the words may be spread over the vendor's name, the note and the amount", () => {
  const rice = aPurchase(500_00, '2027-01-01', { note: 'Rice' });

  expect(
    search('Rs. 500 rice agarwal', [rice, aPurchase(500_00)], {
      name: 'Agarwal Mill',
    }),
  ).toEqual([rice]);
});

test('two numbers that could be one amount are tried apart too', () => {
  expect(
    findsEntry('inv 118 500.00', { reference: 'INV-118', amountMinor: 500_00 }),
  ).toBe(true);
});

describe('among amounts,', () => {
  const entries = [
    12_00, 500_00, 1_200_50, 1_500_00, 5_000_00, 1_25_000_00,
  ].map(minor => aPurchase(minor));
  const found = (query, money) =>
    search(query, entries, { money }).map(entry => entry.amountMinor / 100);

  test('a bare number finds those that start with it', () => {
    expect(found('500')).toEqual([500, 5000]);
  });

  test.each(['₹500', '₹ 500', 'Rs. 500/-', '500/-', '500 INR', '500.00'])(
    '%s finds 500.00 alone',
    query => {
      expect(found(query)).toEqual([500]);
    },
  );

  test.each([
    '1200',
    '1,200',
    '1200.5',
    '₹1,200.50',
    '1.200,50',
    '1 200,50',
    '१२००',
    '1,20',
  ])('%s finds 1,200.50 and not 12.00', query => {
    expect(found(query)).toEqual([1200.5]);
  });

  test('a German phone finds 1.200', () => {
    expect(found('1.200', createMoneyFormat('de-DE', 'EUR'))).toEqual([1200.5]);
  });
});

test.each([
  ['9876543210', '+91 98765-43210', true],
  ['98765 43210', '+91 98765-43210', true],
  ['+91-987', '+91 98765-43210', true],
  ['09876543210', '+91 98765-43210', true],
  ['+91 98765 43210', '98765 43210', true],
  ['+91 98765 43210', '098765 43210', true],
  ['09876543210', '98765 43210', true],
  ['+91 98765 43211', '98765 43210', false],
  ['shop 9', '98765 43210', false],
  ['9876543210', null, false],
])('%s finds the phone %s: %s', (query, phone, isFound) => {
  expect(findsVendor(query, { phone })).toBe(isFound);
});

test('after a change, the notes of other ledgers are not read again', () => {
  const readNote = jest.fn(() => 'Rice');
  const metro = {
    vendor: aVendor(),
    entries: [Object.defineProperty(aPurchase(100), 'note', { get: readNote })],
  };
  searchBook({ metro }, 'rice', rupees);

  searchBook(
    { metro, gupta: { vendor: aVendor({ id: 'gupta' }), entries: [] } },
    'oil',
    rupees,
  );

  expect(readNote).toHaveBeenCalledTimes(1);
});
