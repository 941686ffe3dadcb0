import { insertInOrder, lastDayOf } from '../../domain/entryOrder';
import {
  countEntries,
  type Entry,
  type Ledger,
  type Ledgers,
  type Vendor,
} from '../../domain/records';
import { UnreadableBookError, type PagesByVendor } from './format';
import type { Counts } from './recordGuards';

interface GatheredLedger extends Ledger {
  pageIndexes: Set<number>;
}

/** The ledgers of a book that is being read, by their vendors' ids. */
type Gathering = Map<string, GatheredLedger>;

export function startGathering(vendors: Vendor[]): Gathering {
  return new Map(
    vendors.map(vendor => [
      vendor.id,
      { vendor, entries: [], pageIndexes: new Set() },
    ]),
  );
}

export function gather(
  gathering: Gathering,
  entries: Entry[],
  pageIndex: number,
): void {
  entries.forEach(entry => {
    const ledger = gathering.get(entry.vendorId);
    if (!ledger) {
      throw new UnreadableBookError('incomplete');
    }
    insertInOrder(ledger.entries, entry);
    ledger.pageIndexes.add(pageIndex);
  });
}

function isWhole(ledgers: GatheredLedger[], counts: Counts | null): boolean {
  // Where there are no counts, this is the only sign of a lost last page.
  if (!counts) {
    return ledgers.every(
      ledger => (lastDayOf(ledger) ?? '') >= (ledger.vendor.lastEntryAt ?? ''),
    );
  }
  return (
    counts.vendorCount === ledgers.length &&
    counts.entryCount === countEntries(ledgers)
  );
}

/** Throws if a record is missing. A stale `lastEntryAt` gives way to the entries' own. */
export function wholeLedgers(
  gathering: Gathering,
  counts: Counts | null,
): Ledgers {
  const gathered = [...gathering.values()];
  if (!isWhole(gathered, counts)) {
    throw new UnreadableBookError('incomplete');
  }
  return Object.fromEntries(
    gathered.map(({ vendor, entries }) => [
      vendor.id,
      {
        vendor: { ...vendor, lastEntryAt: lastDayOf({ vendor, entries }) },
        entries,
      },
    ]),
  );
}

export function pagesByVendorOf(gathering: Gathering): PagesByVendor {
  return new Map(
    [...gathering].map(([id, { pageIndexes }]) => [id, pageIndexes]),
  );
}
