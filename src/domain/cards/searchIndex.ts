import {createRange, groupBy, sortBy} from '../common/lists';
import {memoizeByObject} from '../common/memoize';
import {foldText} from '../common/text';
import {type BitSet, createBitSet} from './bitSet';
import {type Card, CARD_RARITIES} from './card';
import type {Catalog} from './catalog';
import {buildWordIndex, type WordIndex} from './wordIndex';

export const CARD_SORTS = ['set', 'name', 'cost', 'rarity'] as const;
/** Precedes the first word of a name in `SearchIndex.names`. Folded text never contains it. */
export const NAME_START = '^';

export type CardSort = (typeof CARD_SORTS)[number];

/** Every printing in one sort order. The bit sets and word indexes refer to `cards`. */
export interface SearchIndex {
  cards: Card[];
  /** The words of the name, and its champion tag, so that "drmundo" matches. */
  names: WordIndex;
  /** The words of the name, tags and rules text. */
  texts: WordIndex;
  bitsBySetCode: ReadonlyMap<string, BitSet>;
}

interface SearchEntry {
  card: Card;
  foldedName: string;
  nameWords: string[];
  textWords: string[];
}

const SORT_KEYS: Record<CardSort, (entry: SearchEntry) => string | number> = {
  // `Catalog.cards` is in set order already.
  set: () => 0,
  name: entry => entry.foldedName,
  cost: entry => entry.card.cost ?? Infinity,
  rarity: entry => CARD_RARITIES.indexOf(entry.card.rarity),
};

function createEntry(card: Card): SearchEntry {
  const foldedName = foldText(card.name);
  const nameText = `${foldedName} ${card.isSignature ? '' : (card.championTag ?? '')}`;
  const rulesText = foldText(`${card.tags?.join(' ') ?? ''} ${card.text}`);
  return {
    card,
    foldedName,
    nameWords: `${NAME_START}${nameText}`.split(' '),
    textWords: `${nameText} ${rulesText}`.split(' '),
  };
}

function buildSearchIndex(entries: SearchEntry[]): SearchIndex {
  const cards = entries.map(entry => entry.card);
  const indexesBySetCode = groupBy(createRange(cards.length), index => cards[index].setCode);
  return {
    cards,
    names: buildWordIndex(entries.map(entry => entry.nameWords)),
    texts: buildWordIndex(entries.map(entry => entry.textWords)),
    bitsBySetCode: new Map(
      [...indexesBySetCode].map(([setCode, indexes]) => [
        setCode,
        createBitSet(indexes, cards.length),
      ]),
    ),
  };
}

const getIndexCache = memoizeByObject((catalog: Catalog) => ({
  entries: catalog.cards.map(createEntry),
  indexesBySort: {} as Partial<Record<CardSort, SearchIndex>>,
}));

/** Built once per catalog and sort, and shared by every screen that searches it. */
export function getSearchIndex(catalog: Catalog, sort: CardSort): SearchIndex {
  const {entries, indexesBySort} = getIndexCache(catalog);
  return (indexesBySort[sort] ??= buildSearchIndex(sortBy(entries, SORT_KEYS[sort])));
}
