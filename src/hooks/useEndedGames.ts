import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Game} from '../domain/games/game';
import {hasEnded, listEndedGames} from '../domain/games/history';
import {useCollection, useCollectionSelector} from './useCollection';

/** Every finished or abandoned game, or `undefined` until history has loaded. */
export function useEndedGames(): Game[] | undefined {
  // Leaves out the games in progress, so that a score tap re-renders no list of history.
  const activeGames = useCollectionSelector(
    'activeGames',
    useShallow(records => records?.filter(hasEnded)),
  );
  const games = useCollection('games');
  return useMemo(
    () => activeGames && games && listEndedGames({activeGames, games}),
    [activeGames, games],
  );
}
