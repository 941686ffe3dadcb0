import { idsOf } from '../../domain/applyChange';
import { inBatchesOf } from '../../domain/lists';
import type { Book } from '../../domain/records';
import type { Storage } from '../../services/storage';
import {
  NO_PAGES,
  parseValue,
  SETTINGS_KEY,
  settingsFromJson,
  UnreadableBookError,
  type StoredPages,
} from './format';
import {
  gather,
  pagesByVendorOf,
  startGathering,
  wholeLedgers,
} from './gathering';
import { pageKey, PAGES_PER_CALL, type ListName, type Pages } from './pages';
import { isEntry, isVendor } from './recordGuards';

function pageKeysOf(list: ListName, storedKeys: string[]): string[] {
  const found = new Set(storedKeys.filter(key => key.split('.')[0] === list));
  const expected = Array.from(found, (_key, index) => pageKey(list, index));
  if (found.size === 0 || !expected.every(key => found.has(key))) {
    throw new UnreadableBookError('incomplete');
  }
  return expected;
}

function hasRepeatedPage(pages: Pages<{ id: string }>): boolean {
  const firstIds = idsOf(pages.flatMap(page => page.slice(0, 1)));
  return new Set(firstIds).size < firstIds.length;
}

async function readPages<Item extends { id: string }>(
  storage: Storage,
  keys: string[],
  isItem: (value: unknown) => value is Item,
  onPage?: (page: Item[], index: number) => void,
): Promise<Pages<Item>> {
  const pages: Pages<Item> = [];
  for (const batch of inBatchesOf(PAGES_PER_CALL, keys)) {
    const values = await storage.getMany(batch);
    for (const key of batch) {
      const page = parseValue(values[key]);
      if (!Array.isArray(page) || !page.every(isItem)) {
        throw new UnreadableBookError('damaged');
      }
      onPage?.(page, pages.length);
      pages.push(page);
    }
  }
  if (hasRepeatedPage(pages)) {
    throw new UnreadableBookError('damaged');
  }
  return pages;
}

/** Gives the whole book or throws. Bad data never counts as an empty book. */
export async function readStoredBook(
  storage: Storage,
): Promise<{ book: Book; pages: StoredPages }> {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    return { book: { settings: null, ledgers: {} }, pages: NO_PAGES };
  }
  const { settings, counts } = keys.includes(SETTINGS_KEY)
    ? settingsFromJson((await storage.getMany([SETTINGS_KEY]))[SETTINGS_KEY])
    : { settings: null, counts: null };
  const vendors = await readPages(
    storage,
    pageKeysOf('vendors', keys),
    isVendor,
  );
  const gathering = startGathering(vendors.flat());
  const entries = await readPages(
    storage,
    pageKeysOf('entries', keys),
    isEntry,
    (page, index) => gather(gathering, page, index),
  );
  return {
    book: { settings, ledgers: wholeLedgers(gathering, counts) },
    pages: { vendors, entries, pagesByVendor: pagesByVendorOf(gathering) },
  };
}
