import type {ReactElement} from 'react';
import type {Catalog} from '../../domain/cards/catalog';
import type {Deck} from '../../domain/decks/deck';
import {useCatalog} from '../../hooks/useCatalog';
import {useDeck} from '../../hooks/useDecks';
import {CatalogGate} from '../cardData/CatalogGate';
import {EmptyScreenState} from '../common/EmptyState';
import {Screen, ScreenScrollView} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';
import {SkeletonList} from '../common/Skeleton';

interface PendingDeckScreenProps {
  title: string;
}

/** The placeholder for a deck's screen while the deck loads, or the card data is missing. */
export function PendingDeckScreen({title}: PendingDeckScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <CatalogGate>
        {() => (
          <ScreenScrollView>
            <SkeletonList label="Loading the deck" />
          </ScreenScrollView>
        )}
      </CatalogGate>
    </Screen>
  );
}

interface DeckGateProps extends PendingDeckScreenProps {
  deckId: string;
  children: (deck: Deck, catalog: Catalog) => ReactElement;
}

/** Renders the screen `children` once its deck and the card data have loaded. */
export function DeckGate({deckId, title, children}: DeckGateProps): ReactElement {
  const catalog = useCatalog();
  const deck = useDeck(deckId);
  if (deck === null) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <EmptyScreenState
          icon="layers-off"
          title="This deck was deleted"
          message="Go back to choose another."
        />
      </Screen>
    );
  }
  return catalog && deck ? children(deck, catalog) : <PendingDeckScreen title={title} />;
}
