import type {Game} from '../domain/games/game';
import type {RootStackParamList} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';
import {useDeleteGames} from './useDeleteGames';

type RecordParams = Partial<RootStackParamList['GameDetail'] & RootStackParamList['MatchSummary']>;

/**
 * Returns a function that deletes `games` with Undo, and pops every screen at the top of the stack
 * that shows one of them. `matchId` names a match that has no other games, and so is deleted too.
 */
export function useDeleteAndLeave(): (games: readonly Game[], matchId?: string | null) => void {
  const navigation = useAppNavigation();
  const deleteGames = useDeleteGames();
  return (games, matchId) => {
    const gameIds = games.map(({id}) => id);
    const deletedIds = new Set([...gameIds, matchId]);
    const popCount = [...navigation.getState().routes].reverse().findIndex(route => {
      const params = route.params as RecordParams | undefined;
      return !deletedIds.has(params?.gameId ?? params?.matchId ?? '');
    });
    navigation.pop(popCount);
    deleteGames(gameIds);
  };
}
