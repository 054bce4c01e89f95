import path from 'node:path';
import {expect, it} from 'vitest';
import {buildCard} from '../../test/builders.js';
import {setUpDatabase} from '../../test/database.js';
import {runScript, writeTemporaryFile} from '../../test/processes.js';
import {readCatalog} from '../cards/catalogStore.js';

const database = setUpDatabase();

function runImport(records: unknown[], flags: string[] = [], environment = {}) {
  const filePath = writeTemporaryFile('cards.json', JSON.stringify(records));
  return runScript('src/cli/importCards.ts', ['cards.json', ...flags], {
    DATABASE_URL: database.url,
    INIT_CWD: path.dirname(filePath),
    ...environment,
  });
}

it('imports a file relative to the directory where npm was run', async () => {
  const {stdout} = await runImport([buildCard()]);

  expect(stdout).toBe('Imported 1 cards from cards.json.\n');
  expect((await readCatalog(database.pool))!.cards).toMatchObject([{id: 'tst-001'}]);
});

it('prints the cards on --dry-run without a database', async () => {
  const {stdout} = await runImport([buildCard()], ['--dry-run'], {DATABASE_URL: ''});

  expect(JSON.parse(stdout)).toMatchObject([buildCard()]);
});

it('writes nothing when npm takes --dry-run as its own flag', async () => {
  await runImport([buildCard()], [], {npm_config_dry_run: 'true'});

  expect(await readCatalog(database.pool)).toBeUndefined();
});

it('keeps the old catalog when a record is invalid', async () => {
  await database.importCards([buildCard({name: 'Old Card'})]);

  const result = await runImport([buildCard(), {...buildCard({id: 'tst-002'}), name: undefined}]);

  expect(result).toMatchObject({exitCode: 1, stderr: 'Card tst-002: field name: missing\n'});
  expect((await readCatalog(database.pool))!.cards).toMatchObject([{name: 'Old Card'}]);
});

it('refuses a file without cards', async () => {
  expect(await runImport([])).toMatchObject({
    exitCode: 1,
    stderr: 'cards.json has no cards. Pass --force to import it anyway.\n',
  });
});

it('prints the usage for an unknown flag', async () => {
  expect(await runImport([buildCard()], ['--dryrun'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage: npm run import:cards'),
  });
});
