import { clear, createStore, getMany, keys, setMany } from 'idb-keyval';
import type { Storage } from '../../src/services/storage';

export function createBrowserStorage(database: string): Storage {
  const store = createStore(database, 'keyval');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(wanted) {
      const values = await getMany<string | undefined>(wanted, store);
      return Object.fromEntries(
        wanted.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: values => setMany(Object.entries(values), store),
    clear: () => clear(store),
  };
}
