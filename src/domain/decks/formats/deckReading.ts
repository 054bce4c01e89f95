import type {Card} from '../../cards/card';
import type {DeckStep} from '../steps';

/** Where the input puts a card: `excluded` is outside the deck, and `null` is unstated. */
export type Heading = DeckStep | 'excluded' | null;

export interface SourceLine {
  /** `null` for a card of a deck code. */
  lineNumber: number | null;
  text: string;
}

export interface ReadCard {
  card: Card;
  qty: number;
  heading: Heading;
  source: SourceLine;
  isSimulatorCode?: boolean;
}

export interface UnreadLine extends SourceLine {
  /** Text for the player. */
  reason: string;
  /** Set when choosing a card for this name fixes the line. */
  unknownName?: {nameKey: string; heading: Heading};
}

/** What a parser finds in the input, before the cards are sorted into sections. */
export interface DeckReading {
  cards: ReadCard[];
  unreadLines: UnreadLine[];
  hasChampionHeading: boolean;
  title: string | null;
}

export const UNKNOWN_CODE_REASON = 'Not in your card data. Update it in Settings.';
