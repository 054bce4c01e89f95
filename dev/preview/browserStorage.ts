import {createStore, get, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/AppServices';

export const DATABASE_NAME = 'runetally';
export const OBJECT_STORE_NAME = 'values';

/** IndexedDB, where `setMany` is one transaction, as it is on the phone. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, OBJECT_STORE_NAME);
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    getAllKeys: () => keys<string>(store),
    setMany: entries => setMany(Object.entries(entries), store),
  };
}
