import {expect, it} from 'vitest';
import {createClient} from '../test/api.js';
import {setUpDatabase} from '../test/database.js';
import {runScript, startScript} from '../test/processes.js';

const database = setUpDatabase();

it('exits with code 0 on SIGTERM', async () => {
  const server = await startScript('src/main.ts', {DATABASE_URL: database.url, LOG_LEVEL: 'info'});
  await createClient(server.baseUrl).get('/health');

  expect((await server.stop()).exitCode).toBe(0);
});

it('refuses to start without DATABASE_URL', async () => {
  expect(await runScript('src/main.ts', [], {DATABASE_URL: ''})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL must be set.*\n$/),
  });
});
