import {buildActiveGame, buildFinishedGame} from '../../../test/fixtures/games';
import {archiveEndedGames, listEndedGames, updateStoredGame} from './history';

const RUNNING_GAME = buildActiveGame({id: 'running', scores: [1, 0]});
const ENDED_GAME = buildActiveGame({id: 'ended', scores: [2, 0], status: 'abandoned'});
const ARCHIVED_GAME = buildFinishedGame({id: 'archived'});
const RECORDS = {activeGames: [RUNNING_GAME, ENDED_GAME], games: [ARCHIVED_GAME], events: []};

it('lists an ended game before it is archived', () => {
  expect(listEndedGames(RECORDS).map(game => game.id)).toEqual(['archived', 'ended']);
});

it('moves an ended game with its events to history', () => {
  expect(archiveEndedGames(RECORDS)).toEqual({
    activeGames: [RUNNING_GAME],
    games: [ARCHIVED_GAME, ENDED_GAME.game],
    events: ENDED_GAME.events,
  });
});

it('keeps the identity of history when no game has ended', () => {
  expect(archiveEndedGames({...RECORDS, activeGames: [RUNNING_GAME]}).games).toBe(RECORDS.games);
});

it.each(['ended', 'archived'])('updates the %s game where it is stored', gameId => {
  const records = updateStoredGame(RECORDS, gameId, game => ({...game, note: 'Close'}));

  expect(
    listEndedGames(records)
      .filter(game => game.note === 'Close')
      .map(game => game.id),
  ).toEqual([gameId]);
});
