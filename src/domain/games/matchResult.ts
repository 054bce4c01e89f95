import {sortBy} from '../common/lists';
import type {Game} from './game';
import type {Match} from './match';
import {isRoundOver, isTimeCalled} from './roundClock';
import {getSides, isWinningSeat, type Side} from './sides';

export interface MatchResult {
  /** `inProgress` includes the time between two games. */
  status: Game['status'];
  /** `null` in a finished match is a draw. */
  winnerSeat: number | null;
  /** Game wins, in the order of `getSides`. */
  winCounts: number[];
  /** The games of the match, oldest first. */
  games: Game[];
}

/** No further game starts after time was called, on the app's clock or the venue's. */
function isEndedByTime({clock}: Match, lastGame: Game): boolean {
  if (lastGame.endReason === 'time') {
    return true;
  }
  return (
    clock !== null &&
    (isRoundOver(clock) || (lastGame.endedAt !== null && isTimeCalled(clock, lastGame.endedAt)))
  );
}

function getMatchStatus(match: Match, games: Game[], highestWinCount: number): Game['status'] {
  const lastGame = games[games.length - 1];
  if (games.some(game => game.status === 'inProgress')) {
    return 'inProgress';
  }
  if (highestWinCount >= match.winsRequired) {
    return 'finished';
  }
  if (lastGame.status === 'abandoned') {
    return 'abandoned';
  }
  if (match.winsRequired === 1 || match.isEndedEarly || isEndedByTime(match, lastGame)) {
    return 'finished';
  }
  return match.isClosed ? 'abandoned' : 'inProgress';
}

/**
 * Derived from the games alone, so it stays right when one is corrected or deleted.
 * Games of other matches in `allGames` are ignored.
 */
export function getMatchResult(match: Match, allGames: readonly Game[]): MatchResult {
  const games = sortBy(
    allGames.filter(game => game.matchId === match.id),
    game => game.startedAt,
  );
  if (games.length === 0) {
    return {status: 'abandoned', winnerSeat: null, winCounts: [], games};
  }
  const sides = getSides(games[0]);
  const winCounts = sides.map(({seat}) => games.filter(game => isWinningSeat(game, seat)).length);
  const highestWinCount = Math.max(...winCounts);
  const leaders = sides.filter((_, index) => winCounts[index] === highestWinCount);
  const status = getMatchStatus(match, games, highestWinCount);
  const winnerSeat = status === 'finished' && leaders.length === 1 ? leaders[0].seat : null;
  return {status, winnerSeat, winCounts, games};
}

/** The sides of the latest game, each with its game wins as `score`. */
export function getMatchSides({games, winCounts}: MatchResult): Side[] {
  return getSides(games[games.length - 1]).map((side, index) => ({
    ...side,
    score: winCounts[index],
  }));
}

/** The game that the next one follows, while an unfinished match has no game in progress. */
export function findGameToFollow({status, games}: MatchResult): Game | undefined {
  const isBetweenGames = status === 'inProgress' && games.every(game => game.endedAt !== null);
  return isBetweenGames ? games[games.length - 1] : undefined;
}

/** The loser of `game` chooses who goes first in the next. After a draw the order stays. */
export function findChoosingSide(game: Game): Side | undefined {
  return game.winnerSeat === null
    ? undefined
    : getSides(game).find(({seat}) => !isWinningSeat(game, seat));
}
