import {startOfDay} from 'date-fns/startOfDay';
import {startOfYear} from 'date-fns/startOfYear';
import {subDays} from 'date-fns/subDays';
import type {Game} from '../games/game';

const PLAYER_COUNT_PREDICATES = {
  all: () => true,
  two: game => game.playerCount === 2,
  three: game => game.playerCount === 3,
  four: game => game.playerCount === 4,
  threeOrFour: game => game.playerCount > 2,
  teams: game => game.isTeamGame,
} satisfies Record<string, (game: Game) => boolean>;

const EARLIEST_DATE = new Date('0000-01-01T00:00:00.000Z');

/** A period of N days is today and the N − 1 local days before it. */
const PERIOD_START_GETTERS = {
  allTime: () => EARLIEST_DATE,
  last7Days: now => subDays(startOfDay(now), 6),
  last30Days: now => subDays(startOfDay(now), 29),
  last90Days: now => subDays(startOfDay(now), 89),
  thisYear: now => startOfYear(now),
} satisfies Record<string, (now: Date) => Date>;

export type PlayerCountFilter = keyof typeof PLAYER_COUNT_PREDICATES;
export type Period = keyof typeof PERIOD_START_GETTERS;

export interface StatsFilters {
  playerCount: PlayerCountFilter;
  period: Period;
}

export const DEFAULT_STATS_FILTERS: StatsFilters = {playerCount: 'all', period: 'allTime'};

export function matchesPlayerCount(game: Game, playerCount: PlayerCountFilter): boolean {
  return PLAYER_COUNT_PREDICATES[playerCount](game);
}

/** Returns `games` itself if all pass, so that statistics cached for it are reused. */
export function filterGames(
  games: readonly Game[],
  filters: StatsFilters,
  now: Date,
): readonly Game[] {
  const startTimestamp = PERIOD_START_GETTERS[filters.period](now).toISOString();
  const hasPlayerCount = PLAYER_COUNT_PREDICATES[filters.playerCount];
  const passingGames = games.filter(
    game => game.startedAt >= startTimestamp && hasPlayerCount(game),
  );
  return passingGames.length === games.length ? games : passingGames;
}
