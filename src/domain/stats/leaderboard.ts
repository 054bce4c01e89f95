import {sortBy} from '../common/lists';
import type {Game, GamePlayer} from '../games/game';
import {tallyMatchups, type MatchupTable} from './matchups';
import {getTotalCount, getWinRate, isSmallSample, tallyGames, type Tally} from './tally';

/** Identifies a Legend across printings. `null` groups the players without one. */
export type LegendName = GamePlayer['legendName'];

export type LegendMatchups = MatchupTable<LegendName, LegendName>;

export interface LegendRow {
  legendName: LegendName;
  tally: Tally;
}

export interface LeaderboardSort {
  column: 'legend' | 'games' | 'wins' | 'winRate';
  direction: 'ascending' | 'descending';
}

export const DEFAULT_LEADERBOARD_SORT: LeaderboardSort = {
  column: 'winRate',
  direction: 'descending',
};

const SORT_KEY_GETTERS: Record<LeaderboardSort['column'], (row: LegendRow) => string | number> = {
  legend: row => row.legendName?.toLowerCase() ?? '',
  games: row => getTotalCount(row.tally),
  wins: row => row.tally.win,
  winRate: row => getWinRate(row.tally),
};

export function getLegendName(player: GamePlayer): LegendName {
  return player.legendName;
}

export function getLegendLabel(legendName: LegendName): string {
  return legendName ?? 'Unassigned';
}

/** By name, with "Unassigned" last. */
export function sortLegendNames(legendNames: readonly LegendName[]): LegendName[] {
  return sortBy(legendNames, name => (name === null ? '1' : `0${name.toLowerCase()}`));
}

function getSortGroup(row: LegendRow, column: LeaderboardSort['column']): number {
  if (row.legendName === null) {
    return 2;
  }
  return column === 'winRate' && isSmallSample(row.tally) ? 1 : 0;
}

/**
 * Keeps "Unassigned" last, and the order of rows that tie. By win rate, small samples follow the
 * others, since one won game would otherwise lead the table.
 */
export function sortLegendRows(rows: readonly LegendRow[], sort: LeaderboardSort): LegendRow[] {
  const sortedRows = sortBy(rows, SORT_KEY_GETTERS[sort.column], sort.direction);
  return sortBy(sortedRows, row => getSortGroup(row, sort.column));
}

/** The most played Legend comes first. Ties are in name order. */
export function buildLegendRows(tallies: ReadonlyMap<LegendName, Tally>): LegendRow[] {
  const rows = [...tallies].map(([legendName, tally]) => ({legendName, tally}));
  return sortLegendRows(sortBy(rows, SORT_KEY_GETTERS.legend), {
    column: 'games',
    direction: 'descending',
  });
}

export function buildLeaderboard(games: readonly Game[]): LegendRow[] {
  return buildLegendRows(tallyGames(games, getLegendName));
}

export function buildMatchupGrid(games: readonly Game[]): LegendMatchups {
  return tallyMatchups(games, getLegendName, getLegendName);
}

/** The Legend's record against each other Legend that it met, most games first. */
export function listOpponentRows(table: LegendMatchups, legendName: LegendName): LegendRow[] {
  return buildLegendRows(table.get(legendName) ?? new Map()).filter(
    row => row.legendName !== legendName,
  );
}

/** The order of the grid: `legendName`, its opponents, then the Legends that it has not met. */
export function listGridLegends(table: LegendMatchups, legendName: LegendName): LegendName[] {
  const opponentNames = listOpponentRows(table, legendName).map(row => row.legendName);
  return [...new Set([legendName, ...opponentNames, ...sortLegendNames([...table.keys()])])];
}

/** The Legend with the best win rate. A small sample is chosen only if no other Legend has won. */
export function findTopLegend(rows: readonly LegendRow[]): LegendRow | undefined {
  return sortLegendRows(rows, DEFAULT_LEADERBOARD_SORT).find(
    row => row.legendName !== null && row.tally.win > 0,
  );
}

/** Choosing the sorted column again reverses it. */
export function getNextSort(
  sort: LeaderboardSort,
  column: LeaderboardSort['column'],
): LeaderboardSort {
  if (column === sort.column) {
    return {column, direction: sort.direction === 'ascending' ? 'descending' : 'ascending'};
  }
  return {column, direction: column === 'legend' ? 'ascending' : 'descending'};
}
