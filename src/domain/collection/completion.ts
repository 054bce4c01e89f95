import {type Card, CARD_RARITIES, type CardRarity} from '../cards/card';
import {groupBy} from '../common/lists';
import type {OwnedCounts} from './owned';

export const PLAYSET_SIZE = 3;

/** Each printing counts as a card of its own. */
export interface Completion {
  cardCount: number;
  copyCount: number;
  /** Cards with at least one copy. */
  singleCount: number;
  /** Cards with at least PLAYSET_SIZE copies. */
  playsetCount: number;
}

interface RarityCompletion extends Completion {
  rarity: CardRarity;
}

export function getCompletion(cards: readonly Card[], counts: OwnedCounts): Completion {
  const completion = {cardCount: cards.length, copyCount: 0, singleCount: 0, playsetCount: 0};
  for (const card of cards) {
    const count = counts.get(card.id) ?? 0;
    completion.copyCount += count;
    completion.singleCount += count > 0 ? 1 : 0;
    completion.playsetCount += count >= PLAYSET_SIZE ? 1 : 0;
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
