import {type Card, CARD_RARITIES, type CardRarity, DEFAULT_COPY_LIMIT} from '../cards/card';
import {groupBy} from '../common/lists';
import {RUNE_COUNT} from '../decks/validation/formatRules';
import type {OwnedCounts} from './owned';

/** Each printing counts as a card of its own. */
export interface Completion {
  cardCount: number;
  copyCount: number;
  /** Cards with at least one copy. */
  singleCount: number;
  /** Cards with as many copies as a deck can use. */
  playsetCount: number;
}

interface RarityCompletion extends Completion {
  rarity: CardRarity;
}

function getPlaysetSize({type, copyLimit}: Card): number {
  if (type === 'Legend' || type === 'Battlefield') {
    return 1;
  }
  return type === 'Rune' ? RUNE_COUNT : (copyLimit ?? DEFAULT_COPY_LIMIT);
}

export function getCompletion(cards: readonly Card[], counts: OwnedCounts): Completion {
  const completion = {cardCount: cards.length, copyCount: 0, singleCount: 0, playsetCount: 0};
  for (const card of cards) {
    const count = counts.get(card.id) ?? 0;
    completion.copyCount += count;
    completion.singleCount += count > 0 ? 1 : 0;
    completion.playsetCount += count >= getPlaysetSize(card) ? 1 : 0;
  }
  return completion;
}

/** From Common to Showcase, without the rarities that `cards` lacks. */
export function getCompletionByRarity(
  cards: readonly Card[],
  counts: OwnedCounts,
): RarityCompletion[] {
  const cardsByRarity = groupBy(cards, card => card.rarity);
  return CARD_RARITIES.flatMap(rarity => {
    const rarityCards = cardsByRarity.get(rarity);
    return rarityCards ? [{rarity, ...getCompletion(rarityCards, counts)}] : [];
  });
}
