import type {CollectionName} from '../../domain/storedData/collections';
import type {KeyValueStorage} from '../AppServices';
import {getPageKey, type PagePlan, planPages} from './pages';

/** Queues changes, and writes all of them in one atomic `setMany`. */
export interface Writer {
  /** Registers the pages of a collection as they were read. */
  trackPages(name: CollectionName, pages: unknown[][]): void;
  queueCollection(name: CollectionName, records: readonly unknown[]): void;
  queueEntries(entries: Record<string, string>): void;
  /** Writes all that is queued. After a failure it resolves to `false` and keeps the queue. */
  flush(): Promise<boolean>;
}

interface QueuedCollection {
  records: readonly unknown[];
  /** Kept after a failed write, so that a retry does not serialize a whole import again. */
  plan?: PagePlan;
}

export function createWriter(storage: KeyValueStorage): Writer {
  const storedPages = new Map<CollectionName, unknown[][]>();
  let dirtyCollections = new Map<CollectionName, QueuedCollection>();
  let dirtyEntries: Record<string, string> = {};
  let lastFlush = Promise.resolve(true);

  async function writeQueue(): Promise<boolean> {
    const collections = dirtyCollections;
    const entries = dirtyEntries;
    dirtyCollections = new Map();
    dirtyEntries = {};

    const plans = [...collections].map(([name, queued]) => {
      queued.plan ??= planPages(storedPages.get(name) ?? [], queued.records);
      return {name, ...queued.plan};
    });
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
      dirtyCollections.set(name, {records});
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
