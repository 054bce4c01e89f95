import type {Card} from '../domain/cards/card';
import type {Catalog} from '../domain/cards/catalog';
import {selectCatalog} from '../stores/selectors';
import {useCollectionSelector} from './useCollection';

/** `null` while the card data is loading or not downloaded. */
export function useCatalog(): Catalog | null {
  return useCollectionSelector('cards', selectCatalog);
}

export function useCard(cardId: string | null | undefined): Card | undefined {
  return useCollectionSelector('cards', cards =>
    cardId ? selectCatalog(cards)?.cardsById.get(cardId) : undefined,
  );
}
