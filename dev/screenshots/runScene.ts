import path from 'node:path';
import type {Browser} from 'playwright-core';
import type {Catalog} from '../../src/domain/cards/catalog';
import type {ColorScheme} from '../../src/theme/tokens';
import {createAppPage} from '../automation/browser';
import {writeBrowserStorage} from '../automation/storage';
import {auditControls} from './auditControls';
import {createDeviceEmulator, DEVICES} from './devices';
import type {Scene} from './scene';

// Covers a layout pass, the images that it requests and the longest entering animation.
const RENDER_DELAY_MS = 600;

interface RunOptions {
  browser: Browser;
  previewUrl: string;
  catalog: Catalog;
  deviceNames: string[];
  themes: ColorScheme[];
  scale: number;
  outputDirectory: string;
}

/** Resolves to the problems that the scene met: a failed step, a faulty control, console output. */
export async function runScene(scene: Scene, options: RunOptions): Promise<string[]> {
  const {browser, previewUrl, catalog, deviceNames, themes, scale, outputDirectory} = options;
  const {page, consoleMessages} = await createAppPage(browser, scale);
  const problems: string[] = [];
  const emulateDevice = await createDeviceEmulator(page);

  async function captureState(stateName: string): Promise<void> {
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
      const controlFaults = await page.evaluate(auditControls);
      problems.push(...controlFaults.map(fault => `${deviceName}: ${fault}`));
    }
    await emulateDevice(DEVICES.phone);
  }

  try {
    const data = scene.getData?.(catalog, new Date()) ?? {};
    await writeBrowserStorage(
      page,
      previewUrl,
      Object.entries(data).map(([key, records]) => [key, JSON.stringify(records)]),
    );
    await emulateDevice(DEVICES.phone);
    // react-native-web misses a change of theme during the launch.
    await page.emulateMedia({colorScheme: themes[0]});
    await scene.prepare?.(page);
    await page.goto(previewUrl);
    await scene.run({page, catalog, captureState});
  } catch (error) {
    problems.push(String(error));
    await page.screenshot({path: path.join(outputDirectory, `${scene.name}-failure.png`)});
  }
  await page.close();
  return [...new Set([...problems, ...consoleMessages])];
}
