import type {Card} from '../domain/cards/card';
import {findCardByName} from '../domain/cards/catalog';
import {selectCatalog} from '../stores/selectors';
import {useStoredSelector} from './useStoredRecords';

export interface LegendReference {
  legendId?: string | null;
  legendName: string | null;
}

/** The printing that was played, else the base printing of that name. */
export function useLegendCard({legendId, legendName}: LegendReference): Card | undefined {
  return useStoredSelector('cards', cards => {
    const catalog = selectCatalog(cards);
    if (!catalog || !legendName) {
      return undefined;
    }
    return catalog.cardsById.get(legendId ?? '') ?? findCardByName(catalog, legendName);
  });
}
