import {buildCatalog} from '../../src/domain/cards/catalog';
import type {KeyValueStorage} from '../../src/services/AppServices';
import {writeStoredData} from '../../test/storedData';
import {buildDemoData} from '../demo/demoData';
import {createBrowserStorage, DATABASE_NAME} from './browserStorage';

/** Storage apart from the preview's own, filled once for each catalog that the server offers. */
export async function createDemoStorage(): Promise<KeyValueStorage> {
  const response = await fetch('/cards');
  if (!response.ok) {
    throw new Error(`?demo needs the API server, but GET /cards answered ${response.status}`);
  }
  const storage = createBrowserStorage(`${DATABASE_NAME}-demo-${response.headers.get('etag')}`);
  if ((await storage.getAllKeys()).length === 0) {
    await writeStoredData(storage, buildDemoData(buildCatalog(await response.json()), new Date()));
  }
  return storage;
}
