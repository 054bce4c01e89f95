import type {Game, GamePlayer} from '../games/game';
import {getPlayerKey} from '../games/recent';
import {getGameOutcomes} from './outcomes';

/** Selects the players who have every field that is present. */
export interface PlayerSelector {
  legendName?: GamePlayer['legendName'];
  /** From `getPlayerKey`. */
  playerKey?: string;
  deckId?: string;
}

/** The games behind a figure: those of `subject`, and with `opponent` those of that matchup. */
export interface GameQuery {
  subject: PlayerSelector;
  opponent?: PlayerSelector;
}

export function matchesSelector(player: GamePlayer, selector: PlayerSelector): boolean {
  return (
    (selector.legendName === undefined || selector.legendName === player.legendName) &&
    (selector.deckId === undefined || selector.deckId === player.deckId) &&
    (selector.playerKey === undefined || selector.playerKey === getPlayerKey(player.name))
  );
}

/** The finished games that match `query`, in the order of `games`. */
export function findGames(games: readonly Game[], {subject, opponent = {}}: GameQuery): Game[] {
  return games.filter(game =>
    getGameOutcomes(game).pairings.some(
      ({seat, opponentSeat}) =>
        matchesSelector(game.players[seat], subject) &&
        matchesSelector(game.players[opponentSeat], opponent),
    ),
  );
}
