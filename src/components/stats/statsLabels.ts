import {parseCardName} from '../../domain/cards/card';
import type {Period, PlayerCountFilter, StatsFilters} from '../../domain/stats/filters';
import {getLegendLabel, type LegendName} from '../../domain/stats/leaderboard';
import {formatTally, formatWinRate, type Tally} from '../../domain/stats/tally';

export const PLAYER_COUNT_LABELS: Record<PlayerCountFilter, string> = {
  all: 'All games',
  two: '2 players',
  three: '3 players',
  four: '4 players',
  threeOrFour: '3–4 players',
  teams: '2v2',
};

export const PERIOD_LABELS: Record<Period, string> = {
  allTime: 'All time',
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  thisYear: 'This year',
};

export function getShortLegendLabel(legendName: LegendName): string {
  return parseCardName(getLegendLabel(legendName)).shortName;
}

/** For screen readers: "16–8, 66.7%". */
export function describeTally(tally: Tally): string {
  return `${formatTally(tally)}, ${formatWinRate(tally)}`;
}

/** The labels of the filters that differ from the default. */
export function listFilterLabels({playerCount, period}: StatsFilters): string[] {
  return [
    ...(playerCount === 'all' ? [] : [PLAYER_COUNT_LABELS[playerCount]]),
    ...(period === 'allTime' ? [] : [PERIOD_LABELS[period]]),
  ];
}
