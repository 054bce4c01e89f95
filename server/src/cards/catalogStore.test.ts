import {beforeEach, expect, it} from 'vitest';
import {buildCards} from '../../test/builders.js';
import {setUpDatabase} from '../../test/database.js';
import {readCatalog, replaceCatalog} from './catalogStore.js';

const {pool, importCards} = setUpDatabase();

function replaceCards(cardCount: number, isForced = false) {
  const catalog = {cards: buildCards(cardCount), bans: []};
  return replaceCatalog(pool, catalog, {source: 'new.json', isForced});
}

beforeEach(() => importCards(buildCards(100)));

it('accepts a catalog with exactly 20% fewer cards', async () => {
  await replaceCards(80);

  expect((await readCatalog(pool))!.cards).toHaveLength(80);
});

it('keeps the old catalog when the new one has over 20% fewer cards', async () => {
  await expect(replaceCards(79)).rejects.toThrow(
    "new.json has 79 cards, over 20% fewer than the current catalog's 100. Pass --force",
  );
  expect((await readCatalog(pool))!.cards).toHaveLength(100);
});

it('accepts a much smaller catalog when forced', async () => {
  await replaceCards(1, true);

  expect((await readCatalog(pool))!.cards).toHaveLength(1);
});
