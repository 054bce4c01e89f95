import type {ResolvedDeck} from '../resolveDeck';
import type {DeckStep} from '../steps';
import type {FormatRules} from './formatRules';

export interface DeckViolation {
  message: string;
  /** The wizard step that fixes it. */
  step: DeckStep;
  /** Set when the Tournament format accepts what this violation reports. */
  isAllowedInTournament?: boolean;
}

export type DeckRule = (deck: ResolvedDeck, format: FormatRules) => DeckViolation[];
