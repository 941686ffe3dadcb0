import type { Entry, Settings, Vendor } from '../../domain/records';
import type { Storage } from '../../services/storage';
import { SETTINGS_KEY, settingsToJson } from './format';
import { pageKey, PAGES_PER_CALL, type ListName } from './pages';
import type { Counts } from './recordGuards';

export interface Restoring {
  addPage(list: ListName, records: Vendor[] | Entry[]): Promise<void>;
  /** Writes the pages that still wait for a full batch. */
  flush(): Promise<void>;
}

/** The counts go first, so the book does not open until its last page is stored. */
export async function startRestoring(
  storage: Storage,
  settings: Settings,
  counts: Counts,
): Promise<Restoring> {
  await storage.clear();
  await storage.setMany({
    [SETTINGS_KEY]: settingsToJson(settings, counts),
    vendors: '[]',
    entries: '[]',
  });

  const pagesAdded: Record<ListName, number> = { vendors: 0, entries: 0 };
  let batch: Record<string, string> = {};

  async function flush(): Promise<void> {
    if (Object.keys(batch).length > 0) {
      await storage.setMany(batch);
      batch = {};
    }
  }

  return {
    async addPage(list, records) {
      batch[pageKey(list, pagesAdded[list])] = JSON.stringify(records);
      pagesAdded[list] += 1;
      if (Object.keys(batch).length === PAGES_PER_CALL) {
        await flush();
      }
    },
    flush,
  };
}
