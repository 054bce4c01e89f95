import {describe, expect, it, onTestFinished} from 'vitest';
import {startApi} from '../test/api.js';
import {buildCard, buildFeedback} from '../test/builders.js';
import {setUpDatabase} from '../test/database.js';
import {startDatabaseProxy} from '../test/databaseProxy.js';
import {createPool} from './database/pool.js';
import {createLogger} from './logger.js';

const database = setUpDatabase();

it('reports health', async () => {
  const api = await startApi(database.pool);

  expect(await api.get('/health')).toMatchObject({status: 200, body: {status: 'ok'}});
});

it('answers a HEAD request', async () => {
  const api = await startApi(database.pool);

  expect((await api.request.head('/health')).status).toBe(200);
});

it('answers an unknown path in the error shape', async () => {
  const api = await startApi(database.pool);

  expect(await api.request.get('/decks')).toMatchObject({status: 404, body: {code: 'not_found'}});
});

it('sets security headers', async () => {
  const api = await startApi(database.pool);

  const {headers} = await api.get('/health');

  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['x-powered-by']).toBeUndefined();
});

describe('the log', () => {
  it('has one JSON line per request', async () => {
    const api = await startApi(database.pool);

    await api.postFeedback(buildFeedback());

    expect(api.logLines.map(line => JSON.parse(line))).toMatchObject([
      {req: {method: 'POST', path: '/feedback'}, res: {statusCode: 204}},
    ]);
  });

  it.each([
    ['valid', buildFeedback({message: 'private words'})],
    ['malformed', '{"message": private words}'],
  ])('omits the text of %s feedback', async (_name, body) => {
    const api = await startApi(database.pool);

    await api.postFeedback(body);

    expect(api.logLines).toEqual([expect.not.stringContaining('private')]);
  });
});

describe('when a statement fails', () => {
  async function postRejectedRow() {
    await database.pool.query('ALTER TABLE feedback ADD CONSTRAINT reject_all CHECK (false)');
    onTestFinished(async () => {
      await database.pool.query('ALTER TABLE feedback DROP CONSTRAINT reject_all');
    });
    const api = await startApi(database.pool);
    const response = await api.request
      .post('/feedback')
      .send(buildFeedback({message: 'private words'}));
    return {response, log: api.logLines.join('')};
  }

  it('answers 500 without details', async () => {
    expect((await postRejectedRow()).response).toMatchObject({
      status: 500,
      body: {code: 'internal_error', message: 'Internal server error'},
    });
  });

  it('logs the cause without the row', async () => {
    const {log} = await postRejectedRow();

    expect(log).toContain('violates check constraint');
    expect(log).not.toContain('private words');
  });
});

describe('when the database is down', () => {
  const UNAVAILABLE = {
    status: 503,
    headers: {'retry-after': '30'},
    body: {code: 'database_unavailable'},
  };

  async function startApiAndDisconnect() {
    await database.importCards([buildCard()]);
    const proxy = await startDatabaseProxy(database.url);
    const pool = createPool(proxy.url, createLogger('silent'));
    onTestFinished(() => pool.end());
    const api = await startApi(pool);
    await api.get('/cards');
    proxy.disconnect();
    return {api, proxy};
  }

  it.each(['/cards', '/cards/meta', '/health'])('answers GET %s with 503', async path => {
    const {api} = await startApiAndDisconnect();

    expect(await api.get(path)).toMatchObject(UNAVAILABLE);
  });

  it('answers POST /feedback with 503', async () => {
    const {api} = await startApiAndDisconnect();

    expect(await api.postFeedback(buildFeedback())).toMatchObject(UNAVAILABLE);
  });

  it('recovers when the database returns', async () => {
    const {api, proxy} = await startApiAndDisconnect();
    await api.get('/cards');

    proxy.reconnect();

    expect((await api.get('/cards')).body).toEqual([buildCard()]);
  });
});
