import type {Game, Rotation} from '../../domain/games/game';
import type {BoardActions} from './useBoardActions';

/** The props of a prompt for one side, which faces that side. */
export interface SeatPromptProps {
  game: Game;
  seat: number;
  rotation: Rotation;
  actions: BoardActions;
}
