import type {Page} from 'playwright-core';
import type {Catalog} from '../../src/domain/cards/catalog';
import type {StoredData} from '../../src/domain/storedData/collections';

export interface SceneContext {
  page: Page;
  catalog: Catalog;
  /** Saves the current state as `<scene>-<stateName>` in every selected size and theme. */
  captureState(stateName: string): Promise<void>;
}

/** One sequence of steps in the app, from its launch on Home. */
export interface Scene {
  name: string;
  /** What the device has stored before the launch. */
  getData?(catalog: Catalog, now: Date): Partial<StoredData>;
  /** Runs before the launch, for example to block requests. */
  prepare?(page: Page): Promise<unknown>;
  run(context: SceneContext): Promise<void>;
}
