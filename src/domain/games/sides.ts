import type {Game, GamePlayer} from './game';

/** Players who score and win together: one player, or the two of a team. */
export interface Side {
  /** The lowest seat of the side, which events and `winnerSeat` refer to. */
  seat: number;
  players: GamePlayer[];
  score: number;
}

const TEAM_SIZE = 2;

/** The seat that represents the side of the player at `seat`. */
export function getSideSeat(game: Pick<Game, 'isTeamGame'>, seat: number): number {
  return game.isTeamGame ? seat - (seat % TEAM_SIZE) : seat;
}

export function getSide(game: Game, seat: number): Side {
  const sideSeat = getSideSeat(game, seat);
  const players = game.players.filter(player => getSideSeat(game, player.seat) === sideSeat);
  return {seat: sideSeat, players, score: players[0].score};
}

export function getSides(game: Game): Side[] {
  return game.players
    .filter(({seat}) => getSideSeat(game, seat) === seat)
    .map(({seat}) => getSide(game, seat));
}

export function getSideName(side: Side): string {
  return side.players.map(player => player.name).join(' & ');
}

export function isWinningSeat(game: Game, seat: number): boolean {
  return game.winnerSeat !== null && getSideSeat(game, game.winnerSeat) === getSideSeat(game, seat);
}

/** The score of the side at `seat` minus the best score of the other sides. */
export function getLead(game: Game, seat: number): number {
  const side = getSide(game, seat);
  const opponents = getSides(game).filter(other => other.seat !== side.seat);
  return side.score - Math.max(...opponents.map(opponent => opponent.score));
}

/** Applies `changes` to each player of the side at `seat`. Other players keep their identity. */
export function updateSide(game: Game, seat: number, changes: Partial<GamePlayer>): Game {
  const sideSeat = getSideSeat(game, seat);
  const players = game.players.map(player =>
    getSideSeat(game, player.seat) === sideSeat ? {...player, ...changes} : player,
  );
  return {...game, players};
}

/** "Sam vs Mara". */
export function formatSideNames(sides: readonly Side[]): string {
  return sides.map(getSideName).join(' vs ');
}

/** "Sam wins" or "Sam & Ines win". */
export function formatWin(side: Side): string {
  return `${getSideName(side)} ${side.players.length === 1 ? 'wins' : 'win'}`;
}

/** "8 – 6", starting with the side at `seat`. */
export function formatScores(game: Game, seat: number): string {
  const side = getSide(game, seat);
  const otherSides = getSides(game).filter(other => other.seat !== side.seat);
  return [side, ...otherSides].map(({score}) => score).join(' – ');
}
