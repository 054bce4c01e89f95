import {format} from 'date-fns/format';
import {applyBackup} from '../domain/backup/applyBackup';
import {type Backup, BACKUP_COLLECTION_NAMES, type BackupData} from '../domain/backup/backup';
import {createRestorePoint} from '../domain/backup/restorePoint';
import {serializeBackup} from '../domain/backup/serializeBackup';
import {yieldToEventLoop} from '../domain/common/batches';
import {getSizeLimitMessage} from '../domain/common/importLimits';
import type {Result} from '../domain/common/result';
import {COLLECTION_NAMES} from '../domain/storedData/collections';
import type {OutputFile, ProgressListener} from '../services/AppServices';
import {readCorruptValues} from '../services/storage/corruptValues';
import {readAvailableRecords} from '../services/storage/reader';
import type {StoreContext} from './storeContext';

export interface BackupStore {
  /** Refuses to create a file that is too large to import. */
  createBackupFile(onProgress?: ProgressListener): Promise<Result<OutputFile>>;
  /** A backup of what can be read while a stored value cannot, which blocks `createBackupFile`. */
  createPartialBackupFile(): Promise<OutputFile>;
  /**
   * Replaces the data, and keeps the previous data as the restore point, in one write.
   * Resolves to whether that write succeeded.
   */
  importBackup(backup: Backup, onProgress?: ProgressListener): Promise<boolean>;
  /** The raw text of the values that failed to parse, or `null` if there are none. */
  createCorruptDataFile(): Promise<OutputFile | null>;
}

export function createBackupStore({database, services, getTimestamp}: StoreContext): BackupStore {
  function createJsonFile(baseName: string, text: string): OutputFile {
    const date = format(services.getCurrentTime(), 'yyyy-MM-dd');
    return {name: `${baseName}-${date}.json`, mimeType: 'application/json', text};
  }

  async function loadCurrentBackup(): Promise<Backup> {
    return {exportedAt: getTimestamp(), data: await database.load(BACKUP_COLLECTION_NAMES)};
  }

  /**
   * Resolves to `false`, and changes nothing, if the data changed while the restore point was
   * built, for example by an Undo: that change would be in neither the data nor the restore point.
   */
  async function tryReplaceData(
    imported: BackupData,
    onProgress?: ProgressListener,
  ): Promise<boolean> {
    const previous = await loadCurrentBackup();
    const restorePoint = await createRestorePoint(previous, onProgress);
    let isUnchanged = false;
    await database.update(COLLECTION_NAMES, current => {
      isUnchanged = BACKUP_COLLECTION_NAMES.every(name => current[name] === previous.data[name]);
      return isUnchanged ? {...applyBackup(current, imported), restorePoint} : {};
    });
    return isUnchanged;
  }

  return {
    async createBackupFile(onProgress) {
      const text = await serializeBackup(await loadCurrentBackup(), onProgress);
      // The text is ASCII, so its length is its byte count.
      const limitMessage = getSizeLimitMessage('backup', text.length, 'backup');
      return limitMessage
        ? {ok: false, message: limitMessage}
        : {ok: true, value: createJsonFile('runetally-backup', text)};
    },

    async createPartialBackupFile() {
      const {collections} = database.state.getState();
      const data: Record<string, unknown[]> = {};
      for (const name of BACKUP_COLLECTION_NAMES) {
        data[name] = collections[name] ?? (await readAvailableRecords(services.storage, name));
      }
      const text = await serializeBackup({exportedAt: getTimestamp(), data: data as BackupData});
      return createJsonFile('runetally-partial-backup', text);
    },

    async importBackup(backup, onProgress) {
      // A deletion that waits for the next task belongs to the data that the import replaces.
      await yieldToEventLoop();
      let isReplaced = false;
      while (!isReplaced) {
        isReplaced = await tryReplaceData(backup.data, onProgress);
      }
      return database.flush();
    },

    async createCorruptDataFile() {
      await database.flush();
      const corruptValues = await readCorruptValues(services.storage);
      return Object.keys(corruptValues).length === 0
        ? null
        : createJsonFile('runetally-damaged-data', JSON.stringify(corruptValues, null, 2));
    },
  };
}
