import type {Card} from '../cards/card';
import {type Catalog, getBasePrinting} from '../cards/catalog';
import {groupBy, sortBy, sumBy} from '../common/lists';
import type {DeckList} from './deck';
import {DECK_STEPS, type DeckStep} from './steps';

export interface DeckCard {
  cardId: string;
  /** Equal for all printings of one name. */
  baseCardId: string;
  /** `undefined` when the catalog has no card with `cardId`. */
  card: Card | undefined;
  name: string;
  qty: number;
  step: DeckStep;
}

/** A deck's cards by step, in entry order. `legend` and `champion` hold at most one card. */
export type ResolvedDeck = Record<DeckStep, DeckCard[]>;

function resolveCard(cardId: string, qty: number, step: DeckStep, catalog: Catalog): DeckCard {
  const card = catalog.cardsById.get(cardId);
  return card
    ? {cardId, baseCardId: getBasePrinting(catalog, card).id, card, name: card.name, qty, step}
    : {cardId, baseCardId: cardId, card, name: `Unknown card (${cardId})`, qty, step};
}

export function resolveDeck(deckList: DeckList, catalog: Catalog): ResolvedDeck {
  const {legendId, championId, entries} = deckList;
  const deck: ResolvedDeck = {
    legend: legendId === null ? [] : [resolveCard(legendId, 1, 'legend', catalog)],
    champion: championId === null ? [] : [resolveCard(championId, 1, 'champion', catalog)],
    main: [],
    rune: [],
    battlefield: [],
    side: [],
  };
  for (const {cardId, qty, section} of entries) {
    deck[section].push(resolveCard(cardId, qty, section, catalog));
  }
  return deck;
}

export function listDeckCards(
  deck: ResolvedDeck,
  steps: readonly DeckStep[] = DECK_STEPS,
): DeckCard[] {
  return steps.flatMap(step => deck[step]);
}

export function countCopies(items: readonly {qty: number}[]): number {
  return sumBy(items, ({qty}) => qty);
}

/** One item per card name: the first with that name, carrying the total `qty`. */
export function mergePrintings(deckCards: readonly DeckCard[]): DeckCard[] {
  return [...groupBy(deckCards, ({baseCardId}) => baseCardId).values()].map(printings =>
    printings.length === 1 ? printings[0] : {...printings[0], qty: countCopies(printings)},
  );
}

/** The figure in a step's counter. The Champion counts toward the main deck. */
export function countStepCopies(deck: ResolvedDeck, step: DeckStep): number {
  return countCopies(deck[step]) + (step === 'main' ? deck.champion.length : 0);
}

export function findLegend({legendId}: DeckList, catalog: Catalog): Card | undefined {
  return legendId === null ? undefined : catalog.cardsById.get(legendId);
}

/** By cost, then by name. Unknown cards are first, because they need the player's attention. */
export function sortDeckCards(deckCards: readonly DeckCard[]): DeckCard[] {
  return sortBy(
    sortBy(deckCards, ({name}) => name),
    ({card}) => (card ? (card.cost ?? 0) : -1),
  );
}
