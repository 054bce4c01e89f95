import {expect, it} from 'vitest';
import {buildCard} from '../../test/builders.js';
import {setUpDatabase} from '../../test/database.js';
import {createCatalogCache} from './catalogCache.js';

const database = setUpDatabase();

it('compresses the catalog once for concurrent requests', async () => {
  await database.importCards([buildCard()]);
  const getCatalog = createCatalogCache(database.pool);

  const [first, second] = await Promise.all([getCatalog(), getCatalog()]);

  expect(await first!.getBody('gzip')).toBe(await second!.getBody('gzip'));
});

it('applies a ban at 00:00 UTC of its effective date without another import', async () => {
  const ban = {name: 'Skyfire', effectiveDate: '2027-03-01'};
  await database.importCards([buildCard({name: 'Skyfire', isBanned: false})], [ban]);
  let currentTime = new Date('2027-02-28T23:59:59Z');
  const getCatalog = createCatalogCache(database.pool, () => currentTime);
  const readCards = async () => JSON.parse(String(await (await getCatalog())!.getBody('identity')));

  expect(await readCards()).toMatchObject([{isBanned: false}]);
  currentTime = new Date('2027-03-01T00:00:00Z');
  expect(await readCards()).toMatchObject([{isBanned: true}]);
});
