import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {createRange, groupBy, sortBy} from '../common/lists';
import type {Game, GamePlayer} from '../games/game';
import type {Match} from '../games/match';
import {getMatchResult} from '../games/matchResult';
import {getPlayerKey} from '../games/recent';
import {buildLegendRows, getLegendName, type LegendRow} from './leaderboard';
import {tallyOpponents} from './matchups';
import {getOutcome, type Outcome} from './outcomes';
import {createTally, getTotalCount, groupGames, tallyGames, type Tally} from './tally';

export interface PlayerRow {
  /** From `getPlayerKey`. */
  playerKey: string;
  /** As spelled in the player's latest game. */
  name: string;
  /** From the latest game in which the player had one. */
  legend: Pick<GamePlayer, 'legendId' | 'legendName'>;
  tally: Tally;
  /** The outcomes of the latest games, oldest first. */
  recentForm: Outcome[];
  /** The player's finished games, oldest first. */
  games: Game[];
}

export interface MonthTally {
  startDate: Date;
  tally: Tally;
}

const RECENT_FORM_LENGTH = 5;
const MAX_MONTH_COUNT = 12;

function getKeyOfPlayer(player: GamePlayer): string {
  return getPlayerKey(player.name);
}

/** Of two players with one name in a game, the winner represents the name. */
function findPlayer(game: Game, playerKey: string): GamePlayer {
  const players = game.players.filter(player => getKeyOfPlayer(player) === playerKey);
  return players.find(({seat}) => getOutcome(game, seat) === 'win') ?? players[0];
}

function getPlayerOutcome(game: Game, playerKey: string): Outcome {
  return getOutcome(game, findPlayer(game, playerKey).seat);
}

function findLatestLegend(games: readonly Game[], playerKey: string): PlayerRow['legend'] {
  for (let index = games.length - 1; index >= 0; index--) {
    const {legendId, legendName} = findPlayer(games[index], playerKey);
    if (legendName !== null) {
      return {legendId, legendName};
    }
  }
  return {legendId: null, legendName: null};
}

function sortByTotalCount<Row extends {tally: Tally}>(rows: readonly Row[]): Row[] {
  return sortBy(rows, row => getTotalCount(row.tally), 'descending');
}

/** One row per name, most games first. */
export function buildPlayerRows(allGames: readonly Game[]): PlayerRow[] {
  const groups = groupGames(
    sortBy(allGames, game => game.startedAt),
    getKeyOfPlayer,
  );
  return sortByTotalCount(
    [...groups].map(([playerKey, {tally, games}]) => ({
      playerKey,
      name: findPlayer(games[games.length - 1], playerKey).name,
      legend: findLatestLegend(games, playerKey),
      tally,
      recentForm: games.slice(-RECENT_FORM_LENGTH).map(game => getPlayerOutcome(game, playerKey)),
      games,
    })),
  );
}

/**
 * Counts finished best-of-three matches, under the names of their last game. It takes `allGames`
 * because a player's own games lack those that were abandoned or played under an earlier name.
 */
export function tallyPlayerMatches(
  playerKey: string,
  allGames: readonly Game[],
  matches: readonly Match[],
): Tally {
  const gamesByMatchId = groupBy(allGames, game => game.matchId);
  const tally = createTally();
  for (const match of matches.filter(({winsRequired}) => winsRequired > 1)) {
    const {status, winnerSeat, games} = getMatchResult(match, gamesByMatchId.get(match.id) ?? []);
    const lastGame = games[games.length - 1];
    if (
      status === 'finished' &&
      lastGame.players.some(player => getKeyOfPlayer(player) === playerKey)
    ) {
      tally[getPlayerOutcome({...lastGame, winnerSeat}, playerKey)]++;
    }
  }
  return tally;
}

/** Consecutive local months up to that of the player's latest game, oldest first. */
export function tallyPlayerMonths({games, playerKey}: PlayerRow): MonthTally[] {
  const lastMonth = startOfMonth(games[games.length - 1].startedAt);
  const firstMonth = startOfMonth(games[0].startedAt);
  const startDates = createRange(MAX_MONTH_COUNT)
    .map(index => addMonths(lastMonth, -index))
    .filter(startDate => startDate >= firstMonth);
  const startTimestamps = startDates.map(startDate => startDate.toISOString());
  const talliesByIndex = tallyGames(games, (player, game) =>
    getKeyOfPlayer(player) === playerKey
      ? startTimestamps.findIndex(timestamp => game.startedAt >= timestamp)
      : undefined,
  );
  return startDates
    .map((startDate, index) => ({startDate, tally: talliesByIndex.get(index) ?? createTally()}))
    .reverse();
}

/** The Legends that the player played. */
export function tallyPlayerLegends({games, playerKey}: PlayerRow): LegendRow[] {
  return buildLegendRows(
    tallyGames(games, player =>
      getKeyOfPlayer(player) === playerKey ? player.legendName : undefined,
    ),
  );
}

export function tallyPlayerDecks({games, playerKey}: PlayerRow): {deckId: string; tally: Tally}[] {
  const tallies = tallyGames(games, player =>
    player.deckId !== null && getKeyOfPlayer(player) === playerKey ? player.deckId : undefined,
  );
  return sortByTotalCount([...tallies].map(([deckId, tally]) => ({deckId, tally})));
}

/** The player's results against each opposing Legend. */
export function tallyOpposingLegends({games, playerKey}: PlayerRow): LegendRow[] {
  return buildLegendRows(tallyOpponents(games, {playerKey}, getLegendName));
}

/** The player's record against each other one of `players` whom they met, most games first. */
export function tallyHeadToHead(
  {games, playerKey}: PlayerRow,
  players: readonly PlayerRow[],
): {opponent: PlayerRow; tally: Tally}[] {
  const tallies = tallyOpponents(games, {playerKey}, getKeyOfPlayer);
  return sortByTotalCount(
    players.flatMap(opponent => {
      const tally = tallies.get(opponent.playerKey);
      return tally && opponent.playerKey !== playerKey ? [{opponent, tally}] : [];
    }),
  );
}
