import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {CardDetailPage} from '../../components/cards/CardDetailPage';
import {DomainTint} from '../../components/cards/DomainTint';
import {OwnedStepper} from '../../components/cards/OwnedStepper';
import {SwipeArea} from '../../components/cards/SwipeArea';
import {AppText} from '../../components/common/AppText';
import {EmptyScreenState} from '../../components/common/EmptyState';
import {IconButton} from '../../components/common/IconButton';
import {Screen, ScreenFooter} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {getCardCode} from '../../domain/cards/card';
import {useCatalog} from '../../hooks/useCatalog';
import type {RootScreenProps} from '../../navigation/routes';

export function CardDetailScreen({route, navigation}: RootScreenProps<'CardDetail'>): ReactElement {
  const {cardId} = route.params;
  const catalog = useCatalog();
  // A card data update can remove a result while this screen is open.
  const resultIds = route.params.resultIds?.filter(id => catalog?.cardsById.has(id)) ?? [];
  // Another printing takes the position of the result that it was opened from.
  const [printing, setPrinting] = useState<{resultId: string; cardId: string} | null>(null);
  const card = catalog?.cardsById.get(printing?.resultId === cardId ? printing.cardId : cardId);
  const resultIndex = resultIds.indexOf(cardId);
  const hasResults = resultIndex !== -1 && resultIds.length > 1;
  const hasPrevious = resultIndex > 0;
  const hasNext = hasResults && resultIndex < resultIds.length - 1;

  function showResult(step: number): void {
    setPrinting(null);
    navigation.setParams({cardId: resultIds[resultIndex + step]});
  }

  if (!catalog || !card) {
    return (
      <Screen>
        <ScreenHeader title="Card" />
        <EmptyScreenState
          icon="help-box-outline"
          title={`Unknown card (${cardId})`}
          message="The card data on this device does not list it. Any copies you own are kept."
        />
      </Screen>
    );
  }

  return (
    <Screen edges={['top']}>
      <DomainTint card={card} />
      <ScreenHeader
        title={getCardCode(card)}
        subtitle={hasResults ? `${resultIndex + 1} of ${resultIds.length}` : undefined}
        trailing={
          hasResults && (
            <>
              <IconButton
                icon="chevron-left"
                label="Previous card"
                isDisabled={!hasPrevious}
                onPress={() => showResult(-1)}
              />
              <IconButton
                icon="chevron-right"
                label="Next card"
                isDisabled={!hasNext}
                onPress={() => showResult(1)}
              />
            </>
          )
        }
      />
      <SwipeArea hasPrevious={hasPrevious} hasNext={hasNext} onSwipe={showResult}>
        <CardDetailPage
          key={card.id}
          catalog={catalog}
          card={card}
          onSelectPrinting={({id}) => setPrinting({resultId: cardId, cardId: id})}
        />
      </SwipeArea>
      <ScreenFooter>
        <View className="flex-row items-center gap-3">
          <AppText variant="subheading" className="flex-1">
            In my collection
          </AppText>
          <View className="w-36">
            <OwnedStepper card={card} label="owned copies" />
          </View>
        </View>
      </ScreenFooter>
    </Screen>
  );
}
