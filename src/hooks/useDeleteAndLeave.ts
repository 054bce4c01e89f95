import type {Game} from '../domain/games/game';
import {useAppNavigation} from './useAppNavigation';
import {useDeleteGames} from './useDeleteGames';

/** Returns a function that closes the screen which shows `games`, and deletes them with Undo. */
export function useDeleteAndLeave(): (games: readonly Game[]) => void {
  const navigation = useAppNavigation();
  const deleteGames = useDeleteGames();
  return games => {
    navigation.goBack();
    deleteGames(games.map(({id}) => id));
  };
}
