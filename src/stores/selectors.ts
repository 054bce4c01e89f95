import type {Card} from '../domain/cards/card';
import {buildCatalog, type Catalog} from '../domain/cards/catalog';
import {memoizeByObject} from '../domain/common/memoize';
import type {ActiveGame} from '../domain/games/game';

const getCachedCatalog = memoizeByObject(buildCatalog);

/** `null` while the card data is loading or not downloaded. */
export function selectCatalog(cards: Card[] | undefined): Catalog | null {
  return cards?.length ? getCachedCatalog(cards) : null;
}

export function selectActiveGame(
  activeGames: ActiveGame[] | undefined,
  gameId: string,
): ActiveGame | undefined {
  return activeGames?.find(({game}) => game.id === gameId);
}
