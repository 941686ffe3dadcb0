import { lastDayOf } from '../../domain/entryOrder';
import type { Ledger, Ledgers } from '../../domain/records';
import { countsOf, UnreadableBookError, type StoredPages } from './format';
import type { Counts } from './recordGuards';

function groupIntoLedgers({
  vendors,
  entries,
}: StoredPages): Map<string, Ledger> {
  const ledgers = new Map<string, Ledger>();
  for (const vendor of vendors.flatMap(page => page.items)) {
    ledgers.set(vendor.id, { vendor, entries: [] });
  }
  for (const page of entries) {
    page.items.forEach(entry => {
      const ledger = ledgers.get(entry.vendorId);
      if (!ledger) {
        throw new UnreadableBookError('incomplete');
      }
      ledger.entries.push(entry);
    });
  }
  return ledgers;
}

/** Where there are no counts, this is the only sign of a lost last page. */
function hasItsLastEntry({ vendor, entries }: Ledger): boolean {
  return (lastDayOf(entries) ?? '') >= (vendor.lastEntryAt ?? '');
}

/** The ledgers on the pages. Throws if a record is missing. */
export function wholeLedgers(
  pages: StoredPages,
  counts: Counts | null,
): Ledgers {
  const ledgers = groupIntoLedgers(pages);
  const isWhole = counts
    ? counts.vendorCount === ledgers.size &&
      counts.entryCount === countsOf(pages).entryCount
    : [...ledgers.values()].every(hasItsLastEntry);
  if (!isWhole) {
    throw new UnreadableBookError('incomplete');
  }
  return Object.fromEntries(ledgers);
}
