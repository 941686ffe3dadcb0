import { createMoneyFormat } from '../../src/domain/money';
import { indexEntries, searchEntries } from '../../src/domain/search';
import { searchVendors, standingOf } from '../../src/domain/vendorList';
import { aPurchase, aVendor, rupees } from '../support/builders';

describe('entries', () => {
  const index = indexEntries([
    aPurchase(1_200_50, '2027-01-01', { note: 'Rice', reference: 'INV-77' }),
    aPurchase(12_00, '2027-01-01', { note: 'Oil (tins)' }),
    aPurchase(9_35, '2027-01-01', { note: 'Café\nmix .*' }),
  ]);
  const notesFound = (query, money = rupees) =>
    searchEntries(index, query, money).map(entry => entry.note);

  test.each([
    '1200',
    '1,200',
    '1200.5',
    '₹1,200.50',
    '1.200,50',
    '१२००',
    '1,20',
  ])('%s finds 1,200.50 and not 12.00', query => {
    expect(notesFound(query)).toEqual(['Rice']);
  });

  test('a German phone finds 1.200', () => {
    expect(notesFound('1.200', createMoneyFormat('de-DE', 'EUR'))).toEqual([
      'Rice',
    ]);
  });

  test.each([
    ['(', 'Oil (tins)'],
    ['.*', 'Café\nmix .*'],
    ['.', 'Café\nmix .*'],
  ])('%s is plain text', (query, note) => {
    expect(notesFound(query)).toEqual([note]);
  });

  test('a reference is found in any case', () => {
    expect(notesFound(' inv-77 ')).toEqual(['Rice']);
  });

  test('spacing and Unicode form do not matter', () => {
    expect(notesFound('cafe\u0301  mix')).toEqual(['Café\nmix .*']);
  });

  test('a query does not run from a note on into its reference', () => {
    expect(notesFound('riceinv')).toEqual([]);
  });

  test('an empty query finds everything', () => {
    expect(notesFound('  ')).toHaveLength(3);
  });
});

describe('vendors', () => {
  const standings = [
    aVendor({ name: 'Gupta Dairy', phone: '+91 98765-43210' }),
    aVendor({ name: 'Metro’s Shop 9' }),
  ].map(vendor => standingOf({ vendor, entries: [] }));
  const namesFound = query =>
    searchVendors(standings, query).map(({ vendor }) => vendor.name);

  test.each(['9876543210', '98765 43210', '+91-987'])(
    '%s finds the phone +91 98765-43210',
    query => {
      expect(namesFound(query)).toEqual(['Gupta Dairy']);
    },
  );

  test.each(['metro', 'shop 9', "METRO'S"])(
    '%s matches a name and no phone',
    query => {
      expect(namesFound(query)).toEqual(['Metro’s Shop 9']);
    },
  );
});
