import {FakeDevice} from '../../test/fakes/FakeDevice';
import {buildActiveGame, buildFinishedGame} from '../../test/fixtures/games';
import {readStoredData, writeStoredData} from '../../test/storedData';
import {NO_RESULT} from '../domain/games/ending';
import {DEFAULT_GAME_SETUP} from '../domain/games/setup';
import type {StoredData} from '../domain/storedData/collections';
import {createStores} from './createStores';

async function createLoadedStores(data: Partial<StoredData>) {
  const device = new FakeDevice();
  await writeStoredData(device.storage, data);
  const stores = createStores(device.createServices());
  await stores.database.load(['activeGames']);
  await stores.database.flush();
  device.storage.writes.length = 0;
  return {...stores, storage: device.storage};
}

it('writes only the games in progress on a score event', async () => {
  const {game, database, storage} = await createLoadedStores({
    activeGames: [buildActiveGame()],
    games: [buildFinishedGame({id: 'game-0'})],
  });

  game.recordScoreEvent('game-1', {seat: 0, kind: 'hold'});
  await database.flush();

  expect(storage.writes.map(Object.keys)).toEqual([['activeGames']]);
});

it('writes a match and its first game together', async () => {
  const {game, database, storage} = await createLoadedStores({});

  await game.startGame({...DEFAULT_GAME_SETUP, winsRequired: 2});
  await database.flush();

  expect(storage.writes.map(Object.keys)).toEqual([['activeGames', 'matches']]);
});

it('stores the outcome of a game while history cannot be read', async () => {
  const {game, database, storage} = await createLoadedStores({activeGames: [buildActiveGame()]});
  storage.unreadableKeys.add('events');

  void game.endGame('game-1', NO_RESULT);
  await database.flush();
  const {activeGames} = await readStoredData(storage);
  database.close();

  expect(activeGames[0].game.status).toBe('abandoned');
});

it('archives at start a game that ended just before the app was killed', async () => {
  const endedGame = {
    ...buildActiveGame({scores: [1, 0]}),
    game: buildFinishedGame({scores: [1, 0]}),
  };
  const {game, database, storage} = await createLoadedStores({activeGames: [endedGame]});

  await game.start();
  await database.flush();

  expect(await readStoredData(storage)).toMatchObject({
    activeGames: [],
    games: [endedGame.game],
    events: endedGame.events,
  });
});

it('reads no history at start when no game has ended', async () => {
  const {game, database} = await createLoadedStores({activeGames: [buildActiveGame()]});

  await game.start();

  expect(Object.keys(database.state.getState().collections)).toEqual(['activeGames']);
});
