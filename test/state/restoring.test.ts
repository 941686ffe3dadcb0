import fc from 'fast-check';
import { makeBackup } from '../../src/state/thunks/backups';
import { checkPickedFile, restoreBackup } from '../../src/state/thunks/restore';
import { fakePhone } from '../fakes/fakePhone';
import { aVendor, manyPurchases, storedBook } from '../support/builders';
import { openStore } from '../support/openStore';

/** Gives the ledgers that open on a new phone, after a backup and a restore. */
async function moveToNewPhone(ledgers) {
  const oldPhone = fakePhone(storedBook(ledgers));
  const { path } = await (await openStore(oldPhone)).dispatch(makeBackup());

  const newPhone = fakePhone();
  newPhone.backupFiles.picked = oldPhone.files.get(path);
  const { dispatch, book } = await openStore(newPhone);
  const backup = await dispatch(
    checkPickedFile(await newPhone.backupFiles.pick()),
  );
  await dispatch(restoreBackup(backup));
  return Object.values(book().ledgers);
}

test('any text comes back identical', async () => {
  const anyCodeUnit = fc
    .integer({ min: 0, max: 0xffff })
    .map(code => String.fromCharCode(code));
  const anyText = fc.oneof(
    fc.string({ unit: anyCodeUnit }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
  );

  await fc.assert(
    fc.asyncProperty(anyText, anyText, async (name, note) => {
      const ledgers = [
        {
          vendor: aVendor({ name, lastEntryAt: '2026-06-15' }),
          entries: manyPurchases(2, { note }),
        },
      ];

      expect(await moveToNewPhone(ledgers)).toEqual(ledgers);
    }),
  );
});

test('a book with no vendors makes the round trip', async () => {
  expect(await moveToNewPhone([])).toEqual([]);
});

test("5,000 vendors and 300,000 entries make the round trip within Android's limits", async () => {
  const ledgers = Array.from({ length: 5000 }, (_, index) => ({
    vendor: aVendor({ id: `v${index}`, lastEntryAt: '2026-06-15' }),
    entries: manyPurchases(60, { vendorId: `v${index}` }),
  }));

  const restored = await moveToNewPhone(ledgers);

  // As text, since Jest takes minutes to compare so many objects.
  expect(JSON.stringify(restored) === JSON.stringify(ledgers)).toBe(true);
});
