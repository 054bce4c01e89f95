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

export type CardType = (typeof CARD_TYPES)[number];
export type CardRarity = (typeof CARD_RARITIES)[number];

/** The `Card` schema of openapi.yaml, which describes each field. */
export interface Card {
  id: string;
  name: string;
  type: CardType;
  colors: string[];
  rarity: CardRarity;
  cost: number | null;
  text: string;
  setCode: string;
  collectorNo: string;
  imageUrl: string;
  championTag: string | null;
  isSignature: boolean;
  setName?: string | null;
  might?: number | null;
  power?: number | null;
  tags?: string[];
  artist?: string | null;
  isBanned?: boolean;
  copyLimit?: number | null;
  thumbnailUrl?: string | null;
}
