import {buildFinishedGame, START_TIME} from '../../../test/fixtures/games';
import {correctGame, createPastGame, type PastGameInput} from './historyEdits';
import {DEFAULT_GAME_SETUP, EMPTY_PLAYER_SETUP} from './setup';

function buildPastGame(overrides: Partial<PastGameInput> = {}) {
  const input = {
    ...DEFAULT_GAME_SETUP,
    scores: [8, 5],
    result: 0,
    firstSeat: null,
    playedAt: START_TIME,
    note: '',
  };
  return createPastGame({...input, ...overrides}, 'game-1');
}

describe('createPastGame', () => {
  it('is finished at the time it was played', () => {
    expect(buildPastGame()).toMatchObject({
      status: 'finished',
      winnerSeat: 0,
      startedAt: START_TIME,
      endedAt: START_TIME,
    });
  });

  it('gives teammates the score of their side', () => {
    const game = buildPastGame({
      isTeamGame: true,
      players: Array(4).fill(EMPTY_PLAYER_SETUP),
      scores: [11, 7],
    });

    expect(game.players.map(player => player.score)).toEqual([11, 11, 7, 7]);
  });

  it('stores a draw without a winner', () => {
    expect(buildPastGame({result: 'draw'})).toMatchObject({status: 'finished', winnerSeat: null});
  });
});

describe('correctGame', () => {
  it('drops the reason targetScore for a new winner below the target', () => {
    expect(correctGame(buildFinishedGame({scores: [8, 5]}), {result: 1})).toMatchObject({
      winnerSeat: 1,
      endReason: null,
    });
  });

  it('keeps the reason time for a new winner', () => {
    expect(correctGame(buildFinishedGame({endReason: 'time'}), {result: 1}).endReason).toBe('time');
  });

  it('finishes an abandoned game that gets a winner', () => {
    const game = buildFinishedGame({status: 'abandoned', winnerSeat: null});

    expect(correctGame(game, {result: 0}).status).toBe('finished');
  });

  it('changes only the note', () => {
    const game = buildFinishedGame({endReason: 'concession'});

    expect(correctGame(game, {note: ' Close game '})).toEqual({...game, note: 'Close game'});
  });

  it('changes a Legend and deck and keeps the score', () => {
    const player = {
      name: 'Sam',
      legendId: 'ogn-001',
      legendName: 'Vexa, Ember Queen',
      deckId: 'deck-1',
    };

    const game = correctGame(buildFinishedGame({scores: [8, 5]}), {
      players: [player, EMPTY_PLAYER_SETUP],
    });

    expect(game.players[0]).toMatchObject({...player, score: 8});
  });
});
