import fc from 'fast-check';
import { saveSettings, saveVendor } from '../../src/state/thunks/changes';
import { fakePhone } from '../fakes/fakePhone';
import {
  aPurchase,
  aVendor,
  manyPurchases,
  storedBook,
  storedInFormat1,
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
  ['an emptied page', { ...threePages, 'entries.1': '[]' }, 'incomplete'],
  ['a page too many', withRecord('entries.3', aPurchase(100)), 'incomplete'],
  [
    'a lost vendor that had no entries',
    { ...storedBook([{}]), vendors: '[]' },
    'incomplete',
  ],
  [
    'no counts in format 2',
    storedBook([], { entryCount: undefined }),
    'damaged',
  ],
  ['a negative amount', withRecord('entries', aPurchase(-100)), 'damaged'],
  ['an amount of zero', withRecord('entries', aPurchase(0)), 'damaged'],
  [
    'one page in place of another',
    { ...threePages, 'entries.1': threePages.entries },
    'damaged',
  ],
  ['no vendors', without('vendors'), 'incomplete'],
  ['a newer format', { settings: '{"schemaVersion":3}' }, 'newerVersion'],
])('a book with %s is not opened', async (_fault, values, status) => {
  const { book } = await openStore(fakePhone(values));

  expect(book().status).toBe(status);
});

test.each([
  ['2027-91-0x', 'damaged'],
  ['2027-13-01', 'damaged'],
  ['2027-02-29', 'damaged'],
  ['2027-04-31', 'damaged'],
  ['2027-01-00', 'damaged'],
  ['2024-02-29', 'open'],
  ['0027-01-07', 'open'],
])('a book with an entry dated %s is %s', async (date, status) => {
  const { book } = await openStore(
    fakePhone(storedBook([{ entries: [aPurchase(100, date)] }])),
  );

  expect(book().status).toBe(status);
});

test('a lost last page is noticed though its vendor has another entry of that day', async () => {
  const values = storedBook([
    {
      vendor: aVendor({ lastEntryAt: '2026-06-15' }),
      entries: manyPurchases(251),
    },
  ]);
  delete values['entries.1'];

  const { book } = await openStore(fakePhone(values));

  expect(book().status).toBe('incomplete');
});

test.each([
  [2, 'open', storedBook],
  [1, 'incomplete', storedInFormat1],
])(
  'in format %i, a book whose lastEntryAt is later than its entries is %s',
  async (_format, status, store) => {
    const ledger = {
      vendor: aVendor({ lastEntryAt: '2027-01-06' }),
      entries: [aPurchase(100, '2027-01-05')],
    };

    const { book } = await openStore(fakePhone(store([ledger])));

    expect(book().status).toBe(status);
  },
);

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

test('a format 1 book of over 1,000 pages becomes format 2 with its first change', async () => {
  const ledgers = Array.from({ length: 5000 }, (_, index) => ({
    vendor: aVendor({ id: `v${index}` }),
    entries: manyPurchases(60, { vendorId: `v${index}` }),
  }));
  const phone = fakePhone(storedInFormat1(ledgers));
  const { dispatch } = await openStore(phone);

  await dispatch(saveVendor(aVendor()));

  expect(JSON.parse(phone.storage.values.get('settings'))).toEqual({
    businessName: 'Sharma Traders',
    currency: 'INR',
    createdAt: '2026-01-01T04:30:00.000Z',
    lastBackupAt: null,
    schemaVersion: 2,
    vendorCount: 5001,
    entryCount: 300_000,
  });
});

test('entries open by date, then as entered, then by id, however they are stored', async () => {
  const sameInstant = { createdAt: '2027-01-06T05:00:00.000Z' };
  const inOrder = [
    aPurchase(100, '2027-01-04', { id: 'z', ...sameInstant }),
    aPurchase(100, '2027-01-05', { id: 'y' }),
    aPurchase(100, '2027-01-05', { id: 'a', ...sameInstant }),
    aPurchase(100, '2027-01-05', { id: 'b', ...sameInstant }),
    aPurchase(100, '2027-01-06', { id: 'c' }),
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(inOrder, { minLength: 5 }),
      async entries => {
        const { book } = await openStore(fakePhone(storedBook([{ entries }])));

        expect(book().ledgers.metro.entries).toEqual(inOrder);
      },
    ),
  );
});
