import {type ReactElement, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {CardPreviewDialog} from '../../components/cards/CardPreviewDialog';
import {TILE_GAP} from '../../components/cards/useGridLayout';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {EmptyScreenState} from '../../components/common/EmptyState';
import {Screen, ScreenFooter} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {DeckGate} from '../../components/decks/DeckGate';
import {HandCard} from '../../components/decks/HandCard';
import {getHandCardWidth} from '../../components/decks/handLayout';
import {useServices} from '../../context/AppContext';
import type {Card} from '../../domain/cards/card';
import type {Catalog} from '../../domain/cards/catalog';
import {formatCount} from '../../domain/common/text';
import type {Deck} from '../../domain/decks/deck';
import {resolveDeck} from '../../domain/decks/resolveDeck';
import {
  dealSampleHand,
  drawCard,
  MAX_MULLIGAN_COUNT,
  OPENING_HAND_SIZE,
  type SampleHand,
  takeMulligan,
} from '../../domain/decks/sampleHand';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentFrame} from '../../hooks/useContentFrame';
import type {RootScreenProps} from '../../navigation/routes';
import {SCREEN_MARGIN} from '../../theme/tokens';

const TITLE = 'Sample hand';
/** The header, the instruction and the footer. */
const RESERVED_HEIGHT = 172;

function HandSimulator({deck, catalog}: {deck: Deck; catalog: Catalog}): ReactElement {
  const {getRandomBytes} = useServices();
  const dealHand = (): SampleHand => dealSampleHand(resolveDeck(deck, catalog), getRandomBytes);
  const [sampleHand, setSampleHand] = useState(dealHand);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const [previewCard, setPreviewCard] = useState<Card>();
  const scrollRef = useRef<ScrollView>(null);
  const {width, height} = useContentFrame();
  const {hand, drawPile, canMulligan} = sampleHand;
  const cardWidth = getHandCardWidth(hand.length, {width, height: height - RESERVED_HEIGHT});

  function showHand(nextHand: SampleHand): void {
    setSampleHand(nextHand);
    setSelectedIndexes([]);
  }

  function toggleSelection(index: number): void {
    setSelectedIndexes(indexes =>
      indexes.includes(index)
        ? indexes.filter(selectedIndex => selectedIndex !== index)
        : [...indexes, index].slice(-MAX_MULLIGAN_COUNT),
    );
  }

  return (
    <>
      <AppText color="textMuted" aria-live="polite" className="px-4 pb-2 text-center">
        {canMulligan
          ? `Tap up to ${MAX_MULLIGAN_COUNT} cards to mulligan`
          : `${formatCount(hand.length, 'card')} in hand · ${drawPile.length} left in the deck`}
      </AppText>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() =>
          hand.length > OPENING_HAND_SIZE && scrollRef.current?.scrollToEnd()
        }
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: TILE_GAP,
        }}>
        <View className="flex-row flex-wrap justify-center" style={{gap: TILE_GAP}}>
          {hand.map((deckCard, index) => (
            <HandCard
              key={`${index} ${deckCard.cardId}`}
              deckCard={deckCard}
              width={cardWidth}
              isSelected={canMulligan ? selectedIndexes.includes(index) : undefined}
              onPress={() => (canMulligan ? toggleSelection(index) : setPreviewCard(deckCard.card))}
            />
          ))}
        </View>
      </ScrollView>
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button
            label="New hand"
            icon="shuffle-variant"
            variant="secondary"
            onPress={() => showHand(dealHand())}
            className="flex-1"
          />
          {selectedIndexes.length > 0 ? (
            <Button
              label={`Mulligan ${selectedIndexes.length}`}
              onPress={() => showHand(takeMulligan(sampleHand, selectedIndexes))}
              className="flex-1"
            />
          ) : (
            <Button
              label="Draw"
              isDisabled={drawPile.length === 0}
              onPress={() => showHand(drawCard(sampleHand))}
              className="flex-1"
            />
          )}
        </View>
      </ScreenFooter>
      {previewCard && (
        <CardPreviewDialog card={previewCard} onClose={() => setPreviewCard(undefined)} />
      )}
    </>
  );
}

export function SampleHandScreen({route}: RootScreenProps<'SampleHand'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <DeckGate deckId={route.params.deckId} title={TITLE}>
      {(deck, catalog) => (
        <Screen edges={['top']}>
          <ScreenHeader title={TITLE} subtitle={deck.name} />
          {deck.entries.some(({section}) => section === 'main') ? (
            <HandSimulator deck={deck} catalog={catalog} />
          ) : (
            <EmptyScreenState
              icon="cards-playing"
              title="No cards to draw"
              message="The main deck is empty.">
              <Button
                label="Add cards"
                onPress={() => navigation.replace('DeckWizard', {deckId: deck.id, step: 'main'})}
              />
            </EmptyScreenState>
          )}
        </Screen>
      )}
    </DeckGate>
  );
}
