import { idsOf } from '../../domain/applyChange';
import { inBatchesOf } from '../../domain/lists';

interface StoredRecord {
  id: string;
}

/**
 * A stored list is cut into pages, because Android cannot read back one value
 * of over about 2 MB. These functions leave an untouched page as the same
 * object, which is how `changedPages` knows what to write. An emptied page
 * stays, so a gap in the page numbers always means damage.
 */
export interface Page<Item> {
  items: Item[];
  ids: string[];
}

export type ListName = 'vendors' | 'entries';

export const PAGE_SIZE = 250;

// For this many ids or fewer, `includes` searches a large book faster than a Set.
const FEW_IDS = 10;

export function pageKey(list: ListName, index: number): string {
  return index === 0 ? list : `${list}.${index}`;
}

export function pageOf<Item extends StoredRecord>(items: Item[]): Page<Item> {
  return { items, ids: idsOf(items) };
}

export function countItems(pages: Page<unknown>[]): number {
  return pages.reduce((count, page) => count + page.items.length, 0);
}

export function withoutIds<Item extends StoredRecord>(
  pages: Page<Item>[],
  ids: string[],
): Page<Item>[] {
  const outgoing = new Set(ids);
  const holdsOne = (page: Page<Item>): boolean =>
    ids.length <= FEW_IDS
      ? ids.some(id => page.ids.includes(id))
      : page.ids.some(id => outgoing.has(id));
  return pages.map(page =>
    holdsOne(page)
      ? pageOf(page.items.filter(item => !outgoing.has(item.id)))
      : page,
  );
}

/** Fills the pages that have room and suit the items, and then starts new ones. */
export function withAdded<Item extends StoredRecord>(
  pages: Page<Item>[],
  items: Item[],
  suits: (onPage: Item[]) => boolean = () => true,
): Page<Item>[] {
  const waiting = [...items];
  const filled = pages.map(page => {
    const room = Math.min(PAGE_SIZE - page.items.length, waiting.length);
    return room > 0 && suits(page.items)
      ? pageOf([...page.items, ...waiting.splice(0, room)])
      : page;
  });
  return [...filled, ...inBatchesOf(PAGE_SIZE, waiting).map(pageOf)];
}

/** The JSON of each page that differs, by its key. */
export function changedPages<Item>(
  list: ListName,
  before: Page<Item>[],
  after: Page<Item>[],
): Record<string, string> {
  const values: Record<string, string> = {};
  after.forEach((page, index) => {
    if (page !== before[index]) {
      values[pageKey(list, index)] = JSON.stringify(page.items);
    }
  });
  return values;
}
