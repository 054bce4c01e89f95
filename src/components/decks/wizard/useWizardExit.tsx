import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../../../context/AppContext';
import {hasSameContent} from '../../../domain/decks/deckDraft';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {Button} from '../../common/Button';
import {Dialog} from '../../common/Dialog';

interface WizardExit {
  /** Saves the deck and opens Deck Detail. */
  finishDeck(): Promise<void>;
  /** Asks what to do with unsaved changes, once the player tries to leave. */
  exitDialog: ReactElement | null;
}

export function useWizardExit(editor: DraftEditor, isSavedDeck: boolean): WizardExit {
  const navigation = useAppNavigation();
  const {decks} = useStores();
  const hasChanges = useStore(editor.state, draft => !hasSameContent(draft, editor.baseline));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isFinishing = useRef(false);
  const closeDialog = (): void => setBlockedAction(null);

  usePreventRemove(hasChanges, ({data}) =>
    isFinishing.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  async function finishDeck(): Promise<void> {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    closeDialog();
    const draft = editor.state.getState();
    await (hasChanges || !isSavedDeck ? decks.finishDraft(draft) : decks.discardDraft(draft.id));
    navigation.popTo('DeckDetail', {deckId: draft.id});
  }

  function discardChanges(action: NavigationAction): void {
    closeDialog();
    void decks.discardDraft(editor.baseline.id);
    navigation.dispatch(action);
  }

  const exitDialog = blockedAction && (
    <Dialog
      title="Save your changes?"
      message="An unfinished deck can be saved too."
      onClose={closeDialog}>
      <Button label="Save deck" onPress={finishDeck} />
      <Button
        label="Discard changes"
        variant="danger"
        onPress={() => discardChanges(blockedAction)}
      />
      <Button label="Keep editing" variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
  return {finishDeck, exitDialog};
}
