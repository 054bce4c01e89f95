import {useState} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {useStores} from '../context/AppContext';
import type {DeckDraft} from '../domain/decks/deck';
import {hasSameContent} from '../domain/decks/deckDraft';

export interface DraftEditor {
  /** A store, so that each tile of the picker renders only when its own count changes. */
  state: StoreApi<DeckDraft>;
  /** What `state` is compared with: the saved deck, or an empty one. */
  baseline: DeckDraft;
  updateDraft(getChanges: (draft: DeckDraft) => Partial<DeckDraft>): void;
}

/** Edits a draft, and stores each change so that it survives the app being killed. */
export function useDraftEditor(
  createBaseline: () => DeckDraft,
  storedDraft: DeckDraft | null,
): DraftEditor {
  const {decks} = useStores();
  const [editor] = useState((): DraftEditor => {
    const baseline = createBaseline();
    const state = createStore(() => storedDraft ?? baseline);
    return {
      state,
      baseline,
      updateDraft(getChanges) {
        state.setState(getChanges);
        const draft = state.getState();
        void (hasSameContent(draft, baseline)
          ? decks.discardDraft(draft.id)
          : decks.saveDraft(draft));
      },
    };
  });
  return editor;
}
