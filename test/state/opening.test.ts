import { saveSettings, saveVendor } from '../../src/state/thunks/changes';
import { fakePhone } from '../fakes/fakePhone';
import {
  aPurchase,
  aVendor,
  manyPurchases,
  storedBook,
} from '../support/builders';
import { openStore } from '../support/openStore';

const threePages = storedBook([
  {
    vendor: aVendor({ lastEntryAt: '2027-01-05' }),
    entries: [...manyPurchases(500), aPurchase(100, '2027-01-05')],
  },
]);

function without(key) {
  return Object.fromEntries(
    Object.entries(threePages).filter(([other]) => other !== key),
  );
}

function withRecord(key, record) {
  return { ...threePages, [key]: JSON.stringify([record]) };
}

test.each([
  ['cut-off JSON', { ...threePages, 'entries.1': '[{"id":' }, 'damaged'],
  ['an empty value', { ...threePages, vendors: '' }, 'damaged'],
  ['a page that is no list', { ...threePages, entries: 'null' }, 'damaged'],
  [
    'settings without a name',
    { ...threePages, settings: '{"schemaVersion":1}' },
    'damaged',
  ],
  ['an amount as text', withRecord('entries', aPurchase('100')), 'damaged'],
  [
    'an amount with a fraction',
    withRecord('entries', aPurchase(10.5)),
    'damaged',
  ],
  [
    'a date that is no day',
    withRecord('entries', aPurchase(100, '5/1/27')),
    'damaged',
  ],
  [
    'an unknown type',
    withRecord('entries', aPurchase(100, '2027-01-01', { type: 'refund' })),
    'damaged',
  ],
  [
    'a vendor without a field',
    withRecord('vendors', aVendor({ phone: undefined })),
    'damaged',
  ],
  [
    'an entry without its vendor',
    withRecord('vendors', aVendor({ id: 'other' })),
    'incomplete',
  ],
  ['no first page', without('entries'), 'incomplete'],
  ['no middle page', without('entries.1'), 'incomplete'],
  ['no last page', without('entries.2'), 'incomplete'],
  ['no vendors', without('vendors'), 'incomplete'],
  ['a newer format', { settings: '{"schemaVersion":2}' }, 'newerVersion'],
])('a book with %s is not opened', async (_fault, values, status) => {
  const { book } = await openStore(fakePhone(values));

  expect(book().status).toBe(status);
});

test('a book that could not be read takes no change', async () => {
  const { dispatch } = await openStore(fakePhone(without('entries.1')));

  await expect(dispatch(saveVendor(aVendor()))).rejects.toThrow(
    'The book is not open for changes',
  );
});

test("the forms' rules do not apply on loading", async () => {
  const entries = [aPurchase(100, '2099-01-01', { note: 'x'.repeat(900) })];

  const { book } = await openStore(fakePhone(storedBook([{ entries }])));

  expect(book().ledgers.metro.entries).toEqual(entries);
});

test('setup after the settings alone were lost keeps the book', async () => {
  const phone = fakePhone(without('settings'));
  const { dispatch } = await openStore(phone);

  await dispatch(saveSettings({ businessName: 'Again', currency: 'INR' }));

  expect((await openStore(phone)).book().ledgers.metro.entries).toHaveLength(
    501,
  );
});

test('a book of 5,000 vendors and 300,000 entries, over 1,000 pages, opens whole', async () => {
  const ledgers = Array.from({ length: 5000 }, (_, index) => ({
    vendor: aVendor({ id: `v${index}` }),
    entries: manyPurchases(60, { vendorId: `v${index}` }),
  }));

  const { book } = await openStore(fakePhone(storedBook(ledgers)));

  expect(
    Object.values(book().ledgers).flatMap(ledger => ledger.entries),
  ).toHaveLength(300_000);
});
