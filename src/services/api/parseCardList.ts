import {type Card, cardSchema} from '../../domain/cards/card';
import {mapInBatches} from '../../domain/common/batches';
import type {ProgressListener} from '../AppServices';

/** Validates a `GET /cards` body without blocking a frame. Throws if any part is invalid. */
export async function parseCardList(
  body: readonly Card[],
  onProgress: ProgressListener,
): Promise<Card[]> {
  if (!Array.isArray(body) || body.length === 0) {
    throw new TypeError('body must be a non-empty array of cards');
  }
  const cards = await mapInBatches(body, card => cardSchema.parse(card), onProgress);
  const idCount = new Set(cards.map(card => card.id)).size;
  if (idCount !== cards.length) {
    throw new RangeError(`body has ${cards.length} cards but ${idCount} distinct ids`);
  }
  return cards;
}
