import {startOfDay} from 'date-fns/startOfDay';
import {groupBy, sortBy} from '../common/lists';
import type {Game} from '../games/game';
import type {Match} from '../games/match';
import {matchesPlayerCount, type PlayerCountFilter} from './filters';
import {type LegendName, sortLegendNames} from './leaderboard';

/** A single game, or a best of three with its games. */
export interface HistoryEntry {
  /** The id of the first game. */
  id: string;
  startedAt: string;
  match: Match | null;
  /** Oldest first. */
  games: Game[];
}

interface HistoryDay {
  /** The instant at which the local day starts. */
  startedAt: string;
  entries: HistoryEntry[];
}

export interface HistoryFilters {
  playerCount: PlayerCountFilter;
  /** Absent for every Legend. */
  legendName?: LegendName;
}

/** Newest first. Without `matches`, each game is an entry of its own. */
export function buildHistoryEntries(
  games: readonly Game[],
  matches: readonly Match[] = [],
): HistoryEntry[] {
  const matchesById = new Map<string | null, Match>(
    matches.filter(match => match.winsRequired > 1).map(match => [match.id, match]),
  );
  const entriesByMatch = new Map<Match | null, HistoryEntry>();
  const entries: HistoryEntry[] = [];
  for (const game of sortBy(games, ({startedAt}) => startedAt)) {
    const match = matchesById.get(game.matchId) ?? null;
    const matchEntry = match && entriesByMatch.get(match);
    if (matchEntry) {
      matchEntry.games.push(game);
      continue;
    }
    const entry = {id: game.id, startedAt: game.startedAt, match, games: [game]};
    entries.push(entry);
    if (match) {
      entriesByMatch.set(match, entry);
    }
  }
  return entries.reverse();
}

/** Keeps a match whole if any of its games passes. */
export function filterHistoryEntries(
  entries: readonly HistoryEntry[],
  {playerCount, legendName}: HistoryFilters,
): HistoryEntry[] {
  const hasLegend = (game: Game): boolean =>
    game.players.some(player => player.legendName === legendName);
  return entries.filter(
    ({games}) =>
      matchesPlayerCount(games[0], playerCount) &&
      (legendName === undefined || games.some(hasLegend)),
  );
}

/** An entry that crosses midnight belongs to the local day on which it started. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): HistoryDay[] {
  return [...groupBy(entries, entry => startOfDay(entry.startedAt).getTime())].map(
    ([startTime, dayEntries]) => ({
      startedAt: new Date(startTime).toISOString(),
      entries: dayEntries,
    }),
  );
}

/** The Legends of `games`, abandoned ones included, by name with "Unassigned" last. */
export function listLegendNames(games: readonly Game[]): LegendName[] {
  const legendNames = new Set<LegendName>();
  for (const game of games) {
    for (const player of game.players) {
      legendNames.add(player.legendName);
    }
  }
  return sortLegendNames([...legendNames]);
}
