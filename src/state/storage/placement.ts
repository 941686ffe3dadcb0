import type { Entry } from '../../domain/records';
import { PAGE_SIZE } from './pages';

/**
 * Which pages suit a vendor's new entry. Small vendors share pages, and one with
 * a page's worth of entries gets its own. Spread over the whole book, its entries
 * could take more keys to delete than Android allows in one write.
 */
export function pagesSuiting(
  vendorId: string,
  entryCountOf: (vendorId: string) => number,
): (page: Entry[]) => boolean {
  const isSmall = (id: string): boolean => entryCountOf(id) < PAGE_SIZE;
  if (isSmall(vendorId)) {
    return page =>
      page.length === 0 || page.some(entry => isSmall(entry.vendorId));
  }
  return page => page.every(entry => entry.vendorId === vendorId);
}
