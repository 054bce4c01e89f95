import type {CollectionName} from '../../domain/storedData/collections';
import type {KeyValueStorage} from '../AppServices';
import {getPageKey, planPages} from './pages';

/** Queues changes, and writes all of them in one atomic `setMany`. */
export interface Writer {
  /** Registers the pages of a collection as they were read. */
  trackPages(name: CollectionName, pages: unknown[][]): void;
  queueCollection(name: CollectionName, records: readonly unknown[]): void;
  queueEntries(entries: Record<string, string>): void;
  /** Writes all that is queued. After a failure it resolves to `false` and keeps the queue. */
  flush(): Promise<boolean>;
}

export function createWriter(storage: KeyValueStorage): Writer {
  const storedPages = new Map<CollectionName, unknown[][]>();
  let dirtyCollections = new Map<CollectionName, readonly unknown[]>();
  let dirtyEntries: Record<string, string> = {};
  let lastFlush = Promise.resolve(true);

  async function writeQueue(): Promise<boolean> {
    const collections = dirtyCollections;
    const entries = dirtyEntries;
    dirtyCollections = new Map();
    dirtyEntries = {};

    const plans = [...collections].map(([name, records]) => ({
      name,
      ...planPages(storedPages.get(name) ?? [], records),
    }));
    const batch = {...entries};
    for (const {name, changedPages} of plans) {
      changedPages.forEach((text, pageIndex) => (batch[getPageKey(name, pageIndex)] = text));
    }

    try {
      if (Object.keys(batch).length > 0) {
        await storage.setMany(batch);
      }
    } catch {
      dirtyCollections = new Map([...collections, ...dirtyCollections]);
      dirtyEntries = {...entries, ...dirtyEntries};
      return false;
    }
    plans.forEach(({name, pages}) => storedPages.set(name, pages));
    return true;
  }

  return {
    trackPages(name, pages) {
      storedPages.set(name, pages);
    },
    queueCollection(name, records) {
      dirtyCollections.set(name, records);
    },
    queueEntries(entries) {
      Object.assign(dirtyEntries, entries);
    },
    flush() {
      lastFlush = lastFlush.then(writeQueue);
      return lastFlush;
    },
  };
}
