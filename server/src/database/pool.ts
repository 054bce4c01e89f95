import pg from 'pg';
import type {Logger} from 'pino';
import {getErrorMessage, OperatorError} from '../errors.js';
import {createLogger} from '../logger.js';

// Together below the app's 15 s timeout, so that it receives the 503.
const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 8000;

const UNDEFINED_TABLE_SQLSTATE = '42P01';
// Connection, read-only replica, login, unknown database, resources, disabled database, shutdown.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|25006|28|3D|53|55|57)/;

export class DatabaseUnavailableError extends OperatorError {
  constructor(reason: string) {
    super(`Cannot use PostgreSQL at DATABASE_URL: ${reason}`);
  }
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, the loss of an idle connection ends the process.
  pool.on('error', error => logger.warn({err: error}, 'Idle database connection failed'));
  return pool;
}

/** Runs one statement. Throws DatabaseUnavailableError unless the statement itself is at fault. */
export async function queryRows<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  try {
    return (await pool.query<Row>(sql, parameters)).rows;
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      UNAVAILABLE_SQLSTATE_PATTERN.test(`${error.code}`)
    ) {
      throw new DatabaseUnavailableError(getErrorMessage(error));
    }
    if (error.code === UNDEFINED_TABLE_SQLSTATE) {
      throw new DatabaseUnavailableError(`${error.message}; run "npm run migrate"`);
    }
    throw error;
  }
}

/** Opens a pool for the duration of `operation`. */
export async function withPool<Result>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
