import {yieldToEventLoop} from '../../src/domain/common/batches';
import {createRange} from '../../src/domain/common/lists';
import {createOutcome} from '../../src/domain/games/ending';
import {pauseClock} from '../../src/domain/games/roundClock';
import {DEFAULT_GAME_SETUP} from '../../src/domain/games/setup';
import {COLLECTION_NAMES} from '../../src/domain/storedData/collections';
import {createStores, type Stores} from '../../src/stores/createStores';
import {FakeDevice} from '../fakes/FakeDevice';
import type {FakeStorage} from '../fakes/FakeStorage';
import {buildBackupData, EXPORTED_AT} from '../fixtures/backupData';
import {buildMatch, buildRoundClock} from '../fixtures/games';
import {readStoredData, writeStoredData} from '../storedData';

// Long enough that games, events and cards span several pages.
const BASE_DATA = buildBackupData({gameCount: 150, extraCardCount: 200});
const DATA = {
  ...BASE_DATA,
  matches: [
    ...BASE_DATA.matches.slice(1),
    buildMatch({...BASE_DATA.matches[0], clock: buildRoundClock()}),
  ],
};
const ACTIVE_GAME = DATA.activeGames[0].game;
const MATCH_ID = BASE_DATA.matches[0].id;
const MATCH_GAME_IDS = DATA.games.filter(game => game.matchId === MATCH_ID).map(({id}) => id);

type Action = (stores: Stores, device: FakeDevice) => unknown;

const ACTIONS: Record<string, Action> = {
  scoring: ({game}) => game.recordScoreEvent(ACTIVE_GAME.id, {seat: 0, kind: 'hold'}),
  'finishing a game': ({game}) => game.endGame(ACTIVE_GAME.id, createOutcome(ACTIVE_GAME, 0)),
  'deleting a game': ({history}) => history.deleteGames([DATA.games[3].id]),
  'deleting a match': ({history}) => history.deleteGames(MATCH_GAME_IDS),
  'starting a match': ({game}) =>
    game.startGame({...DEFAULT_GAME_SETUP, winsRequired: 2, roundMinutes: 60}),
  'pausing the round clock': ({game}) =>
    game.updateClock(MATCH_ID, clock => pauseClock(clock, clock.startedAt)),
  'saving a deck': ({decks}) => decks.finishDraft(DATA.deckDrafts[0]),
  'a CSV import': ({collection}) =>
    collection.importCounts(new Map(createRange(2000).map(index => [`gen-${index}`, 2]))),
  'a card update': ({cardSync}, {server}) => {
    server.publishCards(buildBackupData({extraCardCount: 120}).cards, 'v2');
    return cardSync.syncCards();
  },
  'a backup import': ({backup}) =>
    backup.importBackup({exportedAt: EXPORTED_AT, data: buildBackupData({gameCount: 70})}),
};

async function waitUntilIdle({database}: Stores) {
  await database.load(COLLECTION_NAMES);
  await yieldToEventLoop();
  await yieldToEventLoop();
  await database.flush();
  database.close();
}

/** Runs `action` in a new process whose writes fail after the first `writeCount`. */
async function runAction(action: Action, writeCount = Infinity) {
  const device = new FakeDevice();
  await writeStoredData(device.storage, DATA);
  device.storage = device.storage.clone();
  device.storage.remainingWriteCount = writeCount;
  const stores = createStores(device.createServices());
  await action(stores, device);
  await waitUntilIdle(stores);
  return {stores, storage: device.storage};
}

/** The data once a new process has finished what an interrupted one left. */
async function readAfterRestart(storage: FakeStorage) {
  const device = new FakeDevice();
  device.storage = storage.clone();
  const stores = createStores(device.createServices());
  await stores.game.start();
  await waitUntilIdle(stores);
  return readStoredData(device.storage);
}

describe.each(Object.entries(ACTIONS))('%s', (_name, action) => {
  const dataBefore = {...DATA, restorePoint: []};
  let dataAfter: unknown;
  let writeIndexes: number[];

  beforeAll(async () => {
    const {storage} = await runAction(action);
    dataAfter = await readAfterRestart(storage);
    writeIndexes = createRange(storage.writes.length);
  });

  it('changes the stored data', () => {
    expect(dataAfter).not.toEqual(dataBefore);
  });

  it('leaves the state before or after when the process is killed at any write', async () => {
    for (const writeIndex of writeIndexes) {
      const {storage} = await runAction(action, writeIndex);

      expect([dataBefore, dataAfter]).toContainEqual(await readAfterRestart(storage));
    }
  });

  it('reaches the state after when any write fails and is retried', async () => {
    for (const writeIndex of writeIndexes) {
      const {stores, storage} = await runAction(action, writeIndex);

      storage.remainingWriteCount = Infinity;
      await stores.database.flush();

      expect(await readAfterRestart(storage)).toEqual(dataAfter);
    }
  });
});
