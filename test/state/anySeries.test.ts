// Plays random changes on the app and on a paper book, and compares the two.
import fc from 'fast-check';
import { rowsOf } from '../../src/domain/balances';
import {
  addEntries,
  deleteEntry,
  deleteVendor,
  editEntry,
  saveVendor,
  undoLastChange,
} from '../../src/state/thunks/changes';
import { fakePhone } from '../fakes/fakePhone';
import {
  aPayment,
  aPurchase,
  aVendor,
  manyPurchases,
  storedBook,
} from '../support/builders';
import { openStore } from '../support/openStore';

// The vendors, and one vendor's entries, start two short of a full page.
const ENTRY_COUNTS = { v0: 20, v245: 20, v246: 20, v247: 248 };
const STARTING_LEDGERS = Array.from({ length: 248 }, (_, number) => ({
  vendor: aVendor({ id: `v${number}` }),
  entries: manyPurchases(ENTRY_COUNTS[`v${number}`] ?? 0, {
    vendorId: `v${number}`,
  }),
}));

const undone = change => async dispatch => {
  await dispatch(change);
  await dispatch(undoLastChange());
};

/** Each action gives its thunk, and the records that it writes on paper or strikes out. */
const ACTIONS = {
  addVendor({ minor }) {
    const vendor = aVendor({ id: `new-${minor}`, openingBalanceMinor: minor });
    return { thunk: saveVendor(vendor), written: [vendor] };
  },
  deleteVendor({ vendor, entries }) {
    const its = entries.filter(entry => entry.vendorId === vendor.id);
    return { thunk: deleteVendor(vendor.id), struckOut: [vendor, ...its] };
  },
  addPartPaidBill({ vendor, minor, day }) {
    const written = [
      aPurchase(minor, day, { vendorId: vendor.id }),
      aPayment(100, day, { vendorId: vendor.id }),
    ];
    return { thunk: addEntries(written), written };
  },
  editAmount({ entry, minor }) {
    const edited = { ...entry, amountMinor: minor };
    return { thunk: editEntry(edited), written: [edited] };
  },
  moveEntry({ entry, vendor }) {
    const moved = { ...entry, vendorId: vendor.id };
    return { thunk: editEntry(moved), written: [moved] };
  },
  deleteVendorAndUndo({ vendor }) {
    return { thunk: undone(deleteVendor(vendor.id)) };
  },
  moveEntryAndUndo({ entry, vendor }) {
    return { thunk: undone(editEntry({ ...entry, vendorId: vendor.id })) };
  },
  deleteEntry({ entry }) {
    return { thunk: deleteEntry(entry), struckOut: [entry] };
  },
};

const anySteps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    // Counted from the newest record.
    vendorPlace: fc.integer({ min: -3, max: -1 }),
    entryPlace: fc.integer({ min: -6, max: -1 }),
    minor: fc.integer({ min: 1, max: 99_999_999_999 }),
    day: fc.constantFrom('2026-06-14', '2026-06-15', '2026-06-16'),
    write: fc.constantFrom('works', 'works', 'fails', 'worksButRejects'),
  }),
  { minLength: 10, maxLength: 25 },
);

const recordsOf = ledgers =>
  Object.values(ledgers).flatMap(({ vendor, entries }) => [vendor, ...entries]);

/** Gives the paper book, and the app's ledgers before and after a restart. */
async function play(steps) {
  const phone = fakePhone(storedBook(STARTING_LEDGERS));
  const { dispatch, book } = await openStore(phone);
  const paper = new Map(
    recordsOf(STARTING_LEDGERS).map(record => [record.id, record]),
  );

  for (const step of steps) {
    const entries = [...paper.values()].filter(record => 'vendorId' in record);
    const vendors = [...paper.values()].filter(record => 'name' in record);
    const {
      thunk,
      written = [],
      struckOut = [],
    } = ACTIONS[step.action]({
      ...step,
      entries,
      entry: entries.at(step.entryPlace),
      vendor: vendors.at(step.vendorPlace),
    });

    if (step.write === 'worksButRejects') {
      phone.storage.nextReply.fail();
    }
    if (step.write === 'fails') {
      phone.storage.nextWrite.fail();
    } else {
      written.forEach(record => paper.set(record.id, record));
      struckOut.forEach(record => paper.delete(record.id));
    }
    await Promise.allSettled([dispatch(thunk)]);
  }

  const restarted = await openStore(phone);
  return {
    paper: [...paper.values()],
    shown: book().ledgers,
    stored: restarted.book().ledgers,
  };
}

function afterAnySteps(check) {
  return fc.assert(
    fc.asyncProperty(anySteps, async steps => check(await play(steps))),
  );
}

test('what is stored is exactly the changes whose write went through', async () => {
  const linesOf = records =>
    records
      .map(
        record =>
          `${record.id} ${record.vendorId} ${record.amountMinor ?? record.openingBalanceMinor}`,
      )
      .sort();

  await afterAnySteps(({ paper, stored }) => {
    expect(linesOf(recordsOf(stored))).toEqual(linesOf(paper));
  });
});

test('every row and running balance is the same after a restart', async () => {
  const rowsByVendor = ledgers =>
    Object.fromEntries(
      Object.entries(ledgers).map(([id, ledger]) => [id, rowsOf(ledger)]),
    );

  await afterAnySteps(({ shown, stored }) => {
    expect(rowsByVendor(stored)).toEqual(rowsByVendor(shown));
  });
});
