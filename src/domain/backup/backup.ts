import {mapInBatches} from '../common/batches';
import {sumBy} from '../common/lists';
import {COLLECTION_NAMES, type CollectionName, type StoredData} from '../storedData/collections';

export const BACKUP_APP_ID = 'runetally';

export type BackupCollectionName = Exclude<CollectionName, 'restorePoint'>;
export type BackupData = Pick<StoredData, BackupCollectionName>;

export interface Backup {
  exportedAt: string;
  data: BackupData;
}

export const BACKUP_COLLECTION_NAMES = COLLECTION_NAMES.filter(name => name !== 'restorePoint');

/** Maps every record of every collection, in batches, and reports the overall progress. */
export async function mapBackupRecords<Value>(
  collections: Record<BackupCollectionName, unknown[]>,
  mapRecord: (name: BackupCollectionName, record: unknown, index: number) => Value,
  onProgress?: (fraction: number) => void,
): Promise<Record<BackupCollectionName, Value[]>> {
  const totalCount = sumBy(BACKUP_COLLECTION_NAMES, name => collections[name].length);
  const values = {} as Record<BackupCollectionName, Value[]>;
  let mappedCount = 0;
  for (const name of BACKUP_COLLECTION_NAMES) {
    const records = collections[name];
    values[name] = await mapInBatches(
      records,
      (record, index) => mapRecord(name, record, index),
      fraction => onProgress?.((mappedCount + fraction * records.length) / totalCount),
    );
    mappedCount += records.length;
  }
  return values;
}
