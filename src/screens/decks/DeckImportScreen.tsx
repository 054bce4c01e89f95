import {type ReactElement, useEffect, useState} from 'react';
import {CatalogGate} from '../../components/cardData/CatalogGate';
import {DiscardGuard} from '../../components/common/DiscardGuard';
import {Screen} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {DeckImportPreview} from '../../components/deckTransfer/DeckImportPreview';
import {DeckTextForm} from '../../components/deckTransfer/DeckTextForm';
import {useStores} from '../../context/AppContext';
import type {Catalog} from '../../domain/cards/catalog';
import type {DeckList} from '../../domain/decks/deck';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeckImport} from '../../hooks/useDeckImport';
import {useHaptics} from '../../hooks/useHaptics';

function DeckImportFlow({catalog}: {catalog: Catalog}): ReactElement {
  const navigation = useAppNavigation();
  const {addDeck} = useStores().decks;
  const triggerHaptic = useHaptics();
  const input = useDeckImport(catalog);
  const [isSaving, setIsSaving] = useState(false);
  const [savedDeckId, setSavedDeckId] = useState<string | null>(null);

  // An effect, so that the guard is off before the screen is replaced.
  useEffect(() => {
    if (savedDeckId !== null) {
      navigation.replace('DeckDetail', {deckId: savedDeckId});
    }
  }, [navigation, savedDeckId]);

  async function saveDeck(deckList: DeckList, name: string): Promise<void> {
    setIsSaving(true);
    setSavedDeckId(await addDeck(deckList, name));
    triggerHaptic('success');
  }

  return (
    <>
      {input.deckImport ? (
        <DeckImportPreview
          deckImport={input.deckImport}
          catalog={catalog}
          settings={input.settings}
          isSaving={isSaving}
          onChangeSettings={input.changeSettings}
          onFix={input.applyFix}
          onEditText={input.closePreview}
          onSave={saveDeck}
        />
      ) : (
        <DeckTextForm
          text={input.text}
          errorMessage={input.errorMessage}
          onChangeText={input.changeText}
          onPaste={input.pasteText}
          onOpenFile={input.openFile}
          onPreview={input.openPreview}
        />
      )}
      <DiscardGuard
        hasChanges={input.isTyped && !isSaving}
        title="Discard this deck?"
        message="What you typed has not been saved."
      />
    </>
  );
}

export function DeckImportScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Import deck" leaveIcon="close" />
      <CatalogGate>{catalog => <DeckImportFlow catalog={catalog} />}</CatalogGate>
    </Screen>
  );
}
