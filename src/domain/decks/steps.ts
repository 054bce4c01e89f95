import type {CardType} from '../cards/card';
import {DECK_SECTIONS, type DeckSection} from './deck';

/** The parts of a deck in wizard order: its Legend, its Champion, then each section. */
export const DECK_STEPS = ['legend', 'champion', ...DECK_SECTIONS] as const;

export type DeckStep = (typeof DECK_STEPS)[number];

export const STEP_LABELS: Record<DeckStep, string> = {
  legend: 'Legend',
  champion: 'Champion',
  main: 'Main',
  rune: 'Runes',
  battlefield: 'Battlefields',
  side: 'Side',
};

const PLAYABLE_CARD_TYPES: CardType[] = ['Champion', 'Unit', 'Spell', 'Gear'];

export const STEP_CARD_TYPES: Record<DeckStep, CardType[]> = {
  legend: ['Legend'],
  champion: ['Champion'],
  main: PLAYABLE_CARD_TYPES,
  rune: ['Rune'],
  battlefield: ['Battlefield'],
  side: PLAYABLE_CARD_TYPES,
};

/** Where a card of `type` belongs, unless the player makes it the Champion or a side-deck card. */
export function getSectionForType(type: CardType): 'legend' | Exclude<DeckSection, 'side'> {
  switch (type) {
    case 'Legend':
      return 'legend';
    case 'Rune':
      return 'rune';
    case 'Battlefield':
      return 'battlefield';
    default:
      return 'main';
  }
}

/** Whether `step` holds entries with quantities, not one card. */
export function isSection(step: DeckStep): step is DeckSection {
  return step !== 'legend' && step !== 'champion';
}
