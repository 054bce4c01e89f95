import type {Card} from '../cards/card';
import {type Catalog, getPrintingIds} from '../cards/catalog';
import {sortBy} from '../common/lists';
import {memoizeByObject} from '../common/memoize';
import {foldText} from '../common/text';
import type {Deck, DeckDraft, DeckList} from './deck';
import {getDraftName} from './deckName';
import {countCopies, findLegend} from './resolveDeck';
import {validateDeck} from './validation/validateDeck';

interface DeckUsage {
  deck: Deck;
  qty: number;
}

function getValidity(deckList: DeckList, catalog: Catalog): Pick<Deck, 'isValid' | 'errors'> {
  const errors = validateDeck(deckList, catalog).map(({message}) => message);
  return {isValid: errors.length === 0, errors};
}

export function createDeck(
  draft: DeckDraft,
  catalog: Catalog,
  timestamps: Pick<Deck, 'createdAt' | 'updatedAt'>,
): Deck {
  const {id, format, legendId, championId, entries} = draft;
  const name = getDraftName(draft, catalog);
  const validity = getValidity(draft, catalog);
  return {id, name, format, legendId, championId, entries, ...timestamps, ...validity};
}

/** Returns `deck` itself when its validity is unchanged, which avoids a write and a render. */
export function refreshValidity(deck: Deck, catalog: Catalog): Deck {
  const validity = getValidity(deck, catalog);
  const isCurrent =
    validity.isValid === deck.isValid && validity.errors.join('\n') === deck.errors.join('\n');
  return isCurrent ? deck : {...deck, ...validity};
}

/** The most recently updated deck is first. */
export const sortDecks = memoizeByObject((decks: readonly Deck[]) =>
  sortBy(decks, ({updatedAt}) => updatedAt, 'descending'),
);

const getFoldedName = memoizeByObject(({name}: {name: string}) => foldText(name));

/** The decks whose name, or whose Legend's name, contains `query`. */
export function searchDecks(decks: Deck[], query: string, catalog: Catalog): Deck[] {
  const plainQuery = query.trim().toLowerCase();
  if (plainQuery === '') {
    return decks;
  }
  // Folding drops every non-Latin character, so such a query is compared as typed.
  const foldedQuery = foldText(query) || plainQuery;
  return decks.filter(
    deck =>
      deck.name.toLowerCase().includes(plainQuery) ||
      [deck, findLegend(deck, catalog)].some(
        item => item && getFoldedName(item).includes(foldedQuery),
      ),
  );
}

/** The decks that contain any printing of `card`. */
export function findDeckUsages(decks: readonly Deck[], card: Card, catalog: Catalog): DeckUsage[] {
  const printingIds = new Set<string | null>(getPrintingIds(catalog, card));
  return decks.flatMap(deck => {
    const qty =
      [deck.legendId, deck.championId].filter(id => printingIds.has(id)).length +
      countCopies(deck.entries.filter(entry => printingIds.has(entry.cardId)));
    return qty > 0 ? [{deck, qty}] : [];
  });
}
