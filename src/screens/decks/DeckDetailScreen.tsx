import {type ReactElement, useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN_STYLE} from '../../components/common/Screen';
import {DeckGate} from '../../components/decks/DeckGate';
import {DeckMenu} from '../../components/decks/DeckMenu';
import {DeckSections} from '../../components/decks/DeckSections';
import {DeckHero} from '../../components/decks/detail/DeckHero';
import {DeckOverview} from '../../components/decks/detail/DeckOverview';
import {DeckTopBar} from '../../components/decks/detail/DeckTopBar';
import {DeckRecordSection} from '../../components/stats/DeckRecordSection';
import type {Catalog} from '../../domain/cards/catalog';
import type {Deck} from '../../domain/decks/deck';
import {findLegend} from '../../domain/decks/resolveDeck';
import type {DeckStep} from '../../domain/decks/steps';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RootScreenProps} from '../../navigation/routes';

interface DeckDetailProps {
  deck: Deck;
  catalog: Catalog;
}

function DeckDetail({deck, catalog}: DeckDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  // The card rows start below the fold, so they wait until the screen has opened.
  const areRowsVisible = useDeferredValue(true, false);
  const editDeck = (step?: DeckStep): void =>
    navigation.push('DeckWizard', {deckId: deck.id, step});

  return (
    <View className="flex-1 bg-background">
      <DeckTopBar
        title={deck.name}
        scrollOffset={scrollOffset}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <DeckHero deck={deck} legend={findLegend(deck, catalog)} />
        <View
          style={{
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          }}>
          <View className="gap-3 pb-6 pt-3" style={CONTENT_COLUMN_STYLE}>
            <DeckOverview deck={deck} catalog={catalog} onEdit={editDeck} />
            {areRowsVisible && (
              <>
                <DeckSections
                  deckList={deck}
                  catalog={catalog}
                  onPressCard={card => navigation.push('CardDetail', {cardId: card.id})}
                  onEditStep={editDeck}
                />
                <DeckRecordSection deckId={deck.id} />
              </>
            )}
          </View>
        </View>
      </Animated.ScrollView>
      <DeckMenu
        deck={deck}
        catalog={catalog}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDelete={() => navigation.goBack()}
      />
    </View>
  );
}

export function DeckDetailScreen({route}: RootScreenProps<'DeckDetail'>): ReactElement {
  return (
    <DeckGate deckId={route.params.deckId} title="Deck">
      {(deck, catalog) => <DeckDetail deck={deck} catalog={catalog} />}
    </DeckGate>
  );
}
