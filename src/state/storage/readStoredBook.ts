import { inBatchesOf } from '../../domain/lists';
import type { Settings } from '../../domain/records';
import type { Storage } from '../../services/storage';
import {
  isEntry,
  isFromNewerApp,
  isSettings,
  isVendor,
  NOTHING_STORED,
  SETTINGS_KEY,
  type StoredBook,
} from './format';
import { pageKey, pageOf, type ListName, type Page } from './pages';
import { UnreadableBookError } from './UnreadableBookError';

// Well under Android's 999, and few enough that the raw text stays small.
const KEYS_PER_READ = 25;

function parse(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    throw new UnreadableBookError('damaged');
  }
}

async function readSettings(storage: Storage): Promise<Settings> {
  const values = await storage.getMany([SETTINGS_KEY]);
  const settings = parse(values[SETTINGS_KEY]);
  if (isFromNewerApp(settings)) {
    throw new UnreadableBookError('newerVersion');
  }
  if (!isSettings(settings)) {
    throw new UnreadableBookError('damaged');
  }
  return settings;
}

function pageKeysOf(list: ListName, storedKeys: string[]): string[] {
  const found = new Set(storedKeys.filter(key => key.split('.')[0] === list));
  const expected = Array.from(found, (_key, index) => pageKey(list, index));
  if (found.size === 0 || !expected.every(key => found.has(key))) {
    throw new UnreadableBookError('incomplete');
  }
  return expected;
}

async function readPages<Item extends { id: string }>(
  storage: Storage,
  keys: string[],
  isItem: (value: unknown) => value is Item,
): Promise<Page<Item>[]> {
  const pages: Page<Item>[] = [];
  for (const batch of inBatchesOf(KEYS_PER_READ, keys)) {
    const values = await storage.getMany(batch);
    for (const key of batch) {
      const page = parse(values[key]);
      if (!Array.isArray(page) || !page.every(isItem)) {
        throw new UnreadableBookError('damaged');
      }
      pages.push(pageOf(page));
    }
  }
  return pages;
}

/** Gives the whole book or throws. Bad data never counts as an empty book. */
export async function readStoredBook(storage: Storage): Promise<StoredBook> {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    return NOTHING_STORED;
  }
  return {
    settings: keys.includes(SETTINGS_KEY) ? await readSettings(storage) : null,
    vendors: await readPages(storage, pageKeysOf('vendors', keys), isVendor),
    entries: await readPages(storage, pageKeysOf('entries', keys), isEntry),
  };
}
