import type {Game, GamePlayer} from '../games/game';
import {getSides, getSideSeat} from '../games/sides';
import {isLoggedGame} from '../games/timeline';
import type {LegendName} from './leaderboard';
import {createTally, groupGames, tallyGames, type Tally} from './tally';

interface LegendStats {
  /** The finished games of the Legend, in the order given. */
  games: Game[];
  tally: Tally;
  goingFirst: Tally;
  goingSecond: Tally;
  /** Without logged games, whose points have no kind. */
  points: GamePlayer['points'];
}

/** `undefined` if the first player is unknown, or if the game has more than two sides. */
function getTurnPosition(player: GamePlayer, game: Game): 'first' | 'second' | undefined {
  if (game.firstSeat === null || (game.playerCount > 2 && !game.isTeamGame)) {
    return undefined;
  }
  return getSideSeat(game, game.firstSeat) === getSideSeat(game, player.seat) ? 'first' : 'second';
}

function sumPoints(games: readonly Game[], legendName: LegendName): GamePlayer['points'] {
  const totals = {conquer: 0, hold: 0, other: 0};
  for (const side of games.filter(game => !isLoggedGame(game)).flatMap(getSides)) {
    // Teammates hold the same points, so one player represents the side.
    const player = side.players.find(member => member.legendName === legendName);
    if (player) {
      totals.conquer += player.points.conquer;
      totals.hold += player.points.hold;
      totals.other += player.points.other;
    }
  }
  return totals;
}

export function buildLegendStats(allGames: readonly Game[], legendName: LegendName): LegendStats {
  const groups = groupGames(allGames, player =>
    player.legendName === legendName ? legendName : undefined,
  );
  const {games, tally} = groups.get(legendName) ?? {games: [], tally: createTally()};
  const talliesByPosition = tallyGames(games, (player, game) =>
    player.legendName === legendName ? getTurnPosition(player, game) : undefined,
  );
  return {
    games,
    tally,
    goingFirst: talliesByPosition.get('first') ?? createTally(),
    goingSecond: talliesByPosition.get('second') ?? createTally(),
    points: sumPoints(games, legendName),
  };
}
