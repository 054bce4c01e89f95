import type {ActiveGame} from '../domain/games/game';
import {selectActiveGame} from '../stores/selectors';
import {useStoredSelector} from './useStoredRecords';

/** `undefined` while loading, and once the game has moved to history. */
export function useActiveGame(gameId: string): ActiveGame | undefined {
  return useStoredSelector('activeGames', activeGames => selectActiveGame(activeGames, gameId));
}
