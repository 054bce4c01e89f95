import {createRange} from '../../common/lists';
import type {DeckFormat} from '../deck';
import type {DeckStep} from '../steps';

export const MAIN_DECK_SIZE = 40;
export const RUNE_COUNT = 12;
export const BATTLEFIELD_COUNT = 3;
export const MAX_SIGNATURE_COUNT = 3;

export interface FormatRules {
  label: string;
  sideDeckSizes: number[];
  sideDeckSizeLabel: string;
  allowsBannedCards: boolean;
}

export const FORMAT_RULES: Record<DeckFormat, FormatRules> = {
  classic: {
    label: 'Classic',
    sideDeckSizes: [0, 8],
    sideDeckSizeLabel: '0 or 8',
    allowsBannedCards: true,
  },
  tournament: {
    label: 'Tournament',
    sideDeckSizes: createRange(11),
    sideDeckSizeLabel: 'at most 10',
    allowsBannedCards: false,
  },
};

/** The most cards that `step` holds in a valid deck. */
export function getStepCapacity(step: DeckStep, format: DeckFormat): number {
  const capacities = {
    legend: 1,
    champion: 1,
    main: MAIN_DECK_SIZE,
    rune: RUNE_COUNT,
    battlefield: BATTLEFIELD_COUNT,
    side: Math.max(...FORMAT_RULES[format].sideDeckSizes),
  };
  return capacities[step];
}
