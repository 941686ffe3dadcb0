import { idsOf, outgoingEntryIds, type Change } from '../../domain/applyChange';
import { groupBy } from '../../domain/lists';
import type { Entry, Ledgers, Vendor } from '../../domain/records';
import { PAGE_SIZE, withAdded, withoutIds, type Page } from './pages';

export function vendorPagesAfter(
  pages: Page<Vendor>[],
  { putVendors, removeVendorIds }: Change,
): Page<Vendor>[] {
  const kept = withoutIds(pages, [...removeVendorIds, ...idsOf(putVendors)]);
  return withAdded(kept, putVendors);
}

/**
 * Small vendors share pages, and one with a page's worth of entries gets its own.
 * Spread over the whole book, its entries could take more keys to delete than
 * Android allows in one write.
 */
export function entryPagesAfter(
  pages: Page<Entry>[],
  change: Change,
  ledgers: Ledgers,
): Page<Entry>[] {
  const countOf = (vendorId: string): number =>
    ledgers[vendorId]?.entries.length ?? 0;
  const isShared = (page: Entry[]): boolean =>
    page.length === 0 ||
    page.some(entry => countOf(entry.vendorId) < PAGE_SIZE);

  let placed = withoutIds(pages, outgoingEntryIds(change));
  groupBy(change.putEntries, entry => entry.vendorId).forEach(
    (entries, vendorId) => {
      const isSmall = countOf(vendorId) + entries.length <= PAGE_SIZE;
      const isItsOwn = (page: Entry[]): boolean =>
        page.every(entry => entry.vendorId === vendorId);
      placed = withAdded(placed, entries, isSmall ? isShared : isItsOwn);
    },
  );
  return placed;
}
