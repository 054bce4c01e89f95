import {
  MAX_TARGET_SCORE,
  MIN_TARGET_SCORE,
  type Game,
  type GamePlayer,
  type Orientation,
  type Rotation,
} from './game';
import {applyLegendChoice, normalizePlayerName, type LegendChoice} from './setup';
import {getSide, updateSide} from './sides';

function updatePlayer(game: Game, seat: number, change: (player: GamePlayer) => GamePlayer): Game {
  return {
    ...game,
    players: game.players.map(player => (player.seat === seat ? change(player) : player)),
  };
}

/** A blank `name` keeps the current one. */
export function renamePlayer(game: Game, seat: number, name: string): Game {
  return name.trim() === ''
    ? game
    : updatePlayer(game, seat, player => ({...player, name: normalizePlayerName(name, seat)}));
}

export function setPlayerLegend(game: Game, seat: number, legend: LegendChoice): Game {
  return updatePlayer(game, seat, player => applyLegendChoice(player, legend));
}

/** XP is never shared, also in a team. `null` hides the counter. */
export function setPlayerXp(game: Game, seat: number, xp: number | null): Game {
  return updatePlayer(game, seat, player => ({
    ...player,
    xp: xp === null ? null : Math.max(0, xp),
  }));
}

export function setSideRotation(
  game: Game,
  seat: number,
  orientation: Orientation,
  degrees: Rotation,
): Game {
  const {rotation} = getSide(game, seat).players[0];
  return updateSide(game, seat, {rotation: {...rotation, [orientation]: degrees}});
}

export function setTargetScore(game: Game, targetScore: number): Game {
  return {
    ...game,
    targetScore: Math.min(MAX_TARGET_SCORE, Math.max(MIN_TARGET_SCORE, targetScore)),
    initialTargetScore: game.initialTargetScore ?? game.targetScore,
  };
}
