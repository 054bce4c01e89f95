import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import type {Size} from '../../domain/common/geometry';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {getArtFrame} from '../../theme/artCrop';
import {CardImageLayers} from './CardImageLayers';

const MAX_THUMBNAIL_WIDTH = 100;

interface CardArtProps {
  card: Card;
  /** The parent's size, where it is known. It saves a layout pass. */
  size?: Size;
  /** Crops nothing from the top, for art that extends under the status bar. */
  isTopAligned?: boolean;
}

/** The art of a card, cropped to fill its parent. The parent shows through until it loads. */
export function CardArt({card, size, isTopAligned}: CardArtProps): ReactElement {
  const [measuredSize, handleLayout] = useLayoutSize();
  const viewSize = size ?? measuredSize;
  return (
    <View
      aria-hidden
      onLayout={size ? undefined : handleLayout}
      className="pointer-events-none absolute inset-0 overflow-hidden">
      {viewSize && (
        <View className="absolute" style={getArtFrame(card.type, viewSize, isTopAligned)}>
          <CardImageLayers
            card={card}
            quality={viewSize.width > MAX_THUMBNAIL_WIDTH ? 'full' : 'thumbnail'}
          />
        </View>
      )}
    </View>
  );
}
