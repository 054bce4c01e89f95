import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import type {Catalog} from '../../domain/cards/catalog';
import {useContentColumn} from '../../hooks/useContentColumn';
import {useContentFrame} from '../../hooks/useContentFrame';
import {CardImage} from '../common/CardImage';
import {ScreenScrollView} from '../common/Screen';
import {Touchable} from '../common/Touchable';
import {CardDecksSection} from '../decks/CardDecksSection';
import {CardFacts} from './CardFacts';
import {CardZoom} from './CardZoom';
import {OtherPrintings} from './OtherPrintings';
import {getFittingCardWidth} from './cardSize';

const IMAGE_COLUMN_SHARE = 0.45;
const IMAGE_HEIGHT_SHARE = 0.48;
const HEADER_AND_FOOTER_HEIGHT = 140;

interface CardDetailPageProps {
  catalog: Catalog;
  card: Card;
  onSelectPrinting: (printing: Card) => void;
}

/** The image above the facts, or beside them in landscape. */
export function CardDetailPage({
  catalog,
  card,
  onSelectPrinting,
}: CardDetailPageProps): ReactElement {
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const {width, height} = useContentFrame();
  const column = useContentColumn();
  const hasTwoColumns = width > height;
  const imageBounds = hasTwoColumns
    ? {width: width * IMAGE_COLUMN_SHARE, height: height - HEADER_AND_FOOTER_HEIGHT}
    : {width: column.width, height: height * IMAGE_HEIGHT_SHARE};

  const image = (
    <Touchable aria-label="Enlarge image" onPress={() => setIsZoomOpen(true)}>
      <CardImage card={card} width={getFittingCardWidth(card, imageBounds)} quality="full" />
    </Touchable>
  );

  return (
    <View className="flex-1 flex-row">
      {hasTwoColumns && <View className="pl-4">{image}</View>}
      <ScreenScrollView>
        {!hasTwoColumns && <View className="items-center pb-1">{image}</View>}
        <CardFacts card={card} />
        <OtherPrintings catalog={catalog} card={card} onSelect={onSelectPrinting} />
        <CardDecksSection card={card} />
      </ScreenScrollView>
      {isZoomOpen && <CardZoom card={card} onClose={() => setIsZoomOpen(false)} />}
    </View>
  );
}
