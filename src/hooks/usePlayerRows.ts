import {memoizeByObject} from '../domain/common/memoize';
import {buildPlayerRows, type PlayerRow} from '../domain/stats/playerStats';
import {useEndedGames} from './useEndedGames';

const getCachedPlayerRows = memoizeByObject(buildPlayerRows);

/** `undefined` until history has loaded. */
export function usePlayerRows(): PlayerRow[] | undefined {
  const games = useEndedGames();
  return games && getCachedPlayerRows(games);
}
