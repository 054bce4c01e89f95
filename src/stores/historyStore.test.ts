import {FakeDevice} from '../../test/fakes/FakeDevice';
import {buildFinishedGame, buildScoreEvent} from '../../test/fixtures/games';
import {readStoredData, writeStoredData} from '../../test/storedData';
import {yieldToEventLoop} from '../domain/common/batches';
import {createStores} from './createStores';

/** Two archived games with one event each. `events` has not loaded. */
async function createHistory() {
  const device = new FakeDevice();
  await writeStoredData(device.storage, {
    games: [buildFinishedGame({id: 'game-1'}), buildFinishedGame({id: 'game-2'})],
    events: [
      buildScoreEvent({id: 'event-1', gameId: 'game-1'}),
      buildScoreEvent({id: 'event-2', gameId: 'game-2'}),
    ],
  });
  const {database, history} = createStores(device.createServices());
  await database.load(['activeGames', 'games', 'matches']);

  async function readStoredIds() {
    await yieldToEventLoop();
    await yieldToEventLoop();
    await database.flush();
    const {games, events} = await readStoredData(device.storage);
    return [...games, ...events].map(({id}) => id).sort();
  }

  return {history, readStoredIds};
}

describe('deleteGames', () => {
  it('marks the game as being deleted before events have loaded', async () => {
    const {history} = await createHistory();

    history.deleteGames(['game-1']);

    expect(history.state.getState().deletingIds).toEqual(['game-1']);
  });

  it('removes the game with its events', async () => {
    const {history, readStoredIds} = await createHistory();

    history.deleteGames(['game-1']);

    expect(await readStoredIds()).toEqual(['event-2', 'game-2']);
  });

  it('keeps the events when it is reversed before they have loaded', async () => {
    const {history, readStoredIds} = await createHistory();

    await history.deleteGames(['game-1'])();

    expect(await readStoredIds()).toEqual(['event-1', 'event-2', 'game-1', 'game-2']);
  });

  it('restores the events when it is reversed after they were removed', async () => {
    const {history, readStoredIds} = await createHistory();
    const undoDeletion = history.deleteGames(['game-1']);
    await readStoredIds();

    await undoDeletion();

    expect(await readStoredIds()).toEqual(['event-1', 'event-2', 'game-1', 'game-2']);
  });
});
