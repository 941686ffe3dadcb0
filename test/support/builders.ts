import { insertInOrder } from '../../src/domain/entryOrder';
import { createMoneyFormat } from '../../src/domain/money';
import { buildStatement } from '../../src/domain/statement';

const LONG_AGO = '2026-01-01T04:30:00.000Z';
let entriesBuilt = 0;

export const rupees = createMoneyFormat('en-IN', 'INR');

export function aVendor(fields = {}) {
  return {
    id: 'metro',
    name: 'Metro Supplies',
    phone: null,
    note: null,
    openingBalanceMinor: 0,
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    lastEntryAt: null,
    ...fields,
  };
}

/** Each entry that is built counts as entered after the one before. */
export function aPurchase(amountMinor, date = '2027-01-05', fields = {}) {
  entriesBuilt += 1;
  const createdAt = new Date(Date.parse(LONG_AGO) + entriesBuilt).toISOString();
  return {
    id: `entry-${entriesBuilt}`,
    vendorId: 'metro',
    type: 'purchase',
    amountMinor,
    date,
    note: null,
    reference: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function aPayment(amountMinor, date, fields = {}) {
  return aPurchase(amountMinor, date, { ...fields, type: 'payment' });
}

/** Purchases of 1.00, noted "Item 1" to "Item <count>", oldest first. */
export function manyPurchases(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    aPurchase(100, '2026-06-15', { note: `Item ${index + 1}`, ...fields }),
  );
}

/** Opens at 500, and runs 1,500, 1,200, 1,400 and 1,300. */
export function springLedger() {
  return {
    vendor: aVendor({ openingBalanceMinor: 500_00, lastEntryAt: '2026-03-31' }),
    entries: [
      aPurchase(1_000_00, '2026-02-28', { note: 'Rice', reference: 'INV-104' }),
      aPayment(300_00, '2026-03-01', { note: 'Cash' }),
      aPurchase(200_00, '2026-03-15', { note: 'Oil (5 tins)' }),
      aPayment(100_00, '2026-03-31'),
    ],
  };
}

function pagesOf(list, records) {
  const count = Math.max(1, Math.ceil(records.length / 250));
  return Array.from({ length: count }, (_, page) => [
    page === 0 ? list : `${list}.${page}`,
    JSON.stringify(records.slice(page * 250, (page + 1) * 250)),
  ]);
}

/** The keys and values of Sharma Traders' book with these ledgers. */
export function storedBook(ledgers = [], fields = {}) {
  const vendors = ledgers.map(({ vendor = aVendor() }) => vendor);
  const entries = ledgers.flatMap(ledger => ledger.entries ?? []);
  const settings = {
    businessName: 'Sharma Traders',
    currency: 'INR',
    createdAt: LONG_AGO,
    lastBackupAt: null,
    schemaVersion: 2,
    vendorCount: vendors.length,
    entryCount: entries.length,
    ...fields,
  };
  return Object.fromEntries([
    ['settings', JSON.stringify(settings)],
    ...pagesOf('vendors', vendors),
    ...pagesOf('entries', entries),
  ]);
}

export function storedInFormat1(ledgers) {
  return storedBook(ledgers, {
    schemaVersion: 1,
    lastBackupAt: undefined,
    vendorCount: undefined,
    entryCount: undefined,
  });
}

export function aStatement({ vendor = aVendor(), entries = [] }, source = {}) {
  const inOrder = [];
  entries.forEach(entry => insertInOrder(inOrder, entry));
  return buildStatement({
    businessName: 'Sharma Traders',
    ledger: { vendor, entries: inOrder },
    period: null,
    today: '2027-01-07',
    ...source,
  });
}
