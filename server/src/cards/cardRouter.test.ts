import {describe, expect, it} from 'vitest';
import {startApi} from '../../test/api.js';
import {buildCard, buildCards} from '../../test/builders.js';
import {setUpDatabase} from '../../test/database.js';

const database = setUpDatabase();

async function startApiWithCards(cards = [buildCard()]) {
  await database.importCards(cards);
  const api = await startApi(database.pool);
  return {api, version: (await api.get('/cards/meta')).body.version};
}

it.each(['/cards', '/cards/meta'])('answers %s with 503 before the first import', async path => {
  const api = await startApi(database.pool);

  expect(await api.get(path)).toMatchObject({status: 503, body: {code: 'catalog_missing'}});
});

describe('GET /cards/meta', () => {
  it('reports the card count', async () => {
    const {api} = await startApiWithCards(buildCards(3));

    expect((await api.get('/cards/meta')).body.cardCount).toBe(3);
  });

  it('keeps the version when the same cards are imported again', async () => {
    const {api, version} = await startApiWithCards();

    await database.importCards([buildCard()]);

    expect((await api.get('/cards/meta')).body.version).toBe(version);
  });

  it('changes the version when one field changes', async () => {
    const {api, version} = await startApiWithCards();

    await database.importCards([buildCard({cost: 3})]);

    expect((await api.get('/cards/meta')).body.version).not.toBe(version);
  });

  it('reports the same version from a second instance', async () => {
    const {version} = await startApiWithCards();
    const secondApi = await startApi(database.pool);

    expect((await secondApi.get('/cards/meta')).body.version).toBe(version);
  });
});

describe('GET /cards', () => {
  it.each([
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', undefined],
  ])('answers Accept-Encoding "%s" with the encoding %s', async (accepted, expected) => {
    const {api} = await startApiWithCards();

    const response = await api.get('/cards', {'Accept-Encoding': accepted});

    expect(response.headers['content-encoding']).toBe(expected);
    expect(response.body).toEqual([buildCard()]);
  });

  it('sends the version as the ETag', async () => {
    const {api, version} = await startApiWithCards();

    expect((await api.get('/cards')).headers.etag).toBe(`"${version}"`);
  });

  it('lets a CDN cache each encoding', async () => {
    const {api} = await startApiWithCards();

    expect((await api.get('/cards')).headers).toMatchObject({
      'cache-control': 'public, max-age=0, s-maxage=300',
      vary: 'Accept-Encoding',
    });
  });

  it.each(['"VERSION"', 'W/"VERSION"', '"other", "VERSION"'])(
    'answers If-None-Match %s with 304',
    async template => {
      const {api, version} = await startApiWithCards();

      const response = await api.get('/cards', {
        'If-None-Match': template.replace('VERSION', version),
        'Cache-Control': 'no-cache',
      });

      expect(response.status).toBe(304);
    },
  );

  it('serves a new import to a client with the old ETag', async () => {
    const {api, version} = await startApiWithCards();
    await database.importCards([buildCard({name: 'Skyfire'})]);

    const response = await api.get('/cards', {'If-None-Match': `"${version}"`});

    expect(response.body).toMatchObject([{name: 'Skyfire'}]);
  });
});
