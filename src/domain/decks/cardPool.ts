import type {Card} from '../cards/card';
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
