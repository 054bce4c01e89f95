import {type ReactElement, useState} from 'react';
import {useStores} from '../../context/AppContext';
import {useNotice} from '../../context/NoticeContext';
import type {Catalog} from '../../domain/cards/catalog';
import type {Deck} from '../../domain/decks/deck';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {DeckSettingsDialog} from './DeckSettingsDialog';

interface DeckMenuProps {
  deck: Deck;
  catalog: Catalog;
  isOpen: boolean;
  onClose: () => void;
  onDelete?: () => void;
}

/** A deck's actions. It stays mounted after it closes, to show the dialog of the chosen action. */
export function DeckMenu({deck, catalog, isOpen, onClose, onDelete}: DeckMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const {decks} = useStores();
  const showNotice = useNotice();
  const [dialog, setDialog] = useState<'settings' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function duplicateDeck(): Promise<void> {
    const deckId = await decks.duplicateDeck(deck);
    showNotice({
      message: 'Deck duplicated',
      kind: 'success',
      action: {label: 'Open', onPress: () => navigation.push('DeckDetail', {deckId})},
    });
  }

  function deleteDeck(): void {
    onDelete?.();
    void decks.deleteDeck(deck.id);
  }

  const actions: SheetAction[] = [
    {
      icon: 'sword-cross',
      title: 'Play this deck',
      onPress: () => navigation.navigate('NewGame', {deckId: deck.id}),
    },
    {icon: 'rename', title: 'Name and format', onPress: () => setDialog('settings')},
    {
      icon: 'barcode',
      title: 'Deck code',
      onPress: () => navigation.navigate('DeckExport', {deckId: deck.id, format: 'code'}),
    },
    {icon: 'content-duplicate', title: 'Duplicate', onPress: duplicateDeck},
    {icon: 'delete', title: 'Delete', isDestructive: true, onPress: () => setDialog('delete')},
  ];

  return (
    <>
      {isOpen && <ActionSheet title={deck.name} actions={actions} onClose={onClose} />}
      {dialog === 'settings' && (
        <DeckSettingsDialog
          deck={deck}
          catalog={catalog}
          onSave={settings => decks.updateDeck(deck.id, settings)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete ${deck.name}?`}
          message="This can't be undone. Games played with it stay in your history."
          confirmLabel="Delete deck"
          isDestructive
          onConfirm={deleteDeck}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
