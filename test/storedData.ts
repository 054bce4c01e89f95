import {
  COLLECTION_NAMES,
  type CollectionName,
  type StoredData,
} from '../src/domain/storedData/collections';
import type {KeyValueStorage} from '../src/services/AppServices';
import {createDatabase} from '../src/services/storage/database';

/** Stores `data` as the app would. */
export async function writeStoredData(storage: KeyValueStorage, data: Partial<StoredData>) {
  const database = createDatabase(storage);
  await database.update(Object.keys(data) as CollectionName[], () => data);
  await database.flush();
}

/** What the next launch would load. */
export function readStoredData(storage: {clone(): KeyValueStorage}) {
  return createDatabase(storage.clone()).load(COLLECTION_NAMES);
}
