import type { Entry, EntryDraft, Ledger, Vendor, VendorDraft } from './records';

/** The latest of some days or timestamps, or null if there are none. */
function latest(times: string[]): string | null {
  return times.length === 0 ? null : times.reduce((a, b) => (a > b ? a : b));
}

/** Later than any of the vendor's entries, even if the clock stood still or went back. */
function nextCreatedAt(entries: Entry[], now: Date): string {
  const newest = latest(entries.map(entry => entry.createdAt));
  const earliest = newest === null ? 0 : Date.parse(newest) + 1;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}

export function findEntry(ledger: Ledger, entryId: string): Entry | undefined {
  return ledger.entries.find(entry => entry.id === entryId);
}

export function vendorFromDraft(
  draft: VendorDraft,
  stored: Vendor | undefined,
  now: Date,
): Vendor {
  return {
    ...draft,
    createdAt: stored?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
    lastEntryAt: stored?.lastEntryAt ?? null,
  };
}

export function entryFromDraft(
  draft: EntryDraft,
  ledger: Ledger,
  now: Date,
): Entry {
  const stored = findEntry(ledger, draft.id);
  return {
    ...draft,
    createdAt: stored?.createdAt ?? nextCreatedAt(ledger.entries, now),
    updatedAt: now.toISOString(),
  };
}

function withEntries(vendor: Vendor, entries: Entry[], now: Date): Ledger {
  const lastEntryAt = latest(entries.map(entry => entry.date));
  return {
    vendor: { ...vendor, updatedAt: now.toISOString(), lastEntryAt },
    entries,
  };
}

/** The ledger after an entry is added or edited. */
export function withEntry(ledger: Ledger, saved: Entry, now: Date): Ledger {
  const others = ledger.entries.filter(entry => entry.id !== saved.id);
  return withEntries(ledger.vendor, [...others, saved], now);
}

export function withoutEntry(
  ledger: Ledger,
  entryId: string,
  now: Date,
): Ledger {
  const others = ledger.entries.filter(entry => entry.id !== entryId);
  return withEntries(ledger.vendor, others, now);
}
