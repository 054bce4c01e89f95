import {useCallback} from 'react';
import {useStores} from '../context/AppContext';
import {useNotice} from '../context/NoticeContext';

/** Returns a function that deletes games at once, with a notice that offers Undo. */
export function useDeleteGames(): (gameIds: readonly string[]) => void {
  const {history} = useStores();
  const showNotice = useNotice();
  return useCallback(
    gameIds => {
      const undoDeletion = history.deleteGames(gameIds);
      showNotice({
        message: gameIds.length === 1 ? 'Game deleted' : `${gameIds.length} games deleted`,
        action: {label: 'Undo', onPress: undoDeletion},
      });
    },
    [history, showNotice],
  );
}
