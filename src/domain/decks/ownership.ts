import {type Catalog, getPrintings} from '../cards/catalog';
import {countOwnedCopies, type OwnedCounts} from '../collection/owned';
import {sortBy} from '../common/lists';
import {
  countCopies,
  type DeckCard,
  listDeckCards,
  mergePrintings,
  type ResolvedDeck,
} from './resolveDeck';

export interface DeckOwnership {
  /** The deck's cards that the collection does not cover; `qty` is the number missing. */
  missingCards: DeckCard[];
  missingCount: number;
  ownedCount: number;
  totalCount: number;
}

/** Any printing covers a need. Owned copies go to the steps in order, so the side deck lacks first. */
export function getDeckOwnership(
  deck: ResolvedDeck,
  catalog: Catalog,
  owned: OwnedCounts,
): DeckOwnership {
  const deckCards = listDeckCards(deck);
  const spareCounts = new Map<string, number>();
  const missingCards: DeckCard[] = [];
  for (const deckCard of deckCards) {
    const {card, baseCardId, qty} = deckCard;
    const printings = card ? getPrintings(catalog, card) : [];
    const spareCount = spareCounts.get(baseCardId) ?? countOwnedCopies(owned, printings);
    spareCounts.set(baseCardId, Math.max(spareCount - qty, 0));
    if (qty > spareCount) {
      missingCards.push({...deckCard, qty: qty - spareCount});
    }
  }
  const totalCount = countCopies(deckCards);
  const missingCount = countCopies(missingCards);
  return {missingCards, missingCount, ownedCount: totalCount - missingCount, totalCount};
}

/** Rounded down, so that 100 means that nothing is missing. */
export function getOwnedPercent({ownedCount, totalCount}: DeckOwnership): number {
  return Math.floor((ownedCount * 100) / Math.max(totalCount, 1));
}

/** One item per name, ordered by set, then by collector number. */
export function listMissingNames(missingCards: readonly DeckCard[]): DeckCard[] {
  return sortBy(mergePrintings(missingCards), ({cardId}) => cardId);
}

/** One "qty name" line per name, which the bulk entry forms of card shops read. */
export function formatMissingCards(missingCards: readonly DeckCard[]): string {
  return listMissingNames(missingCards)
    .map(({qty, name}) => `${qty} ${name}`)
    .join('\n');
}
