import fc from 'fast-check';
import {buildActiveGame, buildGame, START_TIME} from '../../../test/fixtures/games';
import {sumBy} from '../common/lists';
import {activeGameSchema, type ActiveGame} from './game';
import {getPointTrack} from './pointTrack';
import {applyScoreEvent, requiresFinalPointCheck, undoLastEvent, type ScoreInput} from './scoring';
import {getSideSeat} from './sides';

type Action = ScoreInput | 'undo';

const CONQUER = {seat: 0, kind: 'conquer'} as const;
const HOLD = {seat: 0, kind: 'hold'} as const;
const PLUS = {seat: 0, kind: 'manualPlus'} as const;
const MINUS = {seat: 0, kind: 'manualMinus'} as const;

function applyActions(activeGame: ActiveGame, actions: Action[]) {
  return actions.reduce((current, action) => {
    const stamp = {id: `event-${current.events.length}`, at: START_TIME};
    return action === 'undo'
      ? undoLastEvent(current, stamp)
      : applyScoreEvent(current, action, stamp);
  }, activeGame);
}

function getScores({game}: ActiveGame) {
  return game.players.map(player => player.score);
}

describe('applyScoreEvent', () => {
  it.each([CONQUER, HOLD, PLUS])('adds 1 on $kind', input => {
    expect(getScores(applyActions(buildActiveGame(), [input]))).toEqual([1, 0]);
  });

  it('logs the event with the score after it', () => {
    const {events} = applyActions(buildActiveGame({scores: [2, 0]}), [MINUS]);

    expect(events[2]).toEqual({
      id: 'event-2',
      gameId: 'game-1',
      seat: 0,
      kind: 'manualMinus',
      delta: -1,
      scoreAfter: 1,
      at: START_TIME,
    });
  });

  it('logs nothing on manualMinus at 0', () => {
    const activeGame = buildActiveGame();

    expect(applyActions(activeGame, [MINUS])).toBe(activeGame);
  });

  it('logs delta 0 for a final Conquer without every battlefield', () => {
    const {events} = applyActions(buildActiveGame({scores: [7, 0]}), [CONQUER]);

    expect(events[7]).toMatchObject({kind: 'conquer', delta: 0, scoreAfter: 7});
  });

  it('awards a final Conquer with every battlefield', () => {
    const input = {...CONQUER, hasScoredEveryBattlefield: true};

    expect(getScores(applyActions(buildActiveGame({scores: [7, 0]}), [input]))).toEqual([8, 0]);
  });

  it('gives both teammates the point', () => {
    const activeGame = applyActions(buildActiveGame({isTeamGame: true}), [{seat: 3, kind: 'hold'}]);

    expect(getScores(activeGame)).toEqual([0, 0, 1, 1]);
  });

  it('keeps the identity of the other players', () => {
    const activeGame = buildActiveGame();

    expect(applyActions(activeGame, [HOLD]).game.players[1]).toBe(activeGame.game.players[1]);
  });

  it('ignores a finished game', () => {
    const activeGame = buildActiveGame({status: 'finished', scores: [8, 0]});

    expect(applyActions(activeGame, [HOLD, 'undo'])).toBe(activeGame);
  });

  it('rejects a seat outside the game', () => {
    expect(() => applyActions(buildActiveGame(), [{seat: 2, kind: 'hold'}])).toThrow(
      'seat must be less than playerCount (2), received 2',
    );
  });
});

describe('requiresFinalPointCheck', () => {
  it.each([
    [6, CONQUER, false],
    [7, CONQUER, true],
    [9, CONQUER, true],
    [7, HOLD, false],
    [7, PLUS, false],
  ])('at %i of 8 on %j is %s', (score, input, expected) => {
    expect(requiresFinalPointCheck(buildGame({scores: [score, 0]}), input)).toBe(expected);
  });
});

