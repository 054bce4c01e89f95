import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/fields';
import {sumBy} from '../common/lists';

export const MAX_OWNED_COUNT = 99;

export const ownedSchema = z.object({
  cardId: idSchema,
  count: z.int().min(0).max(MAX_OWNED_COUNT),
  updatedAt: timestampSchema,
});

export type Owned = z.infer<typeof ownedSchema>;

/** Owned copies by card id. A card without an entry has none. */
export type OwnedCounts = ReadonlyMap<string, number>;

export function getOwnedCounts(owned: readonly Owned[]): OwnedCounts {
  return new Map(owned.map(({cardId, count}) => [cardId, count]));
}

export function clampOwnedCount(count: number): number {
  return Math.max(0, Math.min(count, MAX_OWNED_COUNT));
}

/** Sets the count of each card in `changes`. A count of 0 removes the card's record. */
export function applyOwnedCounts(
  owned: readonly Owned[],
  changes: OwnedCounts,
  updatedAt: string,
): Owned[] {
  const changedRecords = [...changes]
    .map(([cardId, count]) => ({cardId, count: clampOwnedCount(count), updatedAt}))
    .filter(({count}) => count > 0);
  return owned.filter(({cardId}) => !changes.has(cardId)).concat(changedRecords);
}

export function countOwnedCopies(counts: OwnedCounts, cards: readonly {id: string}[]): number {
  return sumBy(cards, card => counts.get(card.id) ?? 0);
}
