import path from 'node:path';
import {expect, it} from 'vitest';
import {readCatalog} from '../src/cards/catalogStore.js';
import {createClient} from '../test/api.js';
import {buildCard} from '../test/builders.js';
import {reserveDatabaseUrl, setUpDatabase} from '../test/database.js';
import {startDatabaseProxy} from '../test/databaseProxy.js';
import {runScript, startScript, writeTemporaryFile} from '../test/processes.js';

const database = setUpDatabase();

async function startDevServer(environment: object) {
  const {baseUrl} = await startScript('dev/main.ts', {
    DATABASE_URL: database.url,
    CARD_FILE: '',
    CARD_IMAGE_DIRECTORY: path.dirname(writeTemporaryFile('ogn-001.webp', 'image bytes')),
    ...environment,
  });
  return createClient(baseUrl);
}

it('creates an absent database and serves the sample catalog', async () => {
  const api = await startDevServer({DATABASE_URL: reserveDatabaseUrl()});

  expect((await api.get('/cards')).body.length).toBeGreaterThan(150);
});

it('makes image URLs absolute from the Host header', async () => {
  const api = await startDevServer({});

  expect((await api.get('/cards', {Host: 'phone.example:3000'})).body[0]).toMatchObject({
    imageUrl: 'http://phone.example:3000/images/ogn-001.webp',
    thumbnailUrl: 'http://phone.example:3000/images/ogn-001.webp',
  });
});

it('serves the images of CARD_IMAGE_DIRECTORY', async () => {
  const api = await startDevServer({});

  expect(String((await api.request.get('/images/ogn-001.webp')).body)).toBe('image bytes');
});

it('serves CARD_FILE without changing the stored catalog', async () => {
  await database.importCards([buildCard({name: 'Stored'})]);
  const json = JSON.stringify([buildCard({name: 'From File'})]);

  const api = await startDevServer({CARD_FILE: writeTemporaryFile('cards.json', json)});

  expect((await api.get('/cards')).body).toMatchObject([{name: 'From File'}]);
  expect((await readCatalog(database.pool))!.cards).toMatchObject([{name: 'Stored'}]);
});

it('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.disconnect();

  expect(await runScript('dev/main.ts', [], {DATABASE_URL: proxy.url})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot use PostgreSQL at DATABASE_URL: .+\n$/),
  });
});
