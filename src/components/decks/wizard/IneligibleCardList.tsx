import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {Catalog} from '../../../domain/cards/catalog';
import {listIneligibleCards} from '../../../domain/decks/cardPool';
import {removeCards} from '../../../domain/decks/editDeck';
import type {DeckCard} from '../../../domain/decks/resolveDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {ExpandableList} from '../../common/ExpandableList';
import {IconButton} from '../../common/IconButton';
import {SectionHeader} from '../../common/Section';
import {DeckCardRow} from '../DeckCardRow';

interface IneligibleCardListProps {
  step: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
}

/** The step's cards that its picker does not offer, such as those left from another Legend. */
export function IneligibleCardList({
  step,
  editor,
  catalog,
}: IneligibleCardListProps): ReactElement | null {
  const ineligibleCards = listIneligibleCards(useStore(editor.state), step, catalog);
  // A card added later stays out of the list, which would otherwise move the grid under the finger.
  const [initialIds] = useState(() => ineligibleCards.map(({cardId}) => cardId));
  const deckCards = ineligibleCards.filter(({cardId}) => initialIds.includes(cardId));
  const removeFromDraft = (removedCards: DeckCard[]): void =>
    editor.updateDraft(draft =>
      removeCards(
        draft,
        step,
        removedCards.map(({cardId}) => cardId),
      ),
    );

  return deckCards.length === 0 ? null : (
    <View className="pb-3">
      <SectionHeader
        title="Not allowed in this deck"
        action={
          deckCards.length > 1
            ? {label: 'Remove all', onPress: () => removeFromDraft(deckCards)}
            : undefined
        }
      />
      <ExpandableList
        label="cards that are not allowed"
        rows={deckCards}
        renderRow={deckCard => (
          <DeckCardRow
            key={deckCard.cardId}
            deckCard={deckCard}
            action={
              <IconButton
                icon="delete-outline"
                label={`Remove ${deckCard.name}`}
                color="error"
                onPress={() => removeFromDraft([deckCard])}
              />
            }
          />
        )}
      />
    </View>
  );
}
