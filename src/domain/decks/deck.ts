import {z} from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../common/fields';

export const MAX_DECK_NAME_LENGTH = 40;
export const MAX_ENTRY_QTY = 99;

export const DECK_FORMATS = ['classic', 'tournament'] as const;
export const DECK_SECTIONS = ['main', 'rune', 'battlefield', 'side'] as const;

const deckEntrySchema = z.object({
  cardId: idSchema,
  section: z.enum(DECK_SECTIONS),
  /** Above 12 only for a card without a copy limit. */
  qty: z.int().min(1).max(MAX_ENTRY_QTY),
});

/** The cards of a deck. The Champion is not an entry, and counts as one of the main deck. */
const deckListSchema = z.object({
  format: z.enum(DECK_FORMATS),
  legendId: idSchema.nullable(),
  championId: idSchema.nullable(),
  entries: z.array(deckEntrySchema),
});

export const deckSchema = deckListSchema.extend({
  id: idSchema,
  name: createTextSchema(1, MAX_DECK_NAME_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isValid: z.boolean(),
  errors: z.array(z.string()),
});

/** Unsaved work in the wizard. `id` is the id of the deck that it creates or replaces. */
export const deckDraftSchema = deckListSchema.extend({
  id: idSchema,
  /** Empty until the player types one; the deck then takes its Legend's name. */
  name: createTextSchema(0, MAX_DECK_NAME_LENGTH),
});

export type Deck = z.infer<typeof deckSchema>;
export type DeckDraft = z.infer<typeof deckDraftSchema>;
export type DeckEntry = z.infer<typeof deckEntrySchema>;
export type DeckList = z.infer<typeof deckListSchema>;
export type DeckSettings = Pick<Deck, 'name' | 'format'>;
export type DeckFormat = DeckList['format'];
export type DeckSection = DeckEntry['section'];
