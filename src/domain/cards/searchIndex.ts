import {sortBy} from '../common/lists';
import {memoizeByObject} from '../common/memoize';
import {foldText} from '../common/text';
import {type Card, CARD_RARITIES} from './card';
import type {Catalog} from './catalog';

export const CARD_SORTS = ['set', 'name', 'cost', 'rarity'] as const;

export type CardSort = (typeof CARD_SORTS)[number];

export interface SearchEntry {
  card: Card;
  /** The folded name, then its champion tag, so that "drmundo" matches. */
  nameText: string;
  /** `nameText`, then the folded tags and rules text. */
  fullText: string;
}

interface SearchIndex {
  /** Every printing. Each order is computed on first use. */
  getEntries(sort: CardSort): SearchEntry[];
}

const SORT_KEYS: Record<Exclude<CardSort, 'set'>, (entry: SearchEntry) => string | number> = {
  name: entry => entry.nameText,
  cost: entry => entry.card.cost ?? Infinity,
  rarity: entry => CARD_RARITIES.indexOf(entry.card.rarity),
};

function createEntry(card: Card): SearchEntry {
  // The line break sorts before any letter, and keeps a term from spanning two fields.
  const nameText = `${foldText(card.name)}\n${card.isSignature ? '' : (card.championTag ?? '')}`;
  const rulesText = foldText(`${card.tags?.join(' ') ?? ''} ${card.text}`);
  return {card, nameText, fullText: `${nameText}\n${rulesText}`};
}

function buildSearchIndex(catalog: Catalog): SearchIndex {
  const setOrderEntries = catalog.cards.map(createEntry);
  const sortedEntries: Partial<Record<CardSort, SearchEntry[]>> = {};
  return {
    getEntries: sort =>
      sort === 'set'
        ? setOrderEntries
        : (sortedEntries[sort] ??= sortBy(setOrderEntries, SORT_KEYS[sort])),
  };
}

/** Built once per catalog, and shared by every screen that searches it. */
export const getSearchIndex = memoizeByObject(buildSearchIndex);
