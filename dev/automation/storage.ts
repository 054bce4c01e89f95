import type {Page} from 'playwright-core';
import {DATABASE_NAME, OBJECT_STORE_NAME} from '../preview/browserStorage';

/** Fills the preview's storage, in a `page` that has not yet launched the app. */
export async function writeBrowserStorage(
  page: Page,
  previewUrl: string,
  entries: [key: string, value: string][],
): Promise<void> {
  // Any page of the preview's origin can write its storage.
  await page.goto(`${previewUrl}health`);
  await page.evaluate(
    storage =>
      new Promise(resolve => {
        const request = indexedDB.open(storage.databaseName);
        request.addEventListener('upgradeneeded', () => {
          const store = request.result.createObjectStore(storage.storeName);
          storage.entries.forEach(([key, value]) => store.put(value, key));
        });
        request.addEventListener('success', () => resolve(null));
      }),
    {databaseName: DATABASE_NAME, storeName: OBJECT_STORE_NAME, entries},
  );
}
