import {buildFinishedGame, buildGame, getTimeAfter, START_TIME} from '../../../test/fixtures/games';
import {createOutcome, endGame, NO_RESULT} from './ending';

describe('createOutcome', () => {
  it('gives a winner at the target the reason targetScore', () => {
    expect(createOutcome(buildGame({scores: [8, 3]}), 0).endReason).toBe('targetScore');
  });

  it('gives a winner below the target no reason by default', () => {
    expect(createOutcome(buildGame({scores: [8, 3]}), 1).endReason).toBeNull();
  });

  it('names a winning team by its lowest seat', () => {
    expect(createOutcome(buildGame({isTeamGame: true}), 3).winnerSeat).toBe(2);
  });

  it('makes a draw a finished game without a winner', () => {
    expect(createOutcome(buildGame(), null, 'time')).toEqual({
      status: 'finished',
      winnerSeat: null,
      endReason: 'time',
    });
  });
});

describe('endGame', () => {
  it('abandons a game without a result', () => {
    expect(endGame(buildGame(), NO_RESULT, getTimeAfter(5))).toMatchObject({
      status: 'abandoned',
      endedAt: '2026-03-01T18:05:00.000Z',
    });
  });

  it('leaves an ended game unchanged', () => {
    const game = buildFinishedGame();

    expect(endGame(game, NO_RESULT, getTimeAfter(30))).toBe(game);
  });

  it('never ends a game before its start', () => {
    expect(endGame(buildGame(), NO_RESULT, getTimeAfter(-60)).endedAt).toBe(START_TIME);
  });
});
