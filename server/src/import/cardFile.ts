import {z} from 'zod';
import type {Card} from '../cards/card.js';
import type {Catalog} from '../cards/catalogStore.js';
import {OperatorError} from '../errors.js';
import {mapApiFile} from './apiFormat.js';
import {type CardDraft, cardIdSchema, cardSchema} from './cardSchema.js';
import {mapGalleryFile} from './galleryFormat.js';
import {readJsonFile} from './jsonFile.js';
import {type Corrections, readBans, readCorrections} from './operatorData.js';
import {getCopyLimit} from './rulesText.js';
import {getRecordLabel, parseRecords} from './validation.js';

const listRecordSchema = z.looseObject({
  id: cardIdSchema,
  cost: z.unknown().default(null),
  championTag: z.unknown().default(null),
});

function mapCardFile(json: unknown): CardDraft[] {
  if (Array.isArray(json)) {
    return parseRecords(listRecordSchema, json, getRecordLabel);
  }
  const {data} = Object(json) as {data?: unknown};
  if (Array.isArray(data)) {
    return mapGalleryFile(json);
  }
  if ('sets' in Object(data)) {
    return mapApiFile(json);
  }
  throw new OperatorError(
    'Unknown card file format. Expected a card list ([…]), a Riot API response ' +
      `({"data": {"sets": […]}}) or a Riot gallery response ({"data": […]}).`,
  );
}

function assertUniqueIds(sortedCards: Card[]): void {
  const duplicate = sortedCards.find((card, index) => card.id === sortedCards[index + 1]?.id);
  if (duplicate) {
    throw new OperatorError(`Card ${duplicate.id}: field id: occurs more than once`);
  }
}

/** Maps any of the three formats to cards sorted by id, so that file order changes no version. */
export function parseCards(json: unknown, corrections: Corrections): Card[] {
  const drafts = mapCardFile(json).map(draft => ({...draft, ...corrections[draft.id]}));
  const cards = parseRecords(cardSchema, drafts, getRecordLabel)
    .map(({isBanned = false, copyLimit, ...card}) => ({
      ...card,
      isBanned,
      copyLimit: copyLimit === undefined ? getCopyLimit(card.text) : copyLimit,
    }))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  assertUniqueIds(cards);
  return cards;
}

/** Reads a card file together with the operator's corrections and bans. */
export async function readCardFile(filePath: string): Promise<Catalog> {
  return {
    cards: parseCards(await readJsonFile(filePath), await readCorrections()),
    bans: await readBans(),
  };
}
