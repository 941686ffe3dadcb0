import { idsOf, outgoingEntries, type Change } from '../../domain/applyChange';
import { groupBy } from '../../domain/lists';
import type { Entry, Ledgers } from '../../domain/records';
import type { StoredPages } from './format';
import { PAGE_SIZE, withAdded, withoutIds, type Pages } from './pages';

/** Both lists are stored from the first write on, so a missing one is damage. */
function withFirstPage<Item>(pages: Pages<Item>): Pages<Item> {
  return pages.length > 0 ? pages : [[]];
}

/**
 * Small vendors share pages, and one with a page's worth of entries gets its own.
 * Spread over the whole book, its entries could take more keys to delete than
 * Android allows in one write.
 */
function withEntriesOf(
  vendorId: string,
  entries: Entry[],
  pages: Pages<Entry>,
  ledgers: Ledgers,
): Pages<Entry> {
  const entryCountOf = (id: string): number => ledgers[id]?.entries.length ?? 0;
  const isShared = (page: Entry[]): boolean =>
    page.length === 0 ||
    page.some(entry => entryCountOf(entry.vendorId) < PAGE_SIZE);
  const isItsOwn = (page: Entry[]): boolean =>
    page.every(entry => entry.vendorId === vendorId);
  const isSmall = entryCountOf(vendorId) + entries.length <= PAGE_SIZE;
  return withAdded(pages, entries, isSmall ? isShared : isItsOwn);
}

/** Looks only on their vendors' pages, since a whole book takes too long. */
function withoutEntries(stored: StoredPages, entries: Entry[]): Pages<Entry> {
  const vendorIds = [...new Set(entries.map(entry => entry.vendorId))];
  const isTheirs = (index: number): boolean =>
    vendorIds.some(id => stored.pagesByVendor.get(id)?.has(index));
  return withoutIds(stored.entries, idsOf(entries), isTheirs);
}

/** The pages after a change to `ledgers`. */
export function pagesAfter(
  stored: StoredPages,
  change: Change,
  ledgers: Ledgers,
): StoredPages {
  const { putVendors, putEntries, removeVendorIds } = change;
  const keptVendors = withoutIds(stored.vendors, [
    ...removeVendorIds,
    ...idsOf(putVendors),
  ]);

  const pagesByVendor = new Map(stored.pagesByVendor);
  let entries = withoutEntries(stored, outgoingEntries(ledgers, change));
  groupBy(putEntries, entry => entry.vendorId).forEach((added, vendorId) => {
    const before = entries;
    entries = withEntriesOf(vendorId, added, before, ledgers);
    const filled = [...entries.keys()].filter(
      index => entries[index] !== before[index],
    );
    pagesByVendor.set(
      vendorId,
      new Set([...(pagesByVendor.get(vendorId) ?? []), ...filled]),
    );
  });

  return {
    vendors: withFirstPage(withAdded(keptVendors, putVendors)),
    entries: withFirstPage(entries),
    pagesByVendor,
  };
}
