import {useEffect, useState} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {useStores} from '../context/AppContext';
import type {Catalog} from '../domain/cards/catalog';
import type {Deck, DeckDraft} from '../domain/decks/deck';
import {createDraftFromDeck, hasSameContent} from '../domain/decks/deckDraft';

export interface DraftEditor {
  /** A store, so that each part of the wizard renders only when what it shows changes. */
  state: StoreApi<DeckDraft>;
  /** What `state` is compared with: the saved deck, or an empty one. */
  baseline: DeckDraft;
  updateDraft(getChanges: (draft: DeckDraft) => Partial<DeckDraft>): void;
}

/**
 * Edits the draft of `deckId`, or a new one. It is stored for as long as it differs from its
 * baseline, so that it survives the app being killed. Requires `deckDrafts` to be loaded.
 */
export function useDraftEditor(
  deckId: string | undefined,
  savedDeck: Deck | null,
  catalog: Catalog,
): DraftEditor {
  const {decks} = useStores();
  const [editor] = useState((): DraftEditor => {
    const baseline = savedDeck
      ? createDraftFromDeck(savedDeck, catalog)
      : decks.createDraft(deckId);
    const state = createStore(() => decks.findDraft(baseline.id) ?? baseline);
    return {state, baseline, updateDraft: getChanges => state.setState(getChanges)};
  });

  useEffect(() => {
    function storeDraft(draft: DeckDraft): void {
      void (hasSameContent(draft, editor.baseline)
        ? decks.discardDraft(draft.id)
        : decks.saveDraft(draft));
    }
    // The baseline may have become equal to a stored draft, which then has nothing to discard.
    storeDraft(editor.state.getState());
    return editor.state.subscribe(storeDraft);
  }, [decks, editor]);

  return editor;
}