describe('undoLastEvent', () => {
  it('appends an undo event that names the reversed event', () => {
    const {events} = applyActions(buildActiveGame(), [CONQUER, 'undo']);

    expect(events[1]).toMatchObject({
      kind: 'undo',
      delta: -1,
      scoreAfter: 0,
      undoneEventId: 'event-0',
    });
  });

  it('goes back to the start when repeated', () => {
    const actions: Action[] = [HOLD, {seat: 1, kind: 'hold'}, MINUS, 'undo', 'undo', 'undo'];

    expect(getScores(applyActions(buildActiveGame(), actions))).toEqual([0, 0]);
  });

  it('logs nothing when every event is undone', () => {
    expect(applyActions(buildActiveGame(), [HOLD, 'undo', 'undo']).events).toHaveLength(2);
  });

  it('reverses a declined final point with delta 0', () => {
    const {events} = applyActions(buildActiveGame({scores: [7, 0]}), [CONQUER, 'undo']);

    expect(events[8].delta).toBe(0);
  });
});

describe('the point track', () => {
  it('lists how each point was scored', () => {
    const {events} = applyActions(buildActiveGame(), [CONQUER, PLUS, HOLD]);

    expect(getPointTrack(events, 0)).toEqual(['conquer', 'other', 'hold']);
  });

  it('loses its latest point on manualMinus', () => {
    const {events} = applyActions(buildActiveGame(), [CONQUER, HOLD, MINUS]);

    expect(getPointTrack(events, 0)).toEqual(['conquer']);
  });

  it('regains that point when the manualMinus is undone', () => {
    const {game} = applyActions(buildActiveGame(), [CONQUER, HOLD, MINUS, 'undo']);

    expect(game.players[0].points).toEqual({conquer: 1, hold: 1, other: 0});
  });
});

describe('any sequence of events and undos', () => {
  const gameArbitrary = fc
    .constantFrom({scores: [0, 0]}, {scores: [0, 0, 0]}, {scores: [0, 0, 0, 0]}, {isTeamGame: true})
    .map(overrides => buildActiveGame({...overrides, targetScore: 5}))
    .chain(activeGame => {
      const inputArbitrary = fc.record({
        seat: fc.nat(activeGame.game.playerCount - 1),
        kind: fc.constantFrom('conquer', 'hold', 'manualPlus', 'manualMinus'),
        hasScoredEveryBattlefield: fc.boolean(),
      });
      const actionArbitrary = fc.oneof({arbitrary: inputArbitrary, weight: 3}, fc.constant('undo'));
      return fc
        .array(actionArbitrary, {maxLength: 80, size: 'max'})
        .map(actions => applyActions(activeGame, actions));
    });

  function assertForEveryGame(check: (activeGame: ActiveGame) => void) {
    fc.assert(fc.property(gameArbitrary, check), {seed: 3, numRuns: 200});
  }

  it('keeps each score equal to the sum of its deltas', () => {
    assertForEveryGame(({game, events}) => {
      for (const {seat, score} of game.players) {
        const sideEvents = events.filter(event => event.seat === getSideSeat(game, seat));
        expect(score).toBe(sumBy(sideEvents, event => event.delta));
      }
    });
  });

  it('never takes a score below 0', () => {
    assertForEveryGame(({events}) =>
      expect(events.filter(event => event.scoreAfter < 0)).toEqual([]),
    );
  });

  it('keeps the point totals equal to the score', () => {
    assertForEveryGame(({game}) => {
      for (const {points, score} of game.players) {
        expect(points.conquer + points.hold + points.other).toBe(score);
      }
    });
  });

  it('can be undone to a score of 0 for everyone', () => {
    assertForEveryGame(activeGame => {
      const undoActions = activeGame.events.map(() => 'undo' as const);
      expect(Math.max(...getScores(applyActions(activeGame, undoActions)))).toBe(0);
    });
  });

  it('matches the stored schema', () => {
    assertForEveryGame(activeGame =>
      expect(activeGameSchema.parse(activeGame)).toEqual(activeGame),
    );
  });
});
