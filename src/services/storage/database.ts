import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CollectionName, StoredData} from '../../domain/storedData/collections';
import {type Migration, MIGRATIONS} from '../../domain/storedData/migrations';
import type {KeyValueStorage} from '../AppServices';
import {createLoader} from './loader';
import {createWriter} from './writer';

export const STORAGE_RETRY_DELAY_MS = 3000;

export interface DatabaseState {
  /** A collection is absent until it has loaded. */
  collections: Partial<StoredData>;
  /** A newer release wrote the data. Nothing loads and nothing is written. */
  isNewerVersion: boolean;
  hasReadFailure: boolean;
  hasWriteFailure: boolean;
  hasCorruptData: boolean;
}

/** The stored collections, held in memory and written through to storage. */
export interface Database {
  state: StoreApi<DatabaseState>;
  /** Resolves to the current records once `names` have loaded. A failed read is retried. */
  load<Name extends CollectionName>(names: readonly Name[]): Promise<Pick<StoredData, Name>>;
  /**
   * Applies `change` to the collections `names`, and stores its result atomically. It runs at once
   * if they have loaded, else when they have. Resolves when the change is in memory.
   */
  update<Name extends CollectionName>(
    names: readonly Name[],
    change: (data: Pick<StoredData, Name>) => Partial<Pick<StoredData, NoInfer<Name>>>,
  ): Promise<void>;
  /** Resolves to whether every change so far is stored. A failed write is retried. */
  flush(): Promise<boolean>;
  /** Cancels the pending retries. */
  close(): void;
}

export function createDatabase(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Database {
  const state = createStore<DatabaseState>(() => ({
    collections: {},
    isNewerVersion: false,
    hasReadFailure: false,
    hasWriteFailure: false,
    hasCorruptData: false,
  }));
  const writer = createWriter(storage);
  const onCorruptValue = (): void => state.setState({hasCorruptData: true});
  const loader = createLoader({storage, writer, migrations, onCorruptValue});
  const loads = new Map<CollectionName, Promise<void>>();
  let schemaCheck: Promise<boolean> | undefined;
  let failingReadCount = 0;
  let isFlushScheduled = false;
  let retryDelay: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function waitForRetry(): Promise<void> {
    retryDelay ??= new Promise(resolve => {
      retryTimer = setTimeout(() => {
        retryDelay = undefined;
        resolve();
      }, STORAGE_RETRY_DELAY_MS);
    });
    return retryDelay;
  }

  function countFailingReads(delta: number): void {
    failingReadCount += delta;
    state.setState({hasReadFailure: failingReadCount > 0});
  }

  async function readWithRetry<Value>(read: () => Promise<Value>): Promise<Value> {
    for (let failureCount = 0; ; failureCount++) {
      try {
        const value = await read();
        if (failureCount > 0) {
          countFailingReads(-1);
        }
        return value;
      } catch {
        if (failureCount === 0) {
          countFailingReads(1);
        }
        await waitForRetry();
      }
    }
  }

  async function flush(): Promise<boolean> {
    const isStored = await writer.flush();
    if (state.getState().hasWriteFailure === isStored) {
      state.setState({hasWriteFailure: !isStored});
    }
    if (!isStored && !isFlushScheduled) {
      isFlushScheduled = true;
      void waitForRetry().then(() => {
        isFlushScheduled = false;
        return flush();
      });
    }
    return isStored;
  }

  async function loadCollection(name: CollectionName): Promise<void> {
    schemaCheck ??= readWithRetry(loader.prepareSchema);
    if (!(await schemaCheck)) {
      state.setState({isNewerVersion: true});
      // The load stays pending, so no update can reach the newer data.
      return new Promise(() => {});
    }
    const records = await readWithRetry(() => loader.readCollection(name));
    state.setState(({collections}) => ({collections: {...collections, [name]: records}}));
    void flush();
  }

  function getLoadedData<Name extends CollectionName>(): Pick<StoredData, Name> {
    return state.getState().collections as Pick<StoredData, Name>;
  }

  async function load<Name extends CollectionName>(
    names: readonly Name[],
  ): Promise<Pick<StoredData, Name>> {
    for (const name of names) {
      loads.set(name, loads.get(name) ?? loadCollection(name));
    }
    await Promise.all(names.map(name => loads.get(name)));
    return getLoadedData();
  }

  return {
    state,
    load,
    flush,
    close: () => clearTimeout(retryTimer),

    async update(names, change) {
      if (names.some(name => !state.getState().collections[name])) {
        await load(names);
      }
      const {collections} = state.getState();
      const changes = change(getLoadedData());
      const updatedCollections = {...collections};
      for (const name of names) {
        const records = changes[name];
        if (records && records !== collections[name]) {
          updatedCollections[name] = records;
          writer.queueCollection(name, records);
        }
      }
      state.setState({collections: updatedCollections});
      void flush();
    },
  };
}
