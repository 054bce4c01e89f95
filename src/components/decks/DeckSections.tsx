import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import type {Catalog} from '../../domain/cards/catalog';
import type {DeckList} from '../../domain/decks/deck';
import {
  countCopies,
  type DeckCard,
  resolveDeck,
  sortDeckCards,
} from '../../domain/decks/resolveDeck';
import {DECK_STEPS, type DeckStep, isSection, STEP_LABELS} from '../../domain/decks/steps';
import {useDeckOwnership} from '../../hooks/useDecks';
import {ListGroup} from '../common/ListGroup';
import {Section} from '../common/Section';
import {type CardNote, DeckCardRow} from './DeckCardRow';

interface DeckSectionsProps {
  deckList: DeckList;
  catalog: Catalog;
  onPressCard?: (card: Card) => void;
  /** Adds Edit to each section, and shows the empty ones too. */
  onEditStep?: (step: DeckStep) => void;
}

function getNote(
  {card, cardId, step}: DeckCard,
  missingCards: readonly DeckCard[],
): CardNote | undefined {
  const missingCard = missingCards.find(
    missing => missing.cardId === cardId && missing.step === step,
  );
  const text = [card?.isBanned && 'Banned', missingCard && `${missingCard.qty} missing`]
    .filter(Boolean)
    .join(' · ');
  return text === '' ? undefined : {text, isError: true};
}

/** A deck's cards by section, with the copies that the collection lacks. */
export function DeckSections({
  deckList,
  catalog,
  onPressCard,
  onEditStep,
}: DeckSectionsProps): ReactElement {
  const deck = resolveDeck(deckList, catalog);
  const ownership = useDeckOwnership(deckList, catalog);
  // For a player who keeps no collection, a note on every row says nothing.
  const missingCards = ownership?.ownedCount ? ownership.missingCards : [];

  return (
    <View className="gap-3">
      {DECK_STEPS.filter(step => onEditStep || deck[step].length > 0).map(step => {
        const label = STEP_LABELS[step];
        const editLabel = deck[step].length > 0 ? 'Edit' : 'Add';
        return (
          <Section
            key={step}
            title={isSection(step) ? `${label} · ${countCopies(deck[step])}` : label}
            action={
              onEditStep && {
                label: editLabel,
                accessibilityLabel: `${editLabel} ${label}`,
                onPress: () => onEditStep(step),
              }
            }>
            <ListGroup>
              {sortDeckCards(deck[step]).map(deckCard => (
                <DeckCardRow
                  key={deckCard.cardId}
                  deckCard={deckCard}
                  note={getNote(deckCard, missingCards)}
                  onPress={onPressCard}
                />
              ))}
            </ListGroup>
          </Section>
        );
      })}
    </View>
  );
}
