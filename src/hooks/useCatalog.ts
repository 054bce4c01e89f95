import type {Catalog} from '../domain/cards/catalog';
import {selectCatalog} from '../stores/selectors';
import {useStoredSelector} from './useStoredRecords';

/** `null` while the card data is loading or not downloaded. */
export function useCatalog(): Catalog | null {
  return useStoredSelector('cards', selectCatalog);
}
