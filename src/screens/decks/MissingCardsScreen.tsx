import type {ReactElement} from 'react';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {ListGroup} from '../../components/common/ListGroup';
import {Panel} from '../../components/common/Panel';
import {ProgressBar} from '../../components/common/ProgressBar';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {SkeletonList} from '../../components/common/Skeleton';
import {TextSharingFooter} from '../../components/common/TextSharingFooter';
import {DeckCardRow} from '../../components/decks/DeckCardRow';
import {DeckGate} from '../../components/decks/DeckGate';
import {getCardCode} from '../../domain/cards/card';
import type {Catalog} from '../../domain/cards/catalog';
import {formatCount} from '../../domain/common/text';
import type {Deck} from '../../domain/decks/deck';
import {
  type DeckOwnership,
  formatMissingCards,
  listMissingNames,
} from '../../domain/decks/ownership';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeckOwnership} from '../../hooks/useDecks';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Missing cards';

function MissingCardList({ownership}: {ownership: DeckOwnership}): ReactElement {
  const navigation = useAppNavigation();
  const {missingCards, missingCount, ownedCount, totalCount} = ownership;
  if (missingCount === 0) {
    return (
      <EmptyState
        icon="check-decagram"
        title="Nothing is missing"
        message="Your collection has every card in this deck.">
        <Button label="Back to the deck" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <>
      <Panel className="gap-2">
        <AppText variant="figureLarge">
          {formatCount(missingCount, 'copy', 'copies')} to find
        </AppText>
        <ProgressBar fraction={ownedCount / totalCount} />
        <AppText variant="caption" color="textMuted">
          You own {ownedCount} of {totalCount}. Any printing counts.
        </AppText>
      </Panel>
      <ListGroup>
        {listMissingNames(missingCards).map(deckCard => (
          <DeckCardRow
            key={deckCard.cardId}
            deckCard={deckCard}
            note={
              deckCard.card && {text: `${getCardCode(deckCard.card)} · ${deckCard.card.rarity}`}
            }
            onPress={card => navigation.push('CardDetail', {cardId: card.id})}
          />
        ))}
      </ListGroup>
    </>
  );
}

function MissingCards({deck, catalog}: {deck: Deck; catalog: Catalog}): ReactElement {
  const ownership = useDeckOwnership(deck, catalog);
  const text = formatMissingCards(ownership?.missingCards ?? []);
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={TITLE} subtitle={deck.name} />
      <ScreenScrollView>
        {ownership ? (
          <MissingCardList ownership={ownership} />
        ) : (
          <SkeletonList label="Loading your collection" />
        )}
      </ScreenScrollView>
      {text !== '' && <TextSharingFooter title={`${TITLE}: ${deck.name}`} text={text} />}
    </Screen>
  );
}

export function MissingCardsScreen({route}: RootScreenProps<'MissingCards'>): ReactElement {
  return (
    <DeckGate deckId={route.params.deckId} title={TITLE}>
      {(deck, catalog) => <MissingCards deck={deck} catalog={catalog} />}
    </DeckGate>
  );
}
