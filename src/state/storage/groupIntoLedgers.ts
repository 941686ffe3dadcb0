import type { Ledger, Ledgers } from '../../domain/records';
import type { StoredBook } from './format';
import { UnreadableBookError } from './UnreadableBookError';

/** A lost last page leaves no gap in the numbers, but it shows here. */
function hasLostItsLastEntry({ vendor, entries }: Ledger): boolean {
  const { lastEntryAt } = vendor;
  const lastStoredFirst = [...entries].reverse();
  return (
    lastEntryAt !== null &&
    !lastStoredFirst.some(entry => entry.date >= lastEntryAt)
  );
}

export function groupIntoLedgers(stored: StoredBook): Ledgers {
  const ledgers = new Map<string, Ledger>();
  for (const vendor of stored.vendors.flatMap(page => page.items)) {
    ledgers.set(vendor.id, { vendor, entries: [] });
  }
  for (const page of stored.entries) {
    for (const entry of page.items) {
      const ledger = ledgers.get(entry.vendorId);
      if (!ledger) {
        throw new UnreadableBookError('incomplete');
      }
      ledger.entries.push(entry);
    }
  }
  if ([...ledgers.values()].some(hasLostItsLastEntry)) {
    throw new UnreadableBookError('incomplete');
  }
  return Object.fromEntries(ledgers);
}
