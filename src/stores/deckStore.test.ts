import {FakeDevice} from '../../test/fakes/FakeDevice';
import {TEST_CARDS} from '../../test/fixtures/cards';
import {buildDeck} from '../../test/fixtures/decks';
import {readStoredData, writeStoredData} from '../../test/storedData';
import {yieldToEventLoop} from '../domain/common/batches';
import type {StoredData} from '../domain/storedData/collections';
import {createStores} from './createStores';

async function startDeckStore(data: Partial<StoredData>) {
  const device = new FakeDevice();
  await writeStoredData(device.storage, {cards: TEST_CARDS, ...data});
  const {database, decks} = createStores(device.createServices());
  decks.start();
  await database.load(['cards', 'decks']);

  async function readData() {
    await yieldToEventLoop();
    await database.flush();
    return readStoredData(device.storage);
  }
  return {device, database, decks, readData};
}

it('numbers an added deck whose name is in use', async () => {
  const {decks, readData} = await startDeckStore({decks: [buildDeck({name: 'Vexa, Ember Queen'})]});

  await decks.addDeck(buildDeck());

  expect((await readData()).decks[1].name).toBe('Vexa, Ember Queen 2');
});

it('keeps createdAt and sets updatedAt when a draft replaces its deck', async () => {
  const {device, decks, readData} = await startDeckStore({decks: [buildDeck()]});

  await decks.finishDraft(buildDeck({entries: []}));

  expect((await readData()).decks).toMatchObject([
    {createdAt: '2026-03-01T10:00:00.000Z', updatedAt: device.currentTime.toISOString()},
  ]);
});

it("renames a deck's draft with it", async () => {
  const deckDrafts = [buildDeck({entries: []})];
  const {decks, readData} = await startDeckStore({decks: [buildDeck()], deckDrafts});

  await decks.updateDeck('deck-1', {name: 'Renamed'});

  expect((await readData()).deckDrafts).toMatchObject([{name: 'Renamed'}]);
});

it("keeps a draft's own name when only the deck's format changes", async () => {
  const deckDrafts = [buildDeck({name: 'Unsaved name'})];
  const {decks, readData} = await startDeckStore({decks: [buildDeck()], deckDrafts});

  await decks.updateDeck('deck-1', {name: 'Vexa Burn', format: 'tournament'});

  expect((await readData()).deckDrafts).toMatchObject([
    {name: 'Unsaved name', format: 'tournament'},
  ]);
});

it('deletes a draft that an update makes equal to its deck', async () => {
  const deckDrafts = [buildDeck({format: 'tournament'})];
  const {decks, readData} = await startDeckStore({decks: [buildDeck()], deckDrafts});

  await decks.updateDeck('deck-1', {format: 'tournament'});

  expect((await readData()).deckDrafts).toEqual([]);
});

it("deletes a deck's draft with it", async () => {
  const {decks, readData} = await startDeckStore({decks: [buildDeck()], deckDrafts: [buildDeck()]});

  await decks.deleteDeck('deck-1');

  expect((await readData()).deckDrafts).toEqual([]);
});

it('starts a draft in the format chosen last', async () => {
  const {decks} = await startDeckStore({decks: [buildDeck()]});

  await decks.updateDeck('deck-1', {format: 'tournament'});

  expect(decks.createDraft().format).toBe('tournament');
});

describe('stored validity', () => {
  it('follows a card data update', async () => {
    const {database, readData} = await startDeckStore({decks: [buildDeck()]});

    await database.update(['cards'], () => ({
      cards: TEST_CARDS.filter(({id}) => id !== 'ogn-102'),
    }));

    expect((await readData()).decks).toMatchObject([
      {isValid: false, errors: ['Unknown card (ogn-102) is not in the card data']},
    ]);
  });

  it('is corrected for decks that a backup brings', async () => {
    const {database, readData} = await startDeckStore({});

    await database.update(['decks'], () => ({decks: [buildDeck({isValid: false})]}));

    expect((await readData()).decks[0].isValid).toBe(true);
  });

  it('is unchanged without card data', async () => {
    const {readData} = await startDeckStore({cards: [], decks: [buildDeck()]});

    expect((await readData()).decks).toEqual([buildDeck()]);
  });
});
