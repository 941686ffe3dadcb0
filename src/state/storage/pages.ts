import { inBatchesOf } from '../../domain/lists';

/**
 * A stored list is cut into pages, because Android cannot read back one value
 * of over about 2 MB. These functions leave an untouched page as the same
 * array, which is how `changedPages` knows what to write. An emptied page
 * stays, so a gap in the page numbers always means damage.
 */
export type Pages<Item> = Item[][];

export type ListName = 'vendors' | 'entries';

export const PAGE_SIZE = 250;

// Well under Android's 999 keys, and few enough that their raw text stays small.
export const PAGES_PER_CALL = 25;

export function pageKey(list: ListName, index: number): string {
  return index === 0 ? list : `${list}.${index}`;
}

export function countItems(pages: Pages<unknown>): number {
  return pages.reduce((count, page) => count + page.length, 0);
}

export function withoutIds<Item extends { id: string }>(
  pages: Pages<Item>,
  ids: string[],
  mayHoldOne: (pageIndex: number) => boolean = () => true,
): Pages<Item> {
  const outgoing = new Set(ids);
  const stays = (item: Item): boolean => !outgoing.has(item.id);
  return pages.map((page, index) =>
    mayHoldOne(index) && !page.every(stays) ? page.filter(stays) : page,
  );
}

/** Fills the pages that have room and suit the items, and then starts new ones. */
export function withAdded<Item>(
  pages: Pages<Item>,
  items: Item[],
  suits: (page: Item[]) => boolean = () => true,
): Pages<Item> {
  const waiting = [...items];
  const filled = pages.map(page => {
    const room = Math.min(PAGE_SIZE - page.length, waiting.length);
    return room > 0 && suits(page)
      ? [...page, ...waiting.splice(0, room)]
      : page;
  });
  return [...filled, ...inBatchesOf(PAGE_SIZE, waiting)];
}

/** The JSON of each page that differs, by its key. */
export function changedPages<Item>(
  list: ListName,
  before: Pages<Item>,
  after: Pages<Item>,
): Record<string, string> {
  const values: Record<string, string> = {};
  after.forEach((page, index) => {
    if (page !== before[index]) {
      values[pageKey(list, index)] = JSON.stringify(page);
    }
  });
  return values;
}
