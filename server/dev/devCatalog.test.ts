import {expect, it} from 'vitest';
import {readCatalog} from '../src/cards/catalogStore.js';
import {buildCard} from '../test/builders.js';
import {setUpDatabase} from '../test/database.js';
import {importSampleCards} from './devCatalog.js';

const {pool, importCards} = setUpDatabase();

it('replaces an earlier sample catalog', async () => {
  await importSampleCards(pool, [buildCard({name: 'Old Sample'})]);

  await importSampleCards(pool, [buildCard({name: 'New Sample'})]);

  expect((await readCatalog(pool))!.cards).toMatchObject([{name: 'New Sample'}]);
});

it("keeps an operator's catalog", async () => {
  await importCards([buildCard({name: 'Imported'})]);

  await importSampleCards(pool, [buildCard({name: 'Sample'})]);

  expect((await readCatalog(pool))!.cards).toMatchObject([{name: 'Imported'}]);
});
