import type { Book } from '../../domain/records';
import type { Storage } from '../../services/storage';
import { NOTHING_STORED, SETTINGS_KEY, type StoredBook } from './format';
import { groupIntoLedgers } from './groupIntoLedgers';
import { changedPages, type Pages } from './pages';
import { readStoredBook } from './readStoredBook';

/** Knows which page holds each record. Wait for one call before the next. */
export interface BookStorage {
  read(): Promise<Book>;
  /** Stores a change as one atomic write of the keys that it touches. */
  write(change: (stored: StoredBook) => Partial<StoredBook>): Promise<void>;
  clear(): Promise<void>;
}

/** Both lists are stored from the first write on, so a missing one is damage. */
function withFirstPage<Item>(pages: Pages<Item>): Pages<Item> {
  return pages.length > 0 ? pages : [[]];
}

export function createBookStorage(storage: Storage): BookStorage {
  let stored = NOTHING_STORED;

  return {
    async read() {
      stored = await readStoredBook(storage);
      return { settings: stored.settings, ledgers: groupIntoLedgers(stored) };
    },

    async write(change) {
      const next: StoredBook = {
        settings: stored.settings,
        vendors: withFirstPage(stored.vendors),
        entries: withFirstPage(stored.entries),
        ...change(stored),
      };
      const values = {
        ...changedPages('vendors', stored.vendors, next.vendors),
        ...changedPages('entries', stored.entries, next.entries),
      };
      if (next.settings !== stored.settings) {
        values[SETTINGS_KEY] = JSON.stringify(next.settings);
      }
      await storage.setMany(values);
      stored = next;
    },

    async clear() {
      await storage.clear();
      stored = NOTHING_STORED;
    },
  };
}
