import type {EndReason, Game} from './game';
import {getSide, getSideSeat} from './sides';

export interface GameOutcome {
  status: 'finished' | 'abandoned';
  /** `null` in a finished game is a draw. */
  winnerSeat: number | null;
  endReason: EndReason | null;
}

export const END_REASON_LABELS: Record<EndReason, string> = {
  targetScore: 'Target score',
  concession: 'Concession',
  time: 'Time',
  cardEffect: 'Card effect',
};

export const NO_RESULT: GameOutcome = {status: 'abandoned', winnerSeat: null, endReason: null};

/** A win or a draw. Without a given `endReason`, a winner at the target has won by points. */
export function createOutcome(
  game: Game,
  winnerSeat: number | null,
  endReason: EndReason | null = null,
): GameOutcome {
  if (winnerSeat === null) {
    return {status: 'finished', winnerSeat, endReason};
  }
  const isAtTarget = getSide(game, winnerSeat).score >= game.targetScore;
  return {
    status: 'finished',
    winnerSeat: getSideSeat(game, winnerSeat),
    endReason: endReason ?? (isAtTarget ? 'targetScore' : null),
  };
}

/** A game ends once: a second call returns it unchanged. */
export function endGame(game: Game, outcome: GameOutcome, at: string): Game {
  if (game.status !== 'inProgress') {
    return game;
  }
  // The device's time can be set back during a game.
  return {...game, ...outcome, endedAt: at < game.startedAt ? game.startedAt : at};
}
