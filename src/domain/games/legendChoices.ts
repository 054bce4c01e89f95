import type {Card} from '../cards/card';
import {type Catalog, getBasePrinting} from '../cards/catalog';
import {sortBy} from '../common/lists';
import {memoizeByObject} from '../common/memoize';
import {foldText} from '../common/text';
import type {Deck} from '../decks/deck';
import type {LegendChoice, PlayerSetup} from './setup';

const getLegendEntries = memoizeByObject((catalog: Catalog) => {
  const entries = catalog.cards
    .filter(card => card.type === 'Legend' && getBasePrinting(catalog, card) === card)
    .map(card => ({card, searchText: foldText([card.name, ...card.colors].join(' '))}));
  return sortBy(entries, entry => entry.searchText);
});

/** One printing of each Legend whose name and colors contain every word of `query`, by name. */
export function searchLegends(catalog: Catalog, query: string): Card[] {
  const words = foldText(query).split(' ');
  return getLegendEntries(catalog)
    .filter(({searchText}) => words.every(word => searchText.includes(word)))
    .map(({card}) => card);
}

export function toLegendChoice(card: Card | undefined): LegendChoice {
  return {legendId: card?.id ?? null, legendName: card?.name ?? null};
}

/** A deck sets the player's Legend, if the catalog has it. */
export function applyDeckChoice(
  player: PlayerSetup,
  deck: Deck | null,
  catalog: Catalog | null,
): PlayerSetup {
  const legend = catalog?.cardsById.get(deck?.legendId ?? '');
  return {...player, ...(legend && toLegendChoice(legend)), deckId: deck?.id ?? null};
}
