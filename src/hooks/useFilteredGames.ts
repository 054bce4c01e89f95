import {useDeferredValue, useMemo} from 'react';
import {useServices} from '../context/AppContext';
import type {Game} from '../domain/games/game';
import {filterGames, type StatsFilters} from '../domain/stats/filters';
import {useEndedGames} from './useEndedGames';

/**
 * The ended games that pass `filters`, or `undefined` until history has loaded. The result follows
 * a change one render late, so that the tap is drawn before a long history is tallied.
 */
export function useFilteredGames(filters: StatsFilters): readonly Game[] | undefined {
  const {getCurrentTime} = useServices();
  const games = useEndedGames();
  const deferredFilters = useDeferredValue<StatsFilters | null>(filters, null);
  return useMemo(
    () =>
      games && deferredFilters ? filterGames(games, deferredFilters, getCurrentTime()) : undefined,
    [games, deferredFilters, getCurrentTime],
  );
}
