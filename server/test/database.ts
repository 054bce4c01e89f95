import {afterAll, beforeEach, onTestFinished} from 'vitest';
import {createDatabaseIfAbsent, createTemporaryDatabaseUrl, dropDatabase} from '../dev/database.js';
import type {Ban} from '../src/cards/bans.js';
import type {Card} from '../src/cards/card.js';
import {replaceCatalog} from '../src/cards/catalogStore.js';
import {applyMigrations} from '../src/database/migrations.js';
import {createPool} from '../src/database/pool.js';
import {createLogger} from '../src/logger.js';

/** A migrated database for the test file, emptied before each test. */
export function setUpDatabase() {
  const url = createTemporaryDatabaseUrl();
  const pool = createPool(url, createLogger('silent'));
  let creation: Promise<unknown> | undefined;

  // A failure in beforeAll would report the tests as skipped.
  beforeEach(async () => {
    await (creation ??= createDatabaseIfAbsent(url).then(() => applyMigrations(url)));
    await pool.query('DELETE FROM card_catalog; DELETE FROM feedback');
  });
  afterAll(async () => {
    await pool.end();
    await dropDatabase(url);
  });

  return {
    url,
    pool,
    importCards: (cards: Card[], bans: Ban[] = []) =>
      replaceCatalog(pool, {cards, bans}, {source: 'cards.json', isForced: true}),
  };
}

/** The URL of a database that does not exist yet. The test must create it. */
export function reserveDatabaseUrl() {
  const url = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(url));
  return url;
}
