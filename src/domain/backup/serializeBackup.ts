import {getSchemaVersion, MIGRATIONS} from '../storedData/migrations';
import {type Backup, BACKUP_APP_ID, mapBackupRecords} from './backup';
import {removeBrokenReferences} from './integrity';

const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** ASCII-only JSON survives an editor that saves it in a legacy encoding such as Windows-1252. */
function serializeRecord(record: unknown): string {
  return JSON.stringify(record).replace(
    NON_ASCII_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The backup file's JSON, in ASCII, built in batches so that progress can be drawn. */
export async function serializeBackup(
  {exportedAt, data}: Backup,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const recordTexts = await mapBackupRecords(
    removeBrokenReferences(data),
    (_name, record) => serializeRecord(record),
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
