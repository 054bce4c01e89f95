import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {type Environment, loadEnvironment} from '../src/config.js';
import {queryRows, withPool} from '../src/database/pool.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/runetally';
const MAINTENANCE_DATABASE = 'postgres';

export function loadDevEnvironment(): Environment & {DATABASE_URL: string} {
  return {DATABASE_URL: DEFAULT_DATABASE_URL, ...loadEnvironment()};
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** A unique database name on the server at DATABASE_URL, for a test or a benchmark. */
export function createTemporaryDatabaseUrl(): string {
  const databaseName = `runetally_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevEnvironment().DATABASE_URL, databaseName);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<unknown[]> {
  return withPool(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), pool =>
    queryRows(pool, sql, parameters),
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const sql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await queryMaintenanceDatabase(databaseUrl, sql, [name])).length === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
