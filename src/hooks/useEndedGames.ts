import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useStores} from '../context/AppContext';
import type {Game} from '../domain/games/game';
import {hasEnded, listEndedGames} from '../domain/games/history';
import {useStoredRecords, useStoredSelector} from './useStoredRecords';

/** Every finished or abandoned game, or `undefined` until history has loaded. */
export function useEndedGames(): Game[] | undefined {
  // Leaves out the games in progress, so that a score tap re-renders no list of history.
  const activeGames = useStoredSelector(
    'activeGames',
    useShallow(records => records?.filter(hasEnded)),
  );
  const games = useStoredRecords('games');
  const {deletingIds} = useStore(useStores().history.state);
  return useMemo(() => {
    const endedGames = activeGames && games && listEndedGames({activeGames, games});
    return deletingIds.length === 0
      ? endedGames
      : endedGames?.filter(({id}) => !deletingIds.includes(id));
  }, [activeGames, games, deletingIds]);
}
