/**
 * A stored list is cut into pages, because Android cannot read back one value
 * of over about 2 MB. These functions leave an untouched page as the same
 * array, which is how `changedPages` knows what to write.
 */
export type Pages<Item> = Item[][];

export type ListName = 'vendors' | 'entries';

export const PAGE_SIZE = 250;

export function pageKey(list: ListName, index: number): string {
  return index === 0 ? list : `${list}.${index}`;
}

/** Adds an item to the first page with room, or to a new page. */
export function withAdded<Item>(pages: Pages<Item>, item: Item): Pages<Item> {
  const roomy = pages.find(page => page.length < PAGE_SIZE);
  return roomy
    ? pages.map(page => (page === roomy ? [...page, item] : page))
    : [...pages, [item]];
}

export function withReplaced<Item extends { id: string }>(
  pages: Pages<Item>,
  item: Item,
): Pages<Item> {
  const isOld = ({ id }: Item): boolean => id === item.id;
  return pages.map(page =>
    page.some(isOld) ? page.map(old => (isOld(old) ? item : old)) : page,
  );
}

/** An emptied page stays, so a gap in the page numbers always means damage. */
export function withRemoved<Item>(
  pages: Pages<Item>,
  shouldGo: (item: Item) => boolean,
): Pages<Item> {
  return pages.map(page =>
    page.some(shouldGo) ? page.filter(item => !shouldGo(item)) : page,
  );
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
