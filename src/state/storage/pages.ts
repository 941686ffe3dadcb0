/**
 * A stored list is cut into pages, because Android cannot read back one value
 * of over about 2 MB. These functions leave an untouched page as the same
 * array, which is how `changedPages` knows what to write. An emptied page
 * stays, so a gap in the page numbers always means damage.
 */
export type Pages<Item> = Item[][];

export type ListName = 'vendors' | 'entries';

export const PAGE_SIZE = 250;

export function pageKey(list: ListName, index: number): string {
  return index === 0 ? list : `${list}.${index}`;
}

/** Finds the record by identity: the store holds the very objects that the pages do. */
function withSwapped<Item>(
  pages: Pages<Item>,
  old: Item,
  replacements: Item[],
): Pages<Item> {
  const holder = pages.find(page => page.includes(old));
  if (!holder) {
    throw new Error('The record is on no stored page');
  }
  const changed = [...holder];
  changed.splice(holder.indexOf(old), 1, ...replacements);
  return pages.map(page => (page === holder ? changed : page));
}

/** Puts a record in place of its `old` self, or else on the first page with room that suits it. */
export function withSaved<Item>(
  pages: Pages<Item>,
  item: Item,
  old: Item | undefined,
  suits: (page: Item[]) => boolean = () => true,
): Pages<Item> {
  if (old) {
    return withSwapped(pages, old, [item]);
  }
  const roomy = pages.find(page => page.length < PAGE_SIZE && suits(page));
  return roomy
    ? pages.map(page => (page === roomy ? [...page, item] : page))
    : [...pages, [item]];
}

export function withoutOne<Item>(pages: Pages<Item>, old: Item): Pages<Item> {
  return withSwapped(pages, old, []);
}

export function withoutEvery<Item>(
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
