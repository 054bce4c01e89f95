import type {CollectionName} from './collections';

/** Converts the records of the collections that it names to the next schema version. */
export type Migration = Partial<Record<CollectionName, (record: unknown) => unknown>>;

/** The migration at index 0 converts version 1 to version 2. Storage and backups share the list. */
export const MIGRATIONS: readonly Migration[] = [];

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function getPendingMigrations(
  migrations: readonly Migration[],
  schemaVersion: number,
): readonly Migration[] {
  return migrations.slice(schemaVersion - 1);
}

export function migrateRecord(
  name: CollectionName,
  record: unknown,
  pendingMigrations: readonly Migration[],
): unknown {
  return pendingMigrations.reduce(
    (current, migration) => migration[name]?.(current) ?? current,
    record,
  );
}
