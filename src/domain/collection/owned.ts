import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/fields';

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
