import {z} from 'zod';
import {timestampSchema} from '../common/fields';
import {parseJson} from '../common/json';
import type {Result} from '../common/result';
import {MAX_RECORD_LENGTH, RECORD_SCHEMAS} from '../storedData/collections';
import {
  getPendingMigrations,
  getSchemaVersion,
  migrateRecord,
  type Migration,
  MIGRATIONS,
} from '../storedData/migrations';
import {
  type Backup,
  BACKUP_APP_ID,
  BACKUP_COLLECTION_NAMES,
  type BackupCollectionName,
  type BackupData,
  mapBackupRecords,
} from './backup';
import {findIntegrityFault} from './integrity';

const INVALID_BACKUP_MESSAGE = 'Backup file is not valid';
const NEWER_BACKUP_MESSAGE = 'This backup is from a newer version. Update the app to import it.';

/** A refusal has a `message` for the player, and a `cause` that names the record and field. */
export type BackupResult = Result<Backup> & {cause?: string};

const headerSchema = z.object({app: z.literal(BACKUP_APP_ID), schemaVersion: z.int().positive()});

const bodySchema = z.object({
  exportedAt: timestampSchema,
  collections: z.record(
    z.enum(BACKUP_COLLECTION_NAMES),
    z.custom<unknown[]>(Array.isArray, 'expected a list of records'),
  ),
});

class InvalidBackupError extends Error {}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const {data, error} = schema.safeParse(value);
  if (error) {
    const [issue] = error.issues;
    throw new InvalidBackupError(`${[path, ...issue.path].join('.')}: ${issue.message}`);
  }
  return data;
}

function parseRecord(name: BackupCollectionName, rawRecord: unknown, index: number): unknown {
  const record = parseValue<unknown>(RECORD_SCHEMAS[name], rawRecord, `${name}.${index}`);
  if (JSON.stringify(record).length > MAX_RECORD_LENGTH) {
    throw new InvalidBackupError(`${name}.${index}: longer than ${MAX_RECORD_LENGTH} characters`);
  }
  return record;
}

async function parseBody(
  json: unknown,
  pendingMigrations: readonly Migration[],
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const {exportedAt, collections} = parseValue(bodySchema, json, 'file');
  const data = (await mapBackupRecords(
    collections,
    (name, record, index) =>
      parseRecord(name, migrateRecord(name, record, pendingMigrations), index),
    onProgress,
  )) as BackupData;
  const fault = findIntegrityFault(data);
  if (fault) {
    throw new InvalidBackupError(fault);
  }
  return {exportedAt, data};
}

export async function parseBackup(
  text: string,
  onProgress?: (fraction: number) => void,
): Promise<BackupResult> {
  const json = parseJson(text);
  if (json === undefined) {
    return {ok: false, message: INVALID_BACKUP_MESSAGE, cause: 'It is cut short, or is not JSON.'};
  }
  const {data: header} = headerSchema.safeParse(json);
  if (!header) {
    return {ok: false, message: INVALID_BACKUP_MESSAGE, cause: 'It is not a Runetally backup.'};
  }
  if (header.schemaVersion > getSchemaVersion(MIGRATIONS)) {
    return {ok: false, message: NEWER_BACKUP_MESSAGE};
  }
  try {
    const pendingMigrations = getPendingMigrations(MIGRATIONS, header.schemaVersion);
    return {ok: true, value: await parseBody(json, pendingMigrations, onProgress)};
  } catch (error) {
    if (error instanceof InvalidBackupError) {
      return {ok: false, message: INVALID_BACKUP_MESSAGE, cause: error.message};
    }
    throw error;
  }
}
