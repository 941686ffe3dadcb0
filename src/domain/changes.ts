// Each thing that a user can do to the book, as a Change.
import {
  idsOf,
  ledgerAfter,
  NO_CHANGE,
  outgoingEntries,
  touchedLedgers,
  type Change,
} from './applyChange';
import { lastDayOf } from './entryOrder';
import type {
  Book,
  Entry,
  EntryDraft,
  Ledger,
  SettingsDraft,
  VendorDraft,
} from './records';

const LAST_SANE_INSTANT = Date.UTC(9999, 0);

export function findEntry(ledger: Ledger, entryId: string): Entry | undefined {
  return ledger.entries.find(entry => entry.id === entryId);
}

function requireLedger({ ledgers }: Book, vendorId: string): Ledger {
  if (!ledgers[vendorId]) {
    throw new Error('The vendor has been deleted');
  }
  return ledgers[vendorId];
}

/** The stored entry that a draft edits. Only a move has to look past the first ledger. */
function requireEntry(book: Book, { id, vendorId }: EntryDraft): Entry {
  for (const ledger of [
    requireLedger(book, vendorId),
    ...Object.values(book.ledgers),
  ]) {
    const entry = findEntry(ledger, id);
    if (entry) {
      return entry;
    }
  }
  throw new Error('The entry has been deleted');
}

/** Later than any of the entries, even if the clock stood still or went back. */
function instantAfter(entries: Entry[], now: Date): string {
  const nowText = now.toISOString();
  const instant = entries
    .filter(entry => entry.createdAt >= nowText)
    .map(entry => Date.parse(entry.createdAt) + 1)
    // A garbled timestamp gives NaN, and is left out here too.
    .filter(time => time < LAST_SANE_INSTANT)
    .reduce((a, b) => Math.max(a, b), now.getTime());
  return new Date(instant).toISOString();
}

/** Completes a change of entries with the vendors whose activity it moves. */
function touching(ledgers: Ledger[], change: Change, now: Date): Change {
  const putVendors = [...new Set(ledgers)].map(ledger => ({
    ...ledger.vendor,
    updatedAt: now.toISOString(),
    lastEntryAt: lastDayOf(ledgerAfter(ledger, change)),
  }));
  return { ...change, putVendors };
}

export function savingSettings(
  { settings }: Book,
  draft: SettingsDraft,
  now: Date,
): Change {
  const atSetup = { createdAt: now.toISOString(), lastBackupAt: null };
  return { ...NO_CHANGE, settings: { ...(settings ?? atSetup), ...draft } };
}

export function notingBackup({ settings }: Book, lastBackupAt: string): Change {
  return settings
    ? { ...NO_CHANGE, settings: { ...settings, lastBackupAt } }
    : NO_CHANGE;
}

export function savingVendor(
  book: Book,
  draft: VendorDraft,
  now: Date,
): Change {
  const stored = book.ledgers[draft.id]?.vendor;
  const vendor = {
    ...draft,
    createdAt: stored?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
    lastEntryAt: stored?.lastEntryAt ?? null,
  };
  return { ...NO_CHANGE, putVendors: [vendor] };
}

export function deletingVendor(book: Book, vendorId: string): Change {
  return {
    ...NO_CHANGE,
    removeVendorIds: [vendorId],
    removeEntryIds: idsOf(book.ledgers[vendorId]?.entries ?? []),
  };
}

/** The entries count as entered in the order given. */
export function addingEntries(
  book: Book,
  drafts: EntryDraft[],
  now: Date,
  removeEntryIds: string[] = [],
): Change {
  const ledgers = drafts.map(draft => requireLedger(book, draft.vendorId));
  const putEntries: Entry[] = [];
  drafts.forEach((draft, index) => {
    const createdAt = instantAfter(
      ledgers[index].entries.concat(putEntries),
      now,
    );
    putEntries.push({ ...draft, createdAt, updatedAt: now.toISOString() });
  });
  return touching(ledgers, { ...NO_CHANGE, putEntries, removeEntryIds }, now);
}

/** A draft that names another vendor moves the entry there. */
export function editingEntry(book: Book, draft: EntryDraft, now: Date): Change {
  const stored = requireEntry(book, draft);
  const entry = {
    ...draft,
    createdAt: stored.createdAt,
    updatedAt: now.toISOString(),
  };
  const ledgers = [stored, draft].map(({ vendorId }) =>
    requireLedger(book, vendorId),
  );
  return touching(ledgers, { ...NO_CHANGE, putEntries: [entry] }, now);
}

export function deletingEntry(
  book: Book,
  { id, vendorId }: Entry,
  now: Date,
): Change {
  return touching(
    [requireLedger(book, vendorId)],
    { ...NO_CHANGE, removeEntryIds: [id] },
    now,
  );
}

/** Puts back the very records that a change replaced or removed. */
export function undoing({ ledgers }: Book, change: Change): Change {
  return {
    ...NO_CHANGE,
    putVendors: touchedLedgers(ledgers, change).map(ledger => ledger.vendor),
    putEntries: outgoingEntries(ledgers, change),
  };
}
