import {createRange} from '../common/lists';
import {type RandomSource, shuffleItems} from '../common/random';
import type {DeckCard, ResolvedDeck} from './resolveDeck';

export const OPENING_HAND_SIZE = 4;
export const MAX_MULLIGAN_COUNT = 2;

/** Each item of `hand` and `drawPile` is one copy. */
export interface SampleHand {
  hand: DeckCard[];
  /** The top card is first. */
  drawPile: DeckCard[];
  canMulligan: boolean;
}

/** The Champion starts the game in its own zone, so it is never drawn. */
export function dealSampleHand(deck: ResolvedDeck, getRandomBytes: RandomSource): SampleHand {
  const copies = deck.main.flatMap(deckCard =>
    createRange(deckCard.qty).map(() => ({...deckCard, qty: 1})),
  );
  const shuffledCopies = shuffleItems(copies, getRandomBytes);
  return {
    hand: shuffledCopies.slice(0, OPENING_HAND_SIZE),
    drawPile: shuffledCopies.slice(OPENING_HAND_SIZE),
    canMulligan: shuffledCopies.length >= OPENING_HAND_SIZE + MAX_MULLIGAN_COUNT,
  };
}

/** Replaces the cards at `handIndexes` from the top, and recycles them to the bottom. */
export function takeMulligan(
  {hand, drawPile}: SampleHand,
  handIndexes: readonly number[],
): SampleHand {
  if (handIndexes.length > MAX_MULLIGAN_COUNT) {
    throw new RangeError(
      `handIndexes must have at most ${MAX_MULLIGAN_COUNT} items, received ${handIndexes.length}`,
    );
  }
  return {
    hand: hand.map((card, index) =>
      handIndexes.includes(index) ? drawPile[handIndexes.indexOf(index)] : card,
    ),
    drawPile: [...drawPile.slice(handIndexes.length), ...handIndexes.map(index => hand[index])],
    canMulligan: false,
  };
}

export function drawCard({hand, drawPile}: SampleHand): SampleHand {
  return {
    hand: [...hand, ...drawPile.slice(0, 1)],
    drawPile: drawPile.slice(1),
    canMulligan: false,
  };
}
