import type {ReactElement} from 'react';
import {PendingDeckScreen} from '../../components/decks/DeckGate';
import {DeckWizard} from '../../components/decks/wizard/DeckWizard';
import {useCatalog} from '../../hooks/useCatalog';
import {useDeck, useStoredDraft} from '../../hooks/useDecks';
import type {RootScreenProps} from '../../navigation/routes';

export function DeckWizardScreen({route}: RootScreenProps<'DeckWizard'>): ReactElement {
  const {deckId, step} = route.params ?? {};
  const catalog = useCatalog();
  const savedDeck = useDeck(deckId);
  const storedDraft = useStoredDraft(deckId);

  if (!catalog || savedDeck === undefined || storedDraft === undefined) {
    return <PendingDeckScreen title="Deck" />;
  }
  return (
    <DeckWizard
      savedDeck={savedDeck}
      storedDraft={storedDraft}
      initialStep={step}
      catalog={catalog}
    />
  );
}
