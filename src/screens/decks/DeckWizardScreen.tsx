import type {ReactElement} from 'react';
import {PendingDeckScreen} from '../../components/decks/DeckGate';
import {DeckWizard} from '../../components/decks/wizard/DeckWizard';
import {useCatalog} from '../../hooks/useCatalog';
import {useAreDraftsLoaded, useDeck} from '../../hooks/useDecks';
import type {RootScreenProps} from '../../navigation/routes';

export function DeckWizardScreen({route}: RootScreenProps<'DeckWizard'>): ReactElement {
  const {deckId, step} = route.params ?? {};
  const catalog = useCatalog();
  const savedDeck = useDeck(deckId);
  const areDraftsLoaded = useAreDraftsLoaded();

  if (!catalog || savedDeck === undefined || !areDraftsLoaded) {
    return <PendingDeckScreen title="Deck" />;
  }
  return <DeckWizard deckId={deckId} savedDeck={savedDeck} initialStep={step} catalog={catalog} />;
}
