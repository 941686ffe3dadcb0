import { insertInOrder } from './entryOrder';
import type { Book, Entry, Ledger, Ledgers, Settings, Vendor } from './records';

/**
 * One change to the book, which is stored whole or not at all. A record that is
 * put replaces the one with its id. A vendor whose entries change is always put
 * or removed too, so a change names every ledger that it touches.
 */
export interface Change {
  settings?: Settings;
  putVendors: Vendor[];
  putEntries: Entry[];
  removeVendorIds: string[];
  removeEntryIds: string[];
}

export const NO_CHANGE: Change = {
  putVendors: [],
  putEntries: [],
  removeVendorIds: [],
  removeEntryIds: [],
};

export function idsOf(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}

/** The stored entries with these ids are removed or replaced. */
function outgoingEntryIds({ removeEntryIds, putEntries }: Change): string[] {
  return [...removeEntryIds, ...idsOf(putEntries)];
}

export function touchedLedgers(ledgers: Ledgers, change: Change): Ledger[] {
  const vendorIds = [...idsOf(change.putVendors), ...change.removeVendorIds];
  return vendorIds.flatMap(id => ledgers[id] ?? []);
}

export function outgoingEntries(ledgers: Ledgers, change: Change): Entry[] {
  const outgoing = new Set(outgoingEntryIds(change));
  return touchedLedgers(ledgers, change).flatMap(({ entries }) =>
    entries.filter(entry => outgoing.has(entry.id)),
  );
}

export function ledgerAfter(
  { vendor, entries }: Ledger,
  change: Change,
): Ledger {
  const outgoing = new Set(outgoingEntryIds(change));
  const after = entries.filter(entry => !outgoing.has(entry.id));
  change.putEntries
    .filter(entry => entry.vendorId === vendor.id)
    .forEach(entry => insertInOrder(after, entry));
  return { vendor, entries: after };
}

export function applyChange(book: Book, change: Change): Book {
  const ledgers = { ...book.ledgers };
  for (const vendor of change.putVendors) {
    const entries = ledgers[vendor.id]?.entries ?? [];
    ledgers[vendor.id] = ledgerAfter({ vendor, entries }, change);
  }
  for (const vendorId of change.removeVendorIds) {
    delete ledgers[vendorId];
  }
  return { settings: change.settings ?? book.settings, ledgers };
}

function isSame(a: object | null | undefined, b: object): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Whether a book that was read from storage has had this change. */
export function holdsChange(book: Book, change: Change): boolean {
  const stored = new Map<string, Vendor | Entry>();
  for (const { vendor, entries } of Object.values(book.ledgers)) {
    [vendor, ...entries].forEach(record => stored.set(record.id, record));
  }
  const put = [...change.putVendors, ...change.putEntries];
  const removed = [...change.removeVendorIds, ...change.removeEntryIds];
  return (
    (!change.settings || isSame(book.settings, change.settings)) &&
    put.every(record => isSame(stored.get(record.id), record)) &&
    removed.every(id => !stored.has(id))
  );
}
