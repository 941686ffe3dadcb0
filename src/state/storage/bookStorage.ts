import type { Change } from '../../domain/applyChange';
import type { Book } from '../../domain/records';
import type { Storage } from '../../services/storage';
import {
  NOTHING_STORED,
  SCHEMA_VERSION,
  SETTINGS_KEY,
  type StoredBook,
} from './format';
import { groupIntoLedgers } from './groupIntoLedgers';
import { changedPages, pageOf, type Page } from './pages';
import { entryPagesAfter, vendorPagesAfter } from './placement';
import { readStoredBook } from './readStoredBook';

/** Knows which page holds each record. Wait for one call before the next. */
export interface BookStorage {
  read(): Promise<Book>;
  /** Stores a change to `book` as one atomic write of the keys that it touches. */
  write(change: Change, book: Book): Promise<void>;
  clear(): Promise<void>;
}

/** Both lists are stored from the first write on, so a missing one is damage. */
function withFirstPage<Item>(pages: Page<Item>[]): Page<Item>[] {
  return pages.length > 0 ? pages : [pageOf<never>([])];
}

export function createBookStorage(storage: Storage): BookStorage {
  let stored = NOTHING_STORED;

  return {
    async read() {
      stored = await readStoredBook(storage);
      return { settings: stored.settings, ledgers: groupIntoLedgers(stored) };
    },

    async write(change, { ledgers }) {
      const next: StoredBook = {
        settings: change.settings ?? stored.settings,
        vendors: withFirstPage(vendorPagesAfter(stored.vendors, change)),
        entries: withFirstPage(
          entryPagesAfter(stored.entries, change, ledgers),
        ),
      };
      const values = {
        ...changedPages('vendors', stored.vendors, next.vendors),
        ...changedPages('entries', stored.entries, next.entries),
      };
      if (change.settings) {
        values[SETTINGS_KEY] = JSON.stringify({
          ...change.settings,
          schemaVersion: SCHEMA_VERSION,
        });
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
