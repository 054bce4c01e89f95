import {buildFinishedGame} from '../../../test/fixtures/games';
import type {Game} from '../games/game';
import {
  buildLeaderboard,
  DEFAULT_LEADERBOARD_SORT,
  findTopLegend,
  getNextSort,
  sortLegendRows,
  type LegendRow,
} from './leaderboard';
import {formatTally, formatWinRate} from './tally';

function getRecords(games: Game[]) {
  return buildLeaderboard(games).map(row => [row.legendName, formatTally(row.tally)]);
}

function buildRow(legendName: string | null, win: number, loss: number): LegendRow {
  return {legendName, tally: {win, loss, draw: 0}};
}

describe('buildLeaderboard', () => {
  it('gives 66.7% and 33.3% after two wins and a loss', () => {
    const games = [0, 0, 1].map(winnerSeat =>
      buildFinishedGame({legendNames: ['A', 'B'], winnerSeat}),
    );

    expect(buildLeaderboard(games).map(row => formatWinRate(row.tally))).toEqual([
      '66.7%',
      '33.3%',
    ]);
  });

  it.each(['abandoned', 'inProgress'] as const)('ignores a game with status %s', status => {
    expect(getRecords([buildFinishedGame({legendNames: ['A', 'B'], status})])).toEqual([]);
  });

  it('counts a draw as a game without a win', () => {
    const games = [0, null].map(winnerSeat =>
      buildFinishedGame({legendNames: ['A', 'B'], winnerSeat}),
    );

    expect(formatWinRate(buildLeaderboard(games)[0].tally)).toBe('50.0%');
  });

  it.each([0, 1])('counts a mirror won by seat %i as one game and one win', winnerSeat => {
    expect(getRecords([buildFinishedGame({legendNames: ['A', 'A'], winnerSeat})])).toEqual([
      ['A', '1–0'],
    ]);
  });

  it('counts one loss for two losers with the same Legend', () => {
    expect(getRecords([buildFinishedGame({legendNames: ['A', 'B', 'B']})])).toEqual([
      ['A', '1–0'],
      ['B', '0–1'],
    ]);
  });

  it('gives both teammates the win', () => {
    const game = buildFinishedGame({
      legendNames: ['A', 'B', 'C', 'D'],
      isTeamGame: true,
      winnerSeat: 2,
    });

    expect(getRecords([game])).toEqual([
      ['A', '0–1'],
      ['B', '0–1'],
      ['C', '1–0'],
      ['D', '1–0'],
    ]);
  });

  it('merges alternate printings of a Legend', () => {
    const games = ['ogn-001', 'sfd-004'].map(legendId =>
      buildFinishedGame({legendNames: ['A', 'B'], players: [{legendId}]}),
    );

    expect(getRecords(games)).toEqual([
      ['A', '2–0'],
      ['B', '0–2'],
    ]);
  });

  it('groups the players without a Legend', () => {
    expect(getRecords([buildFinishedGame({legendNames: [null, null, 'A']})])).toEqual([
      ['A', '0–1'],
      [null, '1–0'],
    ]);
  });
});

describe('sortLegendRows', () => {
  const rows = [
    buildRow(null, 20, 0),
    buildRow('b', 3, 9),
    buildRow('C', 4, 2),
    buildRow('A', 1, 0),
  ];

  it.each([
    ['legend', 'ascending', ['A', 'b', 'C', null]],
    ['games', 'descending', ['b', 'C', 'A', null]],
    ['wins', 'descending', ['C', 'b', 'A', null]],
    ['winRate', 'descending', ['C', 'b', 'A', null]],
    ['winRate', 'ascending', ['b', 'C', 'A', null]],
  ] as const)('sorts by %s %s with Unassigned last', (column, direction, expectedNames) => {
    expect(sortLegendRows(rows, {column, direction}).map(row => row.legendName)).toEqual(
      expectedNames,
    );
  });
});

it('ranks small samples by win rate among themselves, after the others', () => {
  const rows = [buildRow('A', 1, 1), buildRow('B', 4, 0), buildRow('C', 1, 4)];

  expect(sortLegendRows(rows, DEFAULT_LEADERBOARD_SORT).map(row => row.legendName)).toEqual([
    'C',
    'B',
    'A',
  ]);
});

describe('getNextSort', () => {
  it('reverses the sorted column', () => {
    expect(getNextSort(DEFAULT_LEADERBOARD_SORT, 'winRate').direction).toBe('ascending');
  });

  it('starts names in ascending order', () => {
    expect(getNextSort(DEFAULT_LEADERBOARD_SORT, 'legend').direction).toBe('ascending');
  });
});

describe('findTopLegend', () => {
  it('prefers five games to a better small sample', () => {
    expect(findTopLegend([buildRow('A', 4, 0), buildRow('B', 3, 2)])?.legendName).toBe('B');
  });

  it('takes the best small sample when there is no other', () => {
    expect(findTopLegend([buildRow('A', 1, 2), buildRow('B', 2, 1)])?.legendName).toBe('B');
  });

  it('never returns Unassigned or a Legend without a win', () => {
    expect(findTopLegend([buildRow(null, 9, 0), buildRow('A', 0, 9)])).toBeUndefined();
  });
});
