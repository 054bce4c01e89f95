import {useCallback, useMemo, useState} from 'react';
import type {Card} from '../../../domain/cards/card';
import {type Catalog, getPrintingIds} from '../../../domain/cards/catalog';
import {sortBy} from '../../../domain/common/lists';
import {isInCardPool} from '../../../domain/decks/cardPool';
import {resolveDeck} from '../../../domain/decks/resolveDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import {type CardQueryState, useCardQuery} from '../../../hooks/useCardQuery';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {STEP_LAYOUTS} from './stepLayouts';

interface StepCardsOptions {
  step: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
  /** Limits the cards to its colors. */
  legend: Card | undefined;
}

interface StepCards {
  search: CardQueryState;
  cards: Card[];
  isInDeckOnly: boolean;
  setIsInDeckOnly(isInDeckOnly: boolean): void;
}

/** The cards that a step's picker lists: one printing of each name, those in the deck first. */
export function useStepCards({step, editor, catalog, legend}: StepCardsOptions): StepCards {
  const getChosenIds = (): Set<string> =>
    new Set(
      resolveDeck(editor.state.getState(), catalog)[step].flatMap(({card}) =>
        card ? getPrintingIds(catalog, card) : [],
      ),
    );
  // `chosenIds` is a snapshot, so that no tile moves or disappears while the player edits it.
  const [{isInDeckOnly, chosenIds}, setView] = useState(() => ({
    isInDeckOnly: false,
    chosenIds: getChosenIds(),
  }));

  const isEligible = useCallback(
    (card: Card) => (isInDeckOnly ? chosenIds.has(card.id) : isInCardPool(card, step, legend)),
    [isInDeckOnly, chosenIds, step, legend],
  );
  const search = useCardQuery(catalog, {
    initialQuery: {sort: STEP_LAYOUTS[step].sort, isGroupedByName: true},
    isEligible,
  });
  const hasText = search.query.text.trim() !== '';
  const cards = useMemo(
    () => (hasText ? search.cards : sortBy(search.cards, ({id}) => (chosenIds.has(id) ? 0 : 1))),
    [hasText, search.cards, chosenIds],
  );

  return {
    search,
    cards,
    isInDeckOnly,
    setIsInDeckOnly: isOn => setView({isInDeckOnly: isOn, chosenIds: getChosenIds()}),
  };
}
