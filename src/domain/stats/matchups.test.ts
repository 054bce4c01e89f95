import fc from 'fast-check';
import {generateGameHistory} from '../../../test/fixtures/gameHistory';
import {buildFinishedGame, type GameOverrides} from '../../../test/fixtures/games';
import {buildMatchupGrid, listGridLegends} from './leaderboard';
import {getMirrorGameCount} from './matchups';
import {formatTally} from './tally';

function getCells(...overrides: GameOverrides[]) {
  return Object.fromEntries(
    [...buildMatchupGrid(overrides.map(buildFinishedGame))].flatMap(([legendName, row]) =>
      [...row].map(([opponentName, tally]) => [`${legendName}${opponentName}`, formatTally(tally)]),
    ),
  );
}

it('reads 2–1 after two wins and a loss', () => {
  const legendNames = ['A', 'B'];

  expect(getCells({legendNames}, {legendNames}, {legendNames, winnerSeat: 1})).toEqual({
    AB: '2–1',
    BA: '1–2',
  });
});

it('gives the winner of three a win against each loser, and the losers nothing more', () => {
  expect(getCells({legendNames: ['A', 'B', 'C']})).toEqual({
    AB: '1–0',
    AC: '1–0',
    BA: '0–1',
    CA: '0–1',
  });
});

it('counts two opponents with one Legend once', () => {
  expect(getCells({legendNames: ['A', 'B', 'B', 'B']})).toEqual({AB: '1–0', BA: '0–1'});
});

it('counts a draw as neither a win nor a loss', () => {
  expect(getCells({legendNames: ['A', 'B', 'B'], winnerSeat: null})).toMatchObject({
    AB: '0–0–1',
    BA: '0–0–1',
  });
});

it('gives both winners of a team game a win against both losers', () => {
  expect(getCells({legendNames: ['A', 'B', 'C', 'D'], isTeamGame: true})).toEqual({
    AC: '1–0',
    AD: '1–0',
    BC: '1–0',
    BD: '1–0',
    CA: '0–1',
    CB: '0–1',
    DA: '0–1',
    DB: '0–1',
  });
});

it('gives each Legend a win and a loss when both teams play the same two', () => {
  expect(getCells({legendNames: ['A', 'B', 'A', 'B'], isTeamGame: true})).toMatchObject({
    AB: '1–1',
    BA: '1–1',
  });
});

it('ignores an abandoned game', () => {
  expect(getCells({legendNames: ['A', 'B'], status: 'abandoned', winnerSeat: null})).toEqual({});
});

it('counts each won or drawn mirror as one mirror game', () => {
  const games = [
    buildFinishedGame({legendNames: ['A', 'A']}),
    buildFinishedGame({legendNames: ['A', 'A'], winnerSeat: null}),
    buildFinishedGame({legendNames: ['A', 'A', 'A'], winnerSeat: 2}),
  ];

  expect(getMirrorGameCount(buildMatchupGrid(games).get('A')!.get('A')!)).toBe(3);
});

it('holds the reverse tally in the opposite cell for any history', () => {
  const legends = ['A', 'B', 'C'].map(name => ({id: name, name}));

  fc.assert(
    fc.property(fc.integer({min: 1, max: 1_000_000}), seed => {
      const grid = buildMatchupGrid(generateGameHistory({gameCount: 40, seed, legends}).games);

      for (const [legendName, row] of grid) {
        for (const [opponentName, {win, loss, draw}] of row) {
          expect(grid.get(opponentName)!.get(legendName)).toEqual({win: loss, loss: win, draw});
        }
      }
    }),
    {seed: 1, numRuns: 30},
  );
});

it('orders the grid as the Legend, its most played opponents, then the rest', () => {
  const games = [
    ['C', 'D'],
    ['C', 'E'],
    ['C', 'E'],
    ['C', 'C'],
    [null, 'A'],
  ].map(legendNames => buildFinishedGame({legendNames}));

  expect(listGridLegends(buildMatchupGrid(games), 'C')).toEqual(['C', 'E', 'D', 'A', null]);
});
