import type {Card} from '../cards/card';
import type {Catalog} from '../cards/catalog';
import type {DeckList} from './deck';
import {type DeckCard, findLegend, resolveDeck} from './resolveDeck';
import {type DeckStep, STEP_CARD_TYPES} from './steps';
import {fitsLegendColors, sharesChampionTag} from './validation/cardRules';

/** Whether the picker of `step` offers `card`. Without a `legend`, only the card's type decides. */
export function isInCardPool(card: Card, step: DeckStep, legend: Card | undefined): boolean {
  if (!STEP_CARD_TYPES[step].includes(card.type)) {
    return false;
  }
  if (!legend || step === 'legend') {
    return true;
  }
  const requiresChampionTag = step === 'champion' || card.isSignature;
  return (
    fitsLegendColors(card, legend) && (!requiresChampionTag || sharesChampionTag(card, legend))
  );
}

/** The cards of `step` that are unknown or outside its pool. */
export function listIneligibleCards(
  deckList: DeckList,
  step: DeckStep,
  catalog: Catalog,
): DeckCard[] {
  const legend = findLegend(deckList, catalog);
  return resolveDeck(deckList, catalog)[step].filter(
    ({card}) => !card || !isInCardPool(card, step, legend),
  );
}
