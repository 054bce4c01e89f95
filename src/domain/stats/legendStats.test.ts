import {buildFinishedGame, START_TIME, type GameOverrides} from '../../../test/fixtures/games';
import {buildLegendStats} from './legendStats';
import {formatTally} from './tally';

function getTurnRecords(...overrides: GameOverrides[]) {
  const {goingFirst, goingSecond} = buildLegendStats(overrides.map(buildFinishedGame), 'A');
  return [formatTally(goingFirst), formatTally(goingSecond)];
}

it('splits the record by who went first', () => {
  const legendNames = ['A', 'B'];

  expect(
    getTurnRecords({legendNames, firstSeat: 0}, {legendNames, firstSeat: 1, winnerSeat: 1}),
  ).toEqual(['1–0', '0–1']);
});

it('leaves out a game whose first player is unknown', () => {
  expect(getTurnRecords({legendNames: ['A', 'B'], firstSeat: null})).toEqual(['0–0', '0–0']);
});

it('leaves out a game with more than two sides', () => {
  expect(getTurnRecords({legendNames: ['A', 'B', 'C'], firstSeat: 1})).toEqual(['0–0', '0–0']);
});

it('counts the teammate of the first player as going first', () => {
  expect(getTurnRecords({legendNames: ['B', 'A'], isTeamGame: true, firstSeat: 0})).toEqual([
    '1–0',
    '0–0',
  ]);
});

it('counts a mirror on both sides', () => {
  expect(getTurnRecords({legendNames: ['A', 'A'], firstSeat: 1})).toEqual(['0–1', '1–0']);
});

it("adds up the Legend's points by kind", () => {
  const game = buildFinishedGame({
    legendNames: ['A', 'B'],
    scores: [8, 5],
    players: [{points: {conquer: 4, hold: 3, other: 1}}],
  });

  expect(buildLegendStats([game, {...game, id: 'game-2'}], 'A').points).toEqual({
    conquer: 8,
    hold: 6,
    other: 2,
  });
});

it('counts the points of a team once', () => {
  const game = buildFinishedGame({legendNames: ['A', 'A'], scores: [11, 11], isTeamGame: true});

  expect(buildLegendStats([game], 'A').points.hold).toBe(11);
});

it('leaves the points of a logged game out', () => {
  const game = buildFinishedGame({legendNames: ['A', 'B'], scores: [8, 5], endedAt: START_TIME});

  expect(buildLegendStats([game], 'A').points).toEqual({conquer: 0, hold: 0, other: 0});
});
