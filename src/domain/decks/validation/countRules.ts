import {type Card, DEFAULT_COPY_LIMIT} from '../../cards/card';
import {formatCount} from '../../common/text';
import {
  countCopies,
  countStepCopies,
  listDeckCards,
  mergePrintings,
  type ResolvedDeck,
} from '../resolveDeck';
import type {DeckStep} from '../steps';
import {
  BATTLEFIELD_COUNT,
  FORMAT_RULES,
  type FormatRules,
  MAIN_DECK_SIZE,
  MAX_SIGNATURE_COUNT,
  RUNE_COUNT,
} from './formatRules';
import type {DeckViolation} from './violation';

/** Main is first, so that a violation leads to a step with a quantity to lower. */
const COPY_LIMIT_STEPS: DeckStep[] = ['main', 'side', 'champion'];

/** `Infinity` for a card that allows any number of copies. */
export function getCopyLimit({copyLimit = DEFAULT_COPY_LIMIT}: Card): number {
  return copyLimit ?? Infinity;
}

export function checkLegendPresent(deck: ResolvedDeck): DeckViolation[] {
  return deck.legend.length === 0 ? [{message: 'Deck has no Legend', step: 'legend'}] : [];
}

export function checkChampionPresent(deck: ResolvedDeck): DeckViolation[] {
  return deck.champion.length === 0 ? [{message: 'Deck has no Champion', step: 'champion'}] : [];
}

export function checkMainDeckSize(deck: ResolvedDeck): DeckViolation[] {
  const cardCount = countStepCopies(deck, 'main');
  return cardCount === MAIN_DECK_SIZE
    ? []
    : [{message: `Main deck has ${cardCount}/${MAIN_DECK_SIZE} cards`, step: 'main'}];
}

export function checkRuneCount(deck: ResolvedDeck): DeckViolation[] {
  const runeCount = countCopies(deck.rune);
  return runeCount === RUNE_COUNT
    ? []
    : [{message: `Deck has ${runeCount}/${RUNE_COUNT} runes`, step: 'rune'}];
}

export function checkBattlefieldCount(deck: ResolvedDeck): DeckViolation[] {
  const count = countCopies(deck.battlefield);
  return count === BATTLEFIELD_COUNT
    ? []
    : [{message: `Deck has ${count}/${BATTLEFIELD_COUNT} battlefields`, step: 'battlefield'}];
}

export function checkBattlefieldsDistinct(deck: ResolvedDeck): DeckViolation[] {
  return mergePrintings(deck.battlefield)
    .filter(({qty}) => qty > 1)
    .map(({name, qty}) => ({
      message: `${name} is used ${qty} times; each battlefield must be different`,
      step: 'battlefield',
    }));
}

export function checkSideDeckSize(deck: ResolvedDeck, format: FormatRules): DeckViolation[] {
  const cardCount = countCopies(deck.side);
  if (format.sideDeckSizes.includes(cardCount)) {
    return [];
  }
  const size = formatCount(cardCount, 'card');
  return [
    {
      message: `Side deck has ${size}; ${format.label} allows ${format.sideDeckSizeLabel}`,
      step: 'side',
      isAllowedInTournament: FORMAT_RULES.tournament.sideDeckSizes.includes(cardCount),
    },
  ];
}

export function checkCopyLimits(deck: ResolvedDeck): DeckViolation[] {
  return mergePrintings(listDeckCards(deck, COPY_LIMIT_STEPS)).flatMap(({card, qty, step}) =>
    card && qty > getCopyLimit(card)
      ? [{message: `${card.name} has ${qty} copies; the limit is ${getCopyLimit(card)}`, step}]
      : [],
  );
}

export function checkSignatureCount(deck: ResolvedDeck): DeckViolation[] {
  const count = countCopies(deck.main.filter(({card}) => card?.isSignature));
  const message = `Main deck has ${count} Signature cards; the limit is ${MAX_SIGNATURE_COUNT}`;
  return count > MAX_SIGNATURE_COUNT ? [{message, step: 'main'}] : [];
}
