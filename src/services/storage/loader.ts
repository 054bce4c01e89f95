import {COLLECTION_NAMES, type CollectionName} from '../../domain/storedData/collections';
import {
  getPendingMigrations,
  getSchemaVersion,
  type Migration,
} from '../../domain/storedData/migrations';
import type {KeyValueStorage} from '../AppServices';
import {findFreeCorruptKey} from './corruptValues';
import {readPages} from './reader';
import type {Writer} from './writer';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Reads stored data, and queues the writes that repair or migrate it. */
interface Loader {
  /** Migrates older data. Resolves to `false`, and queues nothing, if the data is newer. */
  prepareSchema(): Promise<boolean>;
  readCollection(name: CollectionName): Promise<unknown[]>;
}

interface LoaderOptions {
  storage: KeyValueStorage;
  writer: Writer;
  migrations: readonly Migration[];
  onCorruptValue: () => void;
}

export function createLoader({storage, writer, migrations, onCorruptValue}: LoaderOptions): Loader {
  const currentVersion = getSchemaVersion(migrations);

  async function keepCorruptValue(key: string, text: string): Promise<Record<string, string>> {
    onCorruptValue();
    return {[await findFreeCorruptKey(storage, key)]: text};
  }

  /** Returns the pages with the entries that replace those that are corrupt or migrated. */
  async function readAndRepairPages(
    name: CollectionName,
    pendingMigrations: readonly Migration[],
  ): Promise<{pages: unknown[][]; repairEntries: Record<string, string>}> {
    const pages = await readPages(storage, name, pendingMigrations);
    const repairEntries: Record<string, string> = {};
    for (const {key, records, corruptText} of pages) {
      if (corruptText !== null) {
        Object.assign(repairEntries, await keepCorruptValue(key, corruptText));
      }
      if (corruptText !== null || pendingMigrations.length > 0) {
        repairEntries[key] = JSON.stringify(records);
      }
    }
    return {pages: pages.map(page => page.records), repairEntries};
  }

  async function migrateStorage(storedVersion: number): Promise<void> {
    const pendingMigrations = getPendingMigrations(migrations, storedVersion);
    const entries = {[SCHEMA_VERSION_KEY]: String(currentVersion)};
    for (const name of COLLECTION_NAMES) {
      Object.assign(entries, (await readAndRepairPages(name, pendingMigrations)).repairEntries);
    }
    await storage.setMany(entries);
  }

  return {
    async prepareSchema() {
      const versionText = await storage.getItem(SCHEMA_VERSION_KEY);
      if (versionText === null || !/^[1-9]\d*$/.test(versionText)) {
        writer.queueEntries({
          ...(versionText !== null && (await keepCorruptValue(SCHEMA_VERSION_KEY, versionText))),
          [SCHEMA_VERSION_KEY]: String(currentVersion),
        });
        return true;
      }
      const storedVersion = Number(versionText);
      if (storedVersion < currentVersion) {
        await migrateStorage(storedVersion);
      }
      return storedVersion <= currentVersion;
    },

    async readCollection(name) {
      const {pages, repairEntries} = await readAndRepairPages(name, []);
      writer.trackPages(name, pages);
      writer.queueEntries(repairEntries);
      return ([] as unknown[]).concat(...pages);
    },
  };
}
