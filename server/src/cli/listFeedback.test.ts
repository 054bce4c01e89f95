import {beforeEach, expect, it} from 'vitest';
import {setUpDatabase} from '../../test/database.js';
import {runScript} from '../../test/processes.js';

const database = setUpDatabase();

function runList(...flags: string[]) {
  return runScript('src/cli/listFeedback.ts', flags, {DATABASE_URL: database.url});
}

async function listMessages(...flags: string[]) {
  const {stdout} = await runList('--json', ...flags);
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).message);
}

beforeEach(async () => {
  await database.pool.query(
    `INSERT INTO feedback (id, category, message, app_version, created_at, received_at)
     VALUES (gen_random_uuid(), 'bug', 'An older bug', '1.0.0', now(), '2027-01-01T12:00:00Z'),
            (gen_random_uuid(), 'idea', 'A newer idea', '1.0.0', now(), '2027-01-02T00:00:00Z')`,
  );
});

it('prints the newest message first', async () => {
  expect((await runList()).stdout).toMatch(/A newer idea.*An older bug/s);
});

it('filters by --category', async () => {
  expect(await listMessages('--category', 'bug')).toEqual(['An older bug']);
});

it('filters by --since', async () => {
  expect(await listMessages('--since', '2027-01-02')).toEqual(['A newer idea']);
});

it('says when --limit omits messages', async () => {
  expect((await runList('--limit', '1')).stderr).toContain('Showing the newest 1.');
});

it('names an invalid option', async () => {
  expect(await runList('--since', '01/02/2027')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Invalid --since "01/02/2027"'),
  });
});
