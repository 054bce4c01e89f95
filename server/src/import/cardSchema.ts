import {z} from 'zod';
import {type Card, CARD_RARITIES, CARD_TYPES} from '../cards/card.js';

/** A mapped record before corrections and validation. */
export type CardDraft = {[Field in keyof Card]?: unknown} & {id: string};

const textSchema = z.string().normalize().trim();
// Decks match cards by name, so a pasted no-break space or apostrophe must not make a new one.
const nameSchema = textSchema.overwrite(name => name.replace(/\s+/g, ' ').replace(/[‘’]/g, "'"));
const countSchema = z.int().nonnegative().nullable();
const colorSchema = textSchema.regex(/^[A-Z][a-z]+$/, 'Expected a color such as "Fury"');
const imageUrlSchema = textSchema.regex(/^(https?:\/\/\S+)?$/, 'Expected an absolute URL');

export const cardIdSchema = textSchema.regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'Expected a lower-case id such as "ogn-007a"',
);

/** The key order here is the key order of the served JSON. */
export const cardSchema = z.object({
  id: cardIdSchema,
  name: nameSchema.min(1),
  type: z.enum(CARD_TYPES),
  colors: z.array(colorSchema).transform(colors => colors.filter(color => color !== 'Colorless')),
  rarity: z.enum(CARD_RARITIES),
  cost: countSchema,
  text: textSchema.refine(text => !/:rb_\w+:/.test(text), 'Contains an unknown :rb_…: symbol'),
  setCode: textSchema.regex(/^[A-Z0-9]+$/, 'Expected an upper-case code such as "OGN"'),
  collectorNo: textSchema.min(1),
  imageUrl: imageUrlSchema,
  championTag: textSchema.min(1).nullable(),
  isSignature: z.boolean(),
  setName: textSchema.nullish(),
  might: z.int().nullish(),
  power: countSchema.optional(),
  tags: z.array(textSchema).optional(),
  artist: textSchema.nullish(),
  isBanned: z.boolean().optional(),
  copyLimit: z.int().positive().nullish(),
  thumbnailUrl: imageUrlSchema.nullish(),
}) satisfies z.ZodType<Card>;
