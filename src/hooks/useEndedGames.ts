import {useMemo} from 'react';
import type {Game} from '../domain/games/game';
import {listEndedGames} from '../domain/games/history';
import {useCollection} from './useCollection';

/** Every finished or abandoned game, or `undefined` until history has loaded. */
export function useEndedGames(): Game[] | undefined {
  const activeGames = useCollection('activeGames');
  const games = useCollection('games');
  return useMemo(
    () => activeGames && games && listEndedGames({activeGames, games}),
    [activeGames, games],
  );
}
