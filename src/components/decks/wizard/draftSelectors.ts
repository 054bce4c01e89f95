import type {Catalog} from '../../../domain/cards/catalog';
import {memoizeByObject} from '../../../domain/common/memoize';
import type {DeckDraft} from '../../../domain/decks/deck';
import {type ResolvedDeck, resolveDeck} from '../../../domain/decks/resolveDeck';
import {type DeckViolation, validateDeck} from '../../../domain/decks/validation/validateDeck';

interface DraftAnalysis {
  deck: ResolvedDeck;
  violations: DeckViolation[];
}

const getAnalyzer = memoizeByObject((catalog: Catalog) =>
  memoizeByObject((draft: DeckDraft) => ({
    deck: resolveDeck(draft, catalog),
    violations: validateDeck(draft, catalog),
  })),
);

/** Computed once per edit, however many components select from it. */
export function selectDraftAnalysis(draft: DeckDraft, catalog: Catalog): DraftAnalysis {
  return getAnalyzer(catalog)(draft);
}
