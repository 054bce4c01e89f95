import {createRange} from '../common/lists';
import {
  type Card,
  CARD_COLORS,
  CARD_RARITIES,
  CARD_TYPES,
  type CardRarity,
  type CardType,
} from './card';

/** Represents a card with no color in `CardFilters.colors`. */
export const COLORLESS = 'Colorless';
/** In `CardFilters.costs` it represents this cost and every higher one. */
export const MAX_COST_FILTER = 7;

/** A card passes when it matches one value of each non-empty list. */
export interface FilterValues {
  colors: readonly string[];
  rarities: readonly CardRarity[];
  types: readonly CardType[];
  setCodes: readonly string[];
  costs: readonly number[];
}

export interface CardFilters extends FilterValues {
  ownership: 'all' | 'owned' | 'missing';
}

export const EMPTY_CARD_FILTERS: CardFilters = {
  colors: [],
  rarities: [],
  types: [],
  setCodes: [],
  costs: [],
  ownership: 'all',
};

function allowsValue<Value>(values: readonly Value[], value: Value): boolean {
  return values.length === 0 || values.includes(value);
}

function matchesColors(card: Card, colors: readonly string[]): boolean {
  return card.colors.length === 0
    ? allowsValue(colors, COLORLESS)
    : card.colors.some(color => allowsValue(colors, color));
}

function matchesCosts({cost}: Card, costs: readonly number[]): boolean {
  return typeof cost === 'number'
    ? allowsValue(costs, Math.min(cost, MAX_COST_FILTER))
    : costs.length === 0;
}

export function matchesFilters(card: Card, filters: CardFilters, ownedCount: number): boolean {
  return (
    (filters.ownership === 'all' || (filters.ownership === 'owned') === ownedCount > 0) &&
    allowsValue(filters.setCodes, card.setCode) &&
    allowsValue(filters.rarities, card.rarity) &&
    allowsValue(filters.types, card.type) &&
    matchesCosts(card, filters.costs) &&
    matchesColors(card, filters.colors)
  );
}

export function countActiveFilters({ownership, ...valueLists}: CardFilters): number {
  const listCount = Object.values(valueLists).filter(values => values.length > 0).length;
  return listCount + (ownership === 'all' ? 0 : 1);
}

/** The values that at least one of `cards` matches, in display order. */
export function getFilterOptions(cards: readonly Card[]): FilterValues {
  const colors = new Set([...CARD_COLORS, ...cards.flatMap(card => card.colors), COLORLESS]);
  return {
    colors: [...colors].filter(color => cards.some(card => matchesColors(card, [color]))),
    rarities: CARD_RARITIES.filter(rarity => cards.some(card => card.rarity === rarity)),
    types: CARD_TYPES.filter(type => cards.some(card => card.type === type)),
    setCodes: [...new Set(cards.map(card => card.setCode))],
    costs: createRange(MAX_COST_FILTER + 1).filter(cost =>
      cards.some(card => matchesCosts(card, [cost])),
    ),
  };
}
