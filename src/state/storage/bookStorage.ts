import type { Change } from '../../domain/applyChange';
import type { Book } from '../../domain/records';
import type { Storage } from '../../services/storage';
import { countsOf, NO_PAGES, SETTINGS_KEY, settingsToJson } from './format';
import { changedPages } from './pages';
import { pagesAfter } from './placement';
import { readStoredBook } from './readStoredBook';
import { replaceStoredBook, type IncomingBook } from './restoring';

/** Knows which page holds each record. Wait for one call before the next. */
export interface BookStorage {
  read(): Promise<Book>;
  /** Stores a change to `book` as one atomic write of the keys that it touches. */
  write(change: Change, book: Book): Promise<void>;
  /** Replaces all that is stored. Read the book again before the next write. */
  restore(incoming: IncomingBook): Promise<void>;
  clear(): Promise<void>;
}

export function createBookStorage(storage: Storage): BookStorage {
  let stored = NO_PAGES;

  return {
    async read() {
      const { book, pages } = await readStoredBook(storage);
      stored = pages;
      return book;
    },

    async write(change, book) {
      const settings = change.settings ?? book.settings;
      if (!settings) {
        throw new Error('The book has not been set up');
      }
      const next = pagesAfter(stored, change, book.ledgers);
      await storage.setMany({
        [SETTINGS_KEY]: settingsToJson(settings, countsOf(next)),
        ...changedPages('vendors', stored.vendors, next.vendors),
        ...changedPages('entries', stored.entries, next.entries),
      });
      stored = next;
    },

    restore: incoming => replaceStoredBook(storage, incoming),

    async clear() {
      await storage.clear();
      stored = NO_PAGES;
    },
  };
}
