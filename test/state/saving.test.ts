import {
  addEntries,
  deleteEntry,
  deleteVendor,
  editEntry,
  saveSettings,
  saveVendor,
  undoLastChange,
} from '../../src/state/thunks/changes';
import { fakePhone } from '../fakes/fakePhone';
import {
  aPurchase,
  aVendor,
  manyPurchases,
  storedBook,
} from '../support/builders';
import { openStore } from '../support/openStore';

const gupta = {
  vendor: aVendor({ id: 'gupta' }),
  entries: manyPurchases(250, { vendorId: 'gupta' }),
};

test('a small book has exactly three keys', async () => {
  const phone = fakePhone();
  const { dispatch } = await openStore(phone);

  await dispatch(
    saveSettings({ businessName: 'Sharma Traders', currency: 'INR' }),
  );

  expect(await phone.storage.getAllKeys()).toEqual([
    'entries',
    'settings',
    'vendors',
  ]);
});

test('the 251st entry starts a page, in one write with its vendor', async () => {
  const phone = fakePhone(storedBook([{ entries: manyPurchases(250) }]));
  const { dispatch } = await openStore(phone);

  await dispatch(addEntries([aPurchase(100)]));

  expect(phone.storage.writtenKeys).toEqual([
    ['settings', 'vendors', 'entries.1'],
  ]);
});

test('a vendor and its entries go in one write', async () => {
  const phone = fakePhone(storedBook([gupta, { entries: manyPurchases(300) }]));
  const { dispatch } = await openStore(phone);

  await dispatch(deleteVendor('metro'));

  expect(phone.storage.writtenKeys).toEqual([
    ['settings', 'vendors', 'entries.1', 'entries.2'],
  ]);
});

test("a busy vendor's entries stay together, so deleting it writes few keys", async () => {
  const small = Array.from({ length: 50 }, (_, index) => ({
    vendor: aVendor({ id: `small-${index}` }),
  }));
  const phone = fakePhone(
    storedBook([{ entries: manyPurchases(250) }, ...small]),
  );
  const { dispatch } = await openStore(phone);
  for (let day = 0; day < 30; day++) {
    for (const vendorId of ['metro', ...small.map(({ vendor }) => vendor.id)]) {
      await dispatch(addEntries([aPurchase(100, '2027-01-01', { vendorId })]));
    }
  }

  await dispatch(deleteVendor('metro'));

  expect(phone.storage.writtenKeys.at(-1)).toEqual([
    'settings',
    'vendors',
    'entries',
    'entries.1',
  ]);
});

test('an emptied page stays and is used again', async () => {
  const phone = fakePhone(storedBook([gupta, { entries: manyPurchases(10) }]));
  const { dispatch } = await openStore(phone);

  await dispatch(deleteVendor('gupta'));
  expect(phone.storage.values.get('entries')).toBe('[]');

  await dispatch(addEntries([aPurchase(100)]));
  expect(phone.storage.writtenKeys.at(-1)).toEqual([
    'settings',
    'vendors',
    'entries',
  ]);
});

test('deleting the only entry clears the last entry date', async () => {
  const entry = aPurchase(100, '2027-01-05');
  const { dispatch, book } = await openStore(
    fakePhone(
      storedBook([
        { vendor: aVendor({ lastEntryAt: '2027-01-05' }), entries: [entry] },
      ]),
    ),
  );

  await dispatch(deleteEntry(entry));

  expect(book().ledgers.metro.vendor.lastEntryAt).toBeNull();
});

test('an entry saved under another vendor leaves the first', async () => {
  const entry = aPurchase(100, '2027-01-05');
  const phone = fakePhone(
    storedBook([{ entries: [entry] }, { vendor: aVendor({ id: 'gupta' }) }]),
  );
  const { dispatch } = await openStore(phone);

  await dispatch(editEntry({ ...entry, vendorId: 'gupta' }));

  expect((await openStore(phone)).book().ledgers).toMatchObject({
    metro: { vendor: { lastEntryAt: null }, entries: [] },
    gupta: {
      vendor: { lastEntryAt: '2027-01-05' },
      entries: [{ id: entry.id }],
    },
  });
});

test.each(['garbled', '', '9999-12-31T23:59:59.999Z'])(
  'an entry created at %j does not block a save',
  async createdAt => {
    const entries = [aPurchase(100, '2027-01-05', { createdAt })];
    const { dispatch, book } = await openStore(
      fakePhone(storedBook([{ entries }])),
    );

    await dispatch(addEntries([aPurchase(700, '2027-01-07')]));

    expect(book().ledgers.metro.entries[1].createdAt).toBe(
      '2027-01-07T04:30:00.000Z',
    );
  },
);

test('no Undo is offered for a change that already has another waiting behind it', async () => {
  const entry = aPurchase(100);
  const { dispatch } = await openStore(
    fakePhone(storedBook([{ entries: [entry] }])),
  );

  await Promise.all([
    dispatch(deleteEntry(entry)),
    dispatch(saveVendor(aVendor({ name: 'Renamed' }))),
  ]);

  await expect(dispatch(undoLastChange())).rejects.toThrow(
    'There is nothing to undo',
  );
});

test('15,000 entries are all there after a restart', async () => {
  const phone = fakePhone(storedBook([{ entries: manyPurchases(14_700) }]));
  const { dispatch } = await openStore(phone);

  await Promise.all(
    manyPurchases(300).map(entry => dispatch(addEntries([entry]))),
  );

  expect((await openStore(phone)).book().ledgers.metro.entries).toHaveLength(
    15_000,
  );
});

test('full pages with every text at its limit are saved and read back', async () => {
  // JSON writes a control character in six bytes, the most that any character takes.
  const text = length => '\u0001'.repeat(length);
  const phone = fakePhone(storedBook());
  const { dispatch, book } = await openStore(phone);

  for (let index = 0; index < 600; index++) {
    const id = `vendor-${index}`;
    await dispatch(
      saveVendor(
        aVendor({ id, name: text(100), phone: text(30), note: text(500) }),
      ),
    );
    await dispatch(
      addEntries([
        aPurchase(99_999_999_999, '2027-01-01', {
          vendorId: id,
          note: text(500),
          reference: text(60),
        }),
      ]),
    );
  }

  expect((await openStore(phone)).book()).toEqual(book());
});
