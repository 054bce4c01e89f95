import {sortBy} from '../common/lists';
import type {Game} from './game';
import type {Side} from './sides';

const STATUS_LABELS = {finished: 'Draw', abandoned: 'Abandoned', inProgress: 'Unfinished'};

/** The winner first, then by score. */
export function rankSides(sides: readonly Side[], winnerSeat: number | null): Side[] {
  const isWinner = (side: Side): boolean => side.players.some(({seat}) => seat === winnerSeat);
  return sortBy(sides, side => (isWinner(side) ? Infinity : side.score), 'descending');
}

/** The mark of a game or match that has no winner. */
export function getStatusLabel(result: Pick<Game, 'status' | 'winnerSeat'>): string | undefined {
  return result.winnerSeat === null ? STATUS_LABELS[result.status] : undefined;
}
