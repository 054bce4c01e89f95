import {FakeStorage} from '../../../test/fakes/FakeStorage';
import {buildDeck} from '../../../test/fixtures/decks';
import {readStoredData, writeStoredData} from '../../../test/storedData';
import {COLLECTION_NAMES} from '../../domain/storedData/collections';
import {readCorruptValues} from './corruptValues';
import {createDatabase, type Database, STORAGE_RETRY_DELAY_MS} from './database';

const DECK = buildDeck();
const OWNED = {cardId: 'ogn-001', count: 2, updatedAt: '2027-01-01T00:00:00.000Z'};

function addDeck(database: Database, id: string) {
  return database.update(['decks'], ({decks}) => ({decks: [...decks, buildDeck({id})]}));
}

async function readDeckIds(storage: FakeStorage) {
  return (await readStoredData(storage)).decks.map(({id}) => id);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('update', () => {
  it('waits for the collection to load', async () => {
    const storage = new FakeStorage();
    await writeStoredData(storage, {decks: [DECK]});
    const database = createDatabase(storage);

    await addDeck(database, 'deck-2');
    await database.flush();

    expect(await readDeckIds(storage)).toEqual(['deck-1', 'deck-2']);
  });

  it('applies synchronously to a loaded collection', async () => {
    const database = createDatabase(new FakeStorage());
    await database.load(['decks']);

    void addDeck(database, 'deck-1');

    expect(database.state.getState().collections.decks).toHaveLength(1);
  });

  it('writes two collections in one setMany', async () => {
    const storage = new FakeStorage();

    await writeStoredData(storage, {decks: [DECK], owned: [OWNED]});

    expect(Object.keys(storage.writes.at(-1)!)).toEqual(['decks', 'owned']);
  });

  it('does not write a collection that it returns unchanged', async () => {
    const storage = new FakeStorage();
    await writeStoredData(storage, {decks: [DECK]});
    const database = createDatabase(storage);
    const writeCount = storage.writes.length;

    await database.update(['decks'], data => data);
    await database.flush();

    expect(storage.writes).toHaveLength(writeCount);
  });
});

describe('full storage', () => {
  async function failToAddDeck() {
    const storage = new FakeStorage();
    storage.remainingWriteCount = 0;
    const database = createDatabase(storage);
    await addDeck(database, 'deck-1');
    await database.flush();
    return {storage, database};
  }

  it('reports the failure', async () => {
    const {database} = await failToAddDeck();

    expect(database.state.getState().hasWriteFailure).toBe(true);
  });

  it('stores the change once there is room', async () => {
    const {storage} = await failToAddDeck();
    await jest.advanceTimersByTimeAsync(3 * STORAGE_RETRY_DELAY_MS);

    storage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);

    expect(await readDeckIds(storage)).toEqual(['deck-1']);
  });

  it('clears the failure after a successful write', async () => {
    const {storage, database} = await failToAddDeck();

    storage.remainingWriteCount = Infinity;
    await database.flush();

    expect(database.state.getState().hasWriteFailure).toBe(false);
  });
});

it('applies a change to the stored records after a failed read succeeds', async () => {
  const storage = new FakeStorage();
  await writeStoredData(storage, {decks: [DECK]});
  storage.unreadableKeys.add('decks');
  void addDeck(createDatabase(storage), 'deck-2');
  await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);

  storage.unreadableKeys.clear();
  await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);

  expect(await readDeckIds(storage)).toEqual(['deck-1', 'deck-2']);
});

it('reports a read failure until every collection has loaded', async () => {
  const storage = new FakeStorage();
  storage.unreadableKeys.add('decks').add('owned');
  const database = createDatabase(storage);
  void database.load(['decks', 'owned']);
  await jest.advanceTimersByTimeAsync(0);

  storage.unreadableKeys.delete('owned');
  await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);

  expect(database.state.getState().hasReadFailure).toBe(true);
});

describe('corrupt values', () => {
  async function loadAllCollections(storage: FakeStorage) {
    const database = createDatabase(storage);
    const data = await database.load(COLLECTION_NAMES);
    await database.flush();
    return data;
  }

  it.each([...COLLECTION_NAMES, 'schemaVersion'])('keeps the raw text of %s', async key => {
    const storage = new FakeStorage([[key, '[{"id": "cut sh']]);

    await loadAllCollections(storage);

    expect(await readCorruptValues(storage)).toEqual({[`${key}.corrupt`]: '[{"id": "cut sh'});
  });

  it('keeps the valid records of a page', async () => {
    const storage = new FakeStorage([['decks', JSON.stringify([{id: 7}, DECK])]]);

    expect((await loadAllCollections(storage)).decks).toEqual([DECK]);
  });

  it('reads the pages after a corrupt page', async () => {
    const storage = new FakeStorage([
      ['decks', ''],
      ['decks.1', JSON.stringify([DECK])],
    ]);

    expect((await loadAllCollections(storage)).decks).toEqual([DECK]);
  });

  it('does not overwrite an earlier corrupt value', async () => {
    const storage = new FakeStorage([
      ['decks', 'second'],
      ['decks.corrupt', 'first'],
    ]);

    await loadAllCollections(storage);

    expect(Object.values(await readCorruptValues(storage))).toEqual(['first', 'second']);
  });

  it('sets a value aside once', async () => {
    const storage = new FakeStorage([['decks', 'null']]);

    await loadAllCollections(storage);
    await loadAllCollections(storage);

    expect(await readCorruptValues(storage)).toEqual({'decks.corrupt': 'null'});
  });
});

describe('schema versions', () => {
  const MIGRATIONS = [{owned: record => ({...record, count: record.count + 1})}];

  it('writes nothing to data from a newer version', async () => {
    const storage = new FakeStorage([['schemaVersion', '2']]);

    void addDeck(createDatabase(storage), 'deck-1');
    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS);

    expect(storage.writes).toEqual([]);
  });

  it('migrates older data exactly once', async () => {
    const storage = new FakeStorage();
    await writeStoredData(storage, {owned: [OWNED]});

    await createDatabase(storage, MIGRATIONS).load(['decks']);
    const {owned} = await createDatabase(storage, MIGRATIONS).load(['owned']);

    expect(owned[0].count).toBe(3);
  });
});
