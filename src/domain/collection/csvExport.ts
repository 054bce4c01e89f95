import {getCardCode} from '../cards/card';
import type {Catalog} from '../cards/catalog';
import {formatCsv} from '../common/csv';
import type {OwnedCounts} from './owned';

// The columns of riftbound.gg. The app does not track foils apart.
const HEADER = ['CardId', 'Normal', 'Foil', 'Name', 'Set'];

/** Lists owned cards in set order, then those that the catalog no longer has. */
export function formatCollectionCsv(catalog: Catalog, counts: OwnedCounts): string {
  const catalogRows = catalog.sets.flatMap(set =>
    set.cards.flatMap(card => {
      const count = counts.get(card.id);
      return count ? [[getCardCode(card), count, 0, card.name, set.name]] : [];
    }),
  );
  const removedCardRows = [...counts]
    .filter(([cardId, count]) => count > 0 && !catalog.cardsById.has(cardId))
    .map(([cardId, count]) => [cardId.toUpperCase(), count, 0, '', '']);
  return formatCsv(HEADER, [...catalogRows, ...removedCardRows]);
}
