import type {CardSort} from '../../../domain/cards/searchIndex';
import type {DeckStep} from '../../../domain/decks/steps';
import type {SearchChip} from '../../cards/CardSearchControls';

interface StepLayout {
  title: string;
  /** What the step asks for, where the title and the counter do not say it. */
  instruction?: string;
  /** Absent where the pool is too small to need a search. */
  chips?: SearchChip[];
  sort: CardSort;
  minTileWidth: number;
}

/** Leaves room for the two 44 dp buttons of a stepper and its figure. */
const STEPPER_TILE_WIDTH = 104;
const LARGE_TILE_WIDTH = 140;
const MAIN_CHIPS: SearchChip[] = ['owned', 'costs', 'types', 'colors'];

export const STEP_LAYOUTS: Record<DeckStep, StepLayout> = {
  legend: {
    title: 'Legend',
    instruction: "Your Legend sets the deck's colors.",
    chips: ['colors', 'owned', 'setCodes'],
    sort: 'name',
    minTileWidth: STEPPER_TILE_WIDTH,
  },
  champion: {
    title: 'Champion',
    instruction: 'Your Champion counts as one of the 40 cards.',
    sort: 'cost',
    minTileWidth: LARGE_TILE_WIDTH,
  },
  main: {title: 'Main Deck', chips: MAIN_CHIPS, sort: 'cost', minTileWidth: STEPPER_TILE_WIDTH},
  rune: {title: 'Runes', sort: 'set', minTileWidth: LARGE_TILE_WIDTH},
  battlefield: {
    title: 'Battlefields',
    instruction: 'Choose 3 different battlefields.',
    chips: ['owned', 'setCodes'],
    sort: 'name',
    minTileWidth: LARGE_TILE_WIDTH,
  },
  side: {
    title: 'Side Deck',
    instruction: 'Optional: cards to swap in between games.',
    chips: MAIN_CHIPS,
    sort: 'cost',
    minTileWidth: STEPPER_TILE_WIDTH,
  },
};
