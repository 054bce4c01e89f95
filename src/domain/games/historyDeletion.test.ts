import {
  buildActiveGame,
  buildMatch,
  buildMatchGames,
  buildScoreEvent,
} from '../../../test/fixtures/games';
import type {GameRecords} from './history';
import {deleteGames, restoreGames} from './historyDeletion';
import {getMatchResult} from './matchResult';

const RECORDS = {
  activeGames: [],
  games: buildMatchGames([0, 1]),
  events: [buildScoreEvent({gameId: 'game-1'}), buildScoreEvent({id: 'event-2', gameId: 'game-2'})],
  matches: [buildMatch()],
};

const FINISHED_MATCH_RECORDS = {...RECORDS, games: buildMatchGames([0, 1, 0])};

function getMatchStatus({matches, games}: GameRecords) {
  return getMatchResult(matches[0], games).status;
}

describe('deleteGames', () => {
  it.each([
    ['game-1', 'abandoned'],
    ['game-2', 'finished'],
    ['game-3', 'abandoned'],
  ])('leaves a 2–1 match without %s %s', (gameId, expectedStatus) => {
    expect(getMatchStatus(deleteGames(FINISHED_MATCH_RECORDS, [gameId]).remaining)).toBe(
      expectedStatus,
    );
  });

  it('leaves an undecided match in progress', () => {
    expect(getMatchStatus(deleteGames(RECORDS, ['game-2']).remaining)).toBe('inProgress');
  });

  it('deletes one game of a match with its events and keeps the match', () => {
    expect(deleteGames(RECORDS, ['game-1']).remaining).toMatchObject({
      games: [{id: 'game-2'}],
      events: [{id: 'event-2'}],
      matches: [{id: 'match-1'}],
    });
  });

  it('deletes a match with its last game', () => {
    expect(deleteGames(RECORDS, ['game-1', 'game-2']).remaining.matches).toEqual([]);
  });

  it('keeps a match whose only game is in progress', () => {
    const records = {
      ...RECORDS,
      activeGames: [buildActiveGame({id: 'game-3', matchId: 'match-1'})],
    };

    expect(deleteGames(records, ['game-1', 'game-2']).remaining.matches).toHaveLength(1);
  });

  it('deletes a game that is not yet archived', () => {
    const records = {
      ...RECORDS,
      activeGames: [buildActiveGame({id: 'game-3', status: 'abandoned'})],
    };

    expect(deleteGames(records, ['game-3']).remaining.activeGames).toEqual([]);
  });
});

describe('restoreGames', () => {
  it('restores the result of a finished match', () => {
    const {remaining, deleted} = deleteGames(FINISHED_MATCH_RECORDS, ['game-3']);

    expect(getMatchStatus(restoreGames(remaining, deleted))).toBe('finished');
  });

  it('reverses the deletion of a match', () => {
    const {remaining, deleted} = deleteGames(RECORDS, ['game-1', 'game-2']);

    expect(restoreGames(remaining, deleted)).toEqual(RECORDS);
  });

  it('restores the match of a game after its other game was deleted too', () => {
    const firstDeletion = deleteGames(RECORDS, ['game-1']);
    const secondDeletion = deleteGames(firstDeletion.remaining, ['game-2']);

    expect(restoreGames(secondDeletion.remaining, firstDeletion.deleted).matches).toHaveLength(1);
  });

  it('adds nothing that exists', () => {
    expect(restoreGames(RECORDS, deleteGames(RECORDS, ['game-1']).deleted)).toEqual(RECORDS);
  });
});
