import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import type {Catalog} from '../../src/domain/cards/catalog';
import type {StoredData} from '../../src/domain/storedData/collections';
import type {ColorScheme} from '../../src/theme/tokens';
import {createAppPage} from '../automation/browser';
import {DATABASE_NAME, OBJECT_STORE_NAME} from '../preview/browserStorage';
import {createDeviceEmulator, DEVICES} from './devices';
import type {Scene} from './scene';

// Covers a layout pass, the images that it requests and the longest entering animation.
const RENDER_DELAY_MS = 600;

export interface RunOptions {
  browser: Browser;
  previewUrl: string;
  catalog: Catalog;
  deviceNames: string[];
  themes: ColorScheme[];
  scale: number;
  outputDirectory: string;
}

async function writeBrowserStorage(page: Page, data: Partial<StoredData>): Promise<void> {
  const entries = Object.entries(data).map(([key, records]) => [key, JSON.stringify(records)]);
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

/** Resolves to the problems that the scene met: a failed step, console errors and warnings. */
export async function runScene(scene: Scene, options: RunOptions): Promise<string[]> {
  const {browser, previewUrl, catalog, deviceNames, themes, scale, outputDirectory} = options;
  const {page, consoleMessages} = await createAppPage(browser, scale);
  const emulateDevice = await createDeviceEmulator(page);

  async function capture(stateName: string): Promise<void> {
    for (const deviceName of deviceNames) {
      await emulateDevice(DEVICES[deviceName]);
      for (const theme of themes) {
        await page.emulateMedia({colorScheme: theme});
        await page.waitForTimeout(RENDER_DELAY_MS);
        const fileName = `${scene.name}-${stateName}.png`;
        await page.screenshot({
          path: path.join(outputDirectory, `${deviceName}-${theme}`, fileName),
        });
      }
    }
    await emulateDevice(DEVICES.phone);
  }

  try {
    // Any page of the preview's origin can write its storage.
    await page.goto(`${previewUrl}health`);
    await writeBrowserStorage(page, scene.getData?.(catalog, new Date()) ?? {});
    await emulateDevice(DEVICES.phone);
    await scene.prepare?.(page);
    await page.goto(previewUrl);
    await scene.run({page, catalog, capture});
  } catch (error) {
    consoleMessages.push(String(error));
    await page.screenshot({path: path.join(outputDirectory, `${scene.name}-failure.png`)});
  }
  await page.close();
  return [...new Set(consoleMessages)];
}
