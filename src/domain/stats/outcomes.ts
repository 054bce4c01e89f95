import type {Game} from '../games/game';
import {getSideSeat, isWinningSeat} from '../games/sides';

export type Outcome = 'win' | 'loss' | 'draw';

interface Pairing {
  seat: number;
  opponentSeat: number;
  /** For the player at `seat`. */
  outcome: Outcome;
}

interface GameOutcomes {
  /** The winners come first. Empty unless the game is finished. */
  seats: {seat: number; outcome: Outcome}[];
  /** Each ordered pair with a result. Teammates have none, and neither do two losers. */
  pairings: Pairing[];
}

const NO_OUTCOMES: GameOutcomes = {seats: [], pairings: []};

// Outcomes depend only on playerCount, isTeamGame and winnerSeat, so a history has few distinct ones.
const outcomesByKey = new Map<number, GameOutcomes>();

/** The outcome of a finished game for the player at `seat`. */
export function getOutcome(game: Game, seat: number): Outcome {
  if (game.winnerSeat === null) {
    return 'draw';
  }
  return isWinningSeat(game, seat) ? 'win' : 'loss';
}

function buildOutcomes(game: Game): GameOutcomes {
  const seats = game.players.map(({seat}) => ({seat, outcome: getOutcome(game, seat)}));
  const pairings = seats.flatMap(({seat, outcome}) =>
    seats
      .filter(opponent => getSideSeat(game, opponent.seat) !== getSideSeat(game, seat))
      .filter(opponent => outcome !== 'loss' || opponent.outcome === 'win')
      .map(opponent => ({seat, opponentSeat: opponent.seat, outcome})),
  );
  const winners = seats.filter(({outcome}) => outcome === 'win');
  const others = seats.filter(({outcome}) => outcome !== 'win');
  return {seats: [...winners, ...others], pairings};
}

/** Who won against whom, for every mode. All statistics derive from this. */
export function getGameOutcomes(game: Game): GameOutcomes {
  if (game.status !== 'finished') {
    return NO_OUTCOMES;
  }
  const key = game.players.length * 100 + (game.isTeamGame ? 10 : 0) + (game.winnerSeat ?? 9);
  let outcomes = outcomesByKey.get(key);
  if (!outcomes) {
    outcomes = buildOutcomes(game);
    outcomesByKey.set(key, outcomes);
  }
  return outcomes;
}
