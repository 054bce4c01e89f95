import type {Card} from '../../cards/card';
import {listDeckCards, type ResolvedDeck} from '../resolveDeck';
import {DECK_STEPS, type DeckStep, STEP_CARD_TYPES} from '../steps';
import type {FormatRules} from './formatRules';
import type {DeckViolation} from './violation';

const STEP_DESCRIPTIONS: Record<DeckStep, string> = {
  legend: 'the Legend',
  champion: 'the Champion',
  main: 'in the main deck',
  rune: 'among the runes',
  battlefield: 'among the battlefields',
  side: 'in the side deck',
};

export function fitsLegendColors(card: Card, legend: Card): boolean {
  return card.colors.every(color => legend.colors.includes(color));
}

export function sharesChampionTag(card: Card, legend: Card): boolean {
  return Boolean(card.championTag) && card.championTag === legend.championTag;
}

/** One violation for each known card in `steps` for which `getMessage` returns a message. */
function checkEachCard(
  deck: ResolvedDeck,
  steps: readonly DeckStep[],
  getMessage: (card: Card, step: DeckStep) => string | null,
): DeckViolation[] {
  const violations: DeckViolation[] = [];
  for (const {card, step} of listDeckCards(deck, steps)) {
    const message = card && getMessage(card, step);
    if (message) {
      violations.push({message, step});
    }
  }
  return violations;
}

/** Like `checkEachCard`, for a rule that cannot be evaluated without a known Legend. */
function checkAgainstLegend(
  deck: ResolvedDeck,
  steps: readonly DeckStep[],
  getMessage: (card: Card, legend: Card) => string | null,
): DeckViolation[] {
  const legend = deck.legend[0]?.card;
  return legend ? checkEachCard(deck, steps, card => getMessage(card, legend)) : [];
}

export function checkCardsKnown(deck: ResolvedDeck): DeckViolation[] {
  return listDeckCards(deck)
    .filter(({card}) => !card)
    .map(({name, step}) => ({message: `${name} is not in the card data`, step}));
}

export function checkCardTypes(deck: ResolvedDeck): DeckViolation[] {
  return checkEachCard(deck, DECK_STEPS, (card, step) =>
    STEP_CARD_TYPES[step].includes(card.type)
      ? null
      : `${card.name} is a ${card.type} card and can't be ${STEP_DESCRIPTIONS[step]}`,
  );
}

export function checkChampionMatchesLegend(deck: ResolvedDeck): DeckViolation[] {
  return checkAgainstLegend(deck, ['champion'], (card, legend) =>
    sharesChampionTag(card, legend) ? null : `${card.name} is not a Champion of ${legend.name}`,
  );
}

export function checkColors(deck: ResolvedDeck): DeckViolation[] {
  return checkAgainstLegend(deck, DECK_STEPS, (card, legend) =>
    fitsLegendColors(card, legend)
      ? null
      : `${card.name} is outside your Legend's colors (${legend.colors.join(', ')})`,
  );
}

export function checkSignaturesMatchLegend(deck: ResolvedDeck): DeckViolation[] {
  return checkAgainstLegend(deck, ['main', 'side'], (card, legend) =>
    card.isSignature && !sharesChampionTag(card, legend)
      ? `${card.name} is another champion's Signature card`
      : null,
  );
}

export function checkBannedCards(deck: ResolvedDeck, format: FormatRules): DeckViolation[] {
  return checkEachCard(deck, DECK_STEPS, card =>
    card.isBanned && !format.allowsBannedCards ? `${card.name} is banned in ${format.label}` : null,
  );
}
