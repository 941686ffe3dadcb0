import fc from 'fast-check';
import { rowsOf } from '../../src/domain/balances';
import {
  deleteEntry,
  deleteVendor,
  saveEntry,
  saveVendor,
} from '../../src/state/thunks/changes';
import { fakePhone } from '../fakes/fakePhone';
import { aPurchase, aVendor, storedBook } from '../support/builders';
import { openStore } from '../support/openStore';

// Both lists start two short of a full page, and changes name both old and new ids.
const numbered = build =>
  Array.from({ length: 248 }, (_, number) => build(number));
const ownerOf = number => `v${246 + (number % 3)}`;
const nearlyFullPages = {
  ...storedBook(
    numbered(number => ({
      vendor: aVendor({ id: `v${number + 1}`, openingBalanceMinor: 500_00 }),
    })),
  ),
  entries: JSON.stringify(
    numbered(number =>
      aPurchase(100, '2026-06-15', {
        id: `e${number}`,
        vendorId: ownerOf(number),
      }),
    ),
  ),
};

const anyVendor = fc
  .tuple(fc.integer({ min: 247, max: 254 }), fc.integer())
  .map(([number, openingBalanceMinor]) =>
    aVendor({ id: `v${number}`, openingBalanceMinor }),
  );
const anyEntry = fc
  .tuple(
    fc.integer({ min: 246, max: 256 }),
    fc.constantFrom('purchase', 'payment'),
    fc.integer({ min: 1, max: 99_999_999_999 }),
    fc.constantFrom('2026-06-14', '2026-06-15', '2026-06-16'),
  )
  .map(([number, type, minor, date]) =>
    aPurchase(minor, date, {
      id: `e${number}`,
      vendorId: ownerOf(number),
      type,
    }),
  );

const figureOf = record => record.amountMinor ?? record.openingBalanceMinor;
const put = record => records => [
  ...records.filter(({ id }) => id !== record.id),
  record,
];
const drop = gone => records =>
  records.filter(({ id, vendorId }) => id !== gone.id && vendorId !== gone.id);

/** A change for the store, and the same change for a plain list of records. */
const anyChange = fc.oneof(
  {
    weight: 6,
    arbitrary: anyEntry.map(entry => ({
      thunk: saveEntry(entry),
      apply: put(entry),
    })),
  },
  {
    weight: 2,
    arbitrary: anyEntry.map(entry => ({
      thunk: deleteEntry(entry.vendorId, entry.id),
      apply: drop(entry),
    })),
  },
  {
    weight: 4,
    arbitrary: anyVendor.map(vendor => ({
      thunk: saveVendor(vendor),
      apply: put(vendor),
    })),
  },
  {
    weight: 1,
    arbitrary: anyVendor.map(vendor => ({
      thunk: deleteVendor(vendor.id),
      apply: drop(vendor),
    })),
  },
);
const anySeries = fc.array(anyChange, { minLength: 10, maxLength: 30 });

const recordsOf = ({ ledgers }) =>
  Object.values(ledgers).flatMap(({ vendor, entries }) => [vendor, ...entries]);
const figuresById = records =>
  Object.fromEntries(records.map(record => [record.id, figureOf(record)]));

/** Gives the changes that reported success. Only two kinds of failure are in order. */
async function runAtOnce(dispatch, changes) {
  const results = await Promise.allSettled(
    changes.map(({ thunk }) => dispatch(thunk)),
  );
  for (const { reason } of results.filter(
    ({ status }) => status === 'rejected',
  )) {
    expect(['Planned failure', 'The vendor has been deleted']).toContain(
      reason.message,
    );
  }
  return changes.filter((_, index) => results[index].status === 'fulfilled');
}

async function bookAfter(series, phone = fakePhone(nearlyFullPages)) {
  const { dispatch, book } = await openStore(phone);
  await runAtOnce(dispatch, series);
  return book();
}

test('what loads after each restart is exactly the changes that reported success', async () => {
  const anyBurst = fc.record({
    changes: fc.array(anyChange, { minLength: 1, maxLength: 4 }),
    writeFails: fc.boolean(),
  });
  const anyLaunches = fc.array(
    fc.array(anyBurst, { minLength: 3, maxLength: 6 }),
    { minLength: 2, maxLength: 3 },
  );

  await fc.assert(
    fc.asyncProperty(anyLaunches, async launches => {
      const phone = fakePhone(nearlyFullPages);
      let store = await openStore(phone);
      let expected = recordsOf(store.book());

      for (const bursts of launches) {
        for (const { changes, writeFails } of bursts) {
          if (writeFails) {
            phone.storage.nextWrite.fail();
          }
          const succeeded = await runAtOnce(store.dispatch, changes);
          expected = succeeded.reduce(
            (records, { apply }) => apply(records),
            expected,
          );
        }
        store = await openStore(phone);
        expect(figuresById(recordsOf(store.book()))).toEqual(
          figuresById(expected),
        );
      }
    }),
  );
});

test('the newest running balance is always opening plus purchases less payments', async () => {
  await fc.assert(
    fc.asyncProperty(anySeries, async series => {
      const ledger = (await bookAfter(series)).ledgers.v246;
      const sum = type =>
        ledger.entries
          .filter(entry => entry.type === type)
          .reduce((total, entry) => total + entry.amountMinor, 0);

      expect(rowsOf(ledger).at(-1).runningBalanceMinor).toBe(
        ledger.vendor.openingBalanceMinor + sum('purchase') - sum('payment'),
      );
    }),
  );
});

test('the order of the rows always survives a restart', async () => {
  await fc.assert(
    fc.asyncProperty(anySeries, async series => {
      const phone = fakePhone(nearlyFullPages);
      const before = await bookAfter(series, phone);

      const after = (await openStore(phone)).book();

      expect(rowsOf(after.ledgers.v246)).toEqual(rowsOf(before.ledgers.v246));
    }),
  );
});
