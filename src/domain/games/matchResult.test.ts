import {
  buildFinishedGame,
  buildGame,
  buildMatch,
  buildMatchGames,
  buildRoundClock,
  getTimeAfter,
} from '../../../test/fixtures/games';
import {MINUTE_MS} from '../common/dates';
import {findChoosingSide, findGameToFollow, getMatchResult} from './matchResult';

const SECOND_GAME = {id: 'game-2', matchId: 'match-1', startedAt: getTimeAfter(20)};

describe('getMatchResult', () => {
  it.each([
    [[0], 'inProgress', null, [1, 0]],
    [[0, 0], 'finished', 0, [2, 0]],
    [[0, 1, 1], 'finished', 1, [1, 2]],
    [[0, null, 1], 'inProgress', null, [1, 1]],
  ])('after game winners %j is %s', (winnerSeats, status, winnerSeat, winCounts) => {
    expect(getMatchResult(buildMatch(), buildMatchGames(winnerSeats))).toMatchObject({
      status,
      winnerSeat,
      winCounts,
    });
  });

  it('orders its own games and ignores others', () => {
    const games = [buildFinishedGame({id: 'other'}), ...buildMatchGames([0, 1]).reverse()];

    expect(getMatchResult(buildMatch(), games).games.map(game => game.id)).toEqual([
      'game-1',
      'game-2',
    ]);
  });

  it('counts the wins of a team', () => {
    const games = buildMatchGames([2, 2], {isTeamGame: true});

    expect(getMatchResult(buildMatch(), games)).toMatchObject({winnerSeat: 2, winCounts: [0, 2]});
  });

  it('goes to more game wins when the last game is drawn at time', () => {
    const games = [
      ...buildMatchGames([1]),
      buildFinishedGame({...SECOND_GAME, winnerSeat: null, endReason: 'time'}),
    ];

    expect(getMatchResult(buildMatch(), games)).toMatchObject({status: 'finished', winnerSeat: 1});
  });

  it('is drawn when a game won in the extra turns levels the wins', () => {
    const match = buildMatch({clock: buildRoundClock({durationMs: 35 * MINUTE_MS})});

    expect(getMatchResult(match, buildMatchGames([0, 1]))).toMatchObject({
      status: 'finished',
      winnerSeat: null,
    });
  });

  it('is finished when the players ended it between games', () => {
    expect(
      getMatchResult(buildMatch({isEndedEarly: true}), buildMatchGames([0, null, 1])),
    ).toMatchObject({
      status: 'finished',
      winnerSeat: null,
    });
  });

  it('stays finished when the game that ended at time is deleted', () => {
    const match = buildMatch({clock: buildRoundClock({endedTurnCount: 4})});

    expect(getMatchResult(match, buildMatchGames([0]))).toMatchObject({
      status: 'finished',
      winnerSeat: 0,
    });
  });

  it('is abandoned with its last game', () => {
    const abandonedGame = buildFinishedGame({
      ...SECOND_GAME,
      status: 'abandoned',
      winnerSeat: null,
    });

    expect(getMatchResult(buildMatch(), [...buildMatchGames([0]), abandonedGame]).status).toBe(
      'abandoned',
    );
  });

  it('is drawn with its only game when one win is required', () => {
    expect(getMatchResult(buildMatch({winsRequired: 1}), buildMatchGames([null])).status).toBe(
      'finished',
    );
  });
});

describe('findGameToFollow', () => {
  it('is the last game between two games', () => {
    expect(findGameToFollow(getMatchResult(buildMatch(), buildMatchGames([0, 1])))?.id).toBe(
      'game-2',
    );
  });

  it('is absent while a game is in progress', () => {
    const games = [...buildMatchGames([0]), buildGame(SECOND_GAME)];

    expect(findGameToFollow(getMatchResult(buildMatch(), games))).toBeUndefined();
  });
});

describe('findChoosingSide', () => {
  it('is the loser', () => {
    expect(findChoosingSide(buildFinishedGame({winnerSeat: 0}))?.seat).toBe(1);
  });

  it('is absent after a draw', () => {
    expect(findChoosingSide(buildFinishedGame({winnerSeat: null}))).toBeUndefined();
  });
});
