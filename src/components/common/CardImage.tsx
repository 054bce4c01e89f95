import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';
import {getDomainStyle} from '../../theme/domains';
import {AppText} from './AppText';
import {CardImageLayers, type ImageQuality} from './CardImageLayers';
import {Icon} from './Icon';

interface CardImageProps {
  card: Card;
  width: number;
  quality?: ImageQuality;
  /** Turns a landscape card on its side, so that it fills the same slot as the others. */
  isPortraitSlot?: boolean;
}

function CardImageView({
  card,
  width,
  quality = 'thumbnail',
  isPortraitSlot = false,
}: CardImageProps): ReactElement {
  const {color, icon} = getDomainStyle(card.colors[0]);
  const isLandscape = card.type === 'Battlefield';
  const isTurned = isLandscape && isPortraitSlot;
  const height = isLandscape && !isTurned ? width * CARD_ASPECT_RATIO : width / CARD_ASPECT_RATIO;
  const shortSide = Math.min(width, height);
  const imageStyle = isTurned
    ? {
        width: height,
        height: width,
        left: (width - height) / 2,
        top: (height - width) / 2,
        transform: [{rotate: '-90deg'}],
      }
    : {width, height, left: 0, top: 0};

  return (
    <View
      aria-hidden
      className="items-center justify-center gap-2 overflow-hidden"
      style={{width, height, borderRadius: shortSide * 0.055, backgroundColor: `${color}33`}}>
      <Icon name={icon} size={Math.round(shortSide * 0.3)} tint={color} />
      <AppText
        variant={shortSide > 200 ? 'heading' : 'captionStrong'}
        numberOfLines={3}
        className="px-2 text-center">
        {card.name}
      </AppText>
      <View className="absolute" style={imageStyle}>
        <CardImageLayers card={card} quality={quality} />
      </View>
    </View>
  );
}

/** A whole card. A placeholder with its name shows until the image loads, or if it never does. */
export const CardImage = memo(CardImageView);
