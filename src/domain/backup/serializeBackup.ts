import {getSchemaVersion, MIGRATIONS} from '../storedData/migrations';
import {type Backup, BACKUP_APP_ID, mapBackupRecords} from './backup';
import {removeBrokenReferences} from './integrity';

/** The backup file's JSON, built in batches so that progress can be drawn. */
export async function serializeBackup(
  {exportedAt, data}: Backup,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const recordTexts = await mapBackupRecords(
    removeBrokenReferences(data),
    (_name, record) => JSON.stringify(record),
    onProgress,
  );
  const collectionTexts = Object.entries(recordTexts).map(
    ([name, texts]) => `"${name}": [${texts.join(',\n')}]`,
  );
  return [
    `{"app": "${BACKUP_APP_ID}",`,
    `"schemaVersion": ${getSchemaVersion(MIGRATIONS)},`,
    `"exportedAt": "${exportedAt}",`,
    `"collections": {\n${collectionTexts.join(',\n')}\n}}\n`,
  ].join('\n');
}
