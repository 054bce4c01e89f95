import {runner} from 'node-pg-migrate';
import {createLogger} from '../logger.js';
import {resolvePackagePath} from '../paths.js';
import {queryRows, withPool} from './pool.js';

/** Applies the pending migrations and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  // The runner has no connection timeout and reports a connection failure as a stack trace.
  await withPool(databaseUrl, pool => queryRows(pool, 'SELECT 1'));
  const migrations = await runner({
    databaseUrl,
    dir: resolvePackagePath('migrations'),
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: createLogger('silent'),
  });
  return migrations.map(migration => migration.name);
}
