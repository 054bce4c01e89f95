import {z} from 'zod';
import {cardDataMetaSchema, cardSchema} from '../cards/card';
import {ownedSchema} from '../collection/owned';
import {timestampSchema} from '../common/fields';
import {deckDraftSchema, deckSchema} from '../decks/deck';
import {feedbackSchema} from '../feedback/feedback';
import {activeGameSchema, gameSchema, scoreEventSchema} from '../games/game';
import {matchSchema} from '../games/match';
import {settingsSchema} from '../settings/settings';
import {toolRollSchema} from '../tools/toolRoll';

/** A slice of the backup text of the data that the last import replaced. */
const restorePointChunkSchema = z.object({createdAt: timestampSchema, text: z.string()});

/** Every stored collection is a list of records. `settings` and `cardMeta` hold at most one. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  cardMeta: cardDataMetaSchema,
  cards: cardSchema,
  owned: ownedSchema,
  decks: deckSchema,
  deckDrafts: deckDraftSchema,
  activeGames: activeGameSchema,
  games: gameSchema,
  events: scoreEventSchema,
  matches: matchSchema,
  rolls: toolRollSchema,
  feedback: feedbackSchema,
  restorePoint: restorePointChunkSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type StoredData = {[Name in CollectionName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[]};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** In UTF-16 units of JSON. A record is never split, so it must fit in a readable page. */
export const MAX_RECORD_LENGTH = 250_000;
