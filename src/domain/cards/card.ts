import {z} from 'zod';
import {idSchema} from '../common/fields';

export const CARD_TYPES = [
  'Legend',
  'Champion',
  'Unit',
  'Spell',
  'Gear',
  'Rune',
  'Battlefield',
] as const;
export const CARD_RARITIES = ['Common', 'Uncommon', 'Rare', 'Epic', 'Showcase'] as const;
/** The colors that the app has an icon for. A card may carry a color from a later set. */
export const CARD_COLORS = ['Fury', 'Calm', 'Mind', 'Body', 'Chaos', 'Order'] as const;

export const DEFAULT_COPY_LIMIT = 3;

export const cardSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  type: z.enum(CARD_TYPES),
  colors: z.array(z.string()),
  rarity: z.enum(CARD_RARITIES),
  cost: z.int().nullish(),
  text: z.string(),
  setCode: z.string().min(1),
  collectorNo: z.string().min(1),
  imageUrl: z.string(),
  championTag: z.string().nullish(),
  isSignature: z.boolean(),
  setName: z.string().nullish(),
  might: z.int().nullish(),
  power: z.int().nullish(),
  tags: z.array(z.string()).optional(),
  artist: z.string().nullish(),
  isBanned: z.boolean().optional(),
  /** Absent means DEFAULT_COPY_LIMIT; `null` means any number. */
  copyLimit: z.int().positive().nullish(),
  thumbnailUrl: z.string().nullish(),
});

export const cardDataMetaSchema = z.object({
  version: z.string().min(1),
  fetchedAt: z.iso.datetime({offset: true}),
  cardCount: z.int().nonnegative(),
});

export type Card = z.infer<typeof cardSchema>;
export type CardDataMeta = z.infer<typeof cardDataMetaSchema>;
export type CardType = Card['type'];
export type CardRarity = Card['rarity'];
export type CardColor = (typeof CARD_COLORS)[number];

/** The code as players write it: "OGN-007a". */
export function getCardCode(card: Card): string {
  return `${card.setCode}-${card.collectorNo}`;
}

/** Splits "Jinx, Loose Cannon" into "Jinx" and "Loose Cannon". */
export function parseCardName(name: string): {shortName: string; title: string | null} {
  const separatorIndex = name.indexOf(', ');
  return separatorIndex === -1
    ? {shortName: name, title: null}
    : {shortName: name.slice(0, separatorIndex), title: name.slice(separatorIndex + 2)};
}
