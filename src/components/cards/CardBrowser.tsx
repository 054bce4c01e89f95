import {type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {getPrintings} from '../../domain/cards/catalog';
import {CARD_SORTS, type CardSort} from '../../domain/cards/searchIndex';
import {formatCount} from '../../domain/common/text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {CardQueryState} from '../../hooks/useCardQuery';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {OptionSheet} from '../common/OptionSheet';
import {Touchable} from '../common/Touchable';
import {CardCaption} from './CardCaption';
import {CardGrid} from './CardGrid';
import {CardSearchControls, type SearchChip} from './CardSearchControls';
import {NoCardsFound} from './NoCardsFound';

const CHIPS: SearchChip[] = ['colors', 'rarities', 'types', 'owned', 'missing', 'costs'];
const SORT_LABELS: Record<CardSort, string> = {
  set: 'Set order',
  name: 'Name',
  cost: 'Cost',
  rarity: 'Rarity',
};
const SORT_OPTIONS = CARD_SORTS.map(value => ({value, label: SORT_LABELS[value]}));

function ResultSummary({search}: {search: CardQueryState}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {sort} = search.query;
  return (
    <View className="-mb-1 -mt-1.5 flex-row items-center justify-between">
      <AppText variant="caption" color="textMuted" aria-live="polite">
        {formatCount(search.cards.length, 'card')}
      </AppText>
      <Touchable
        aria-label={`Sort by: ${SORT_LABELS[sort]}`}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-1 pl-4">
        <AppText variant="caption" color="textMuted">
          {SORT_LABELS[sort]}
        </AppText>
        <Icon name="sort" size={18} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onChange={newSort => search.updateQuery({sort: newSort})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

interface CardBrowserProps {
  search: CardQueryState;
  /** The screen's header, which scrolls away with the search field on a short screen. */
  header: ReactNode;
}

export function CardBrowser({search, header}: CardBrowserProps): ReactElement {
  const navigation = useAppNavigation();
  const {catalog, cards, query} = search;
  const {isGroupedByName} = query;
  // A set chosen in Collection comes first, where it explains the shorter list.
  const chips: SearchChip[] =
    query.filters.setCodes.length > 0 ? ['setCodes', ...CHIPS] : [...CHIPS, 'setCodes'];

  // Read through a ref, so that new results do not re-render the tiles that stay.
  const cardsRef = useRef(cards);
  useEffect(() => {
    cardsRef.current = cards;
  }, [cards]);
  const openCard = useCallback(
    (card: Card) => {
      const resultIds = cardsRef.current.map(({id}) => id);
      navigation.navigate('CardDetail', {cardId: card.id, resultIds});
    },
    [navigation],
  );
  const renderCaption = useCallback(
    (card: Card) => (
      <CardCaption
        label={card.name}
        printings={isGroupedByName ? getPrintings(catalog, card) : [card]}
      />
    ),
    [catalog, isGroupedByName],
  );

  return (
    <CardGrid
      cards={cards}
      scrollKey={query}
      onPressCard={openCard}
      renderFooter={renderCaption}
      controls={
        <>
          <View className="-mx-4">{header}</View>
          <CardSearchControls search={search} chips={chips} />
        </>
      }
      header={<ResultSummary search={search} />}
      emptyState={<NoCardsFound onClear={search.clearQuery} />}
    />
  );
}
