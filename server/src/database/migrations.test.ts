import {expect, it} from 'vitest';
import {createDatabaseIfAbsent} from '../../dev/database.js';
import {reserveDatabaseUrl} from '../../test/database.js';
import {readCatalog} from '../cards/catalogStore.js';
import {applyMigrations} from './migrations.js';
import {withPool} from './pool.js';

async function createEmptyDatabase() {
  const url = reserveDatabaseUrl();
  await createDatabaseIfAbsent(url);
  return url;
}

it('applies each migration once when two instances migrate concurrently', async () => {
  const url = await createEmptyDatabase();

  const results = await Promise.all([applyMigrations(url), applyMigrations(url)]);

  expect(results.filter(names => names.length > 0)).toHaveLength(1);
});

it('names the migrate command when a table is missing', async () => {
  await expect(withPool(await createEmptyDatabase(), readCatalog)).rejects.toThrow(
    'run "npm run migrate"',
  );
});
