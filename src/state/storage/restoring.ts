import type { Entry, Settings, Vendor } from '../../domain/records';
import type { Storage } from '../../services/storage';
import { SETTINGS_KEY, settingsToJson } from './format';
import { pageKey, PAGES_PER_CALL, type ListName } from './pages';
import type { Counts } from './recordGuards';

/** A book that is read a part at a time. Each part is small enough for a page. */
export interface IncomingBook {
  header: Counts & { settings: Settings };
  nextPage: () => Promise<{
    list: ListName;
    records: Vendor[] | Entry[];
  } | null>;
}

/** The counts go first, so the book does not open until its last page is stored. */
export async function replaceStoredBook(
  storage: Storage,
  { header, nextPage }: IncomingBook,
): Promise<void> {
  await storage.clear();
  await storage.setMany({
    [SETTINGS_KEY]: settingsToJson(header.settings, header),
    vendors: '[]',
    entries: '[]',
  });

  const pagesAdded: Record<ListName, number> = { vendors: 0, entries: 0 };
  let page = await nextPage();
  while (page) {
    const batch: Record<string, string> = {};
    while (page && Object.keys(batch).length < PAGES_PER_CALL) {
      batch[pageKey(page.list, pagesAdded[page.list])] = JSON.stringify(
        page.records,
      );
      pagesAdded[page.list] += 1;
      page = await nextPage();
    }
    await storage.setMany(batch);
  }
}
