import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';
import {AppText} from '../common/AppText';
import {CardImage} from '../common/CardImage';
import {Icon} from '../common/Icon';

interface NumberDisplayProps {
  card: Card | undefined;
  imageHeight: number;
  number: string;
  message: string;
  isError?: boolean;
  children?: ReactNode;
}

/** The number being typed or last added, beside its card. */
export function NumberDisplay({
  card,
  imageHeight,
  number,
  message,
  isError = false,
  children,
}: NumberDisplayProps): ReactElement {
  const imageWidth = imageHeight * CARD_ASPECT_RATIO;
  return (
    <View className="flex-row items-center gap-4">
      {card ? (
        <CardImage card={card} width={imageWidth} isPortraitSlot />
      ) : (
        <View
          className="items-center justify-center rounded-lg bg-surfaceRaised"
          style={{width: imageWidth, height: imageHeight}}>
          <Icon name="cards-outline" size={Math.round(imageWidth * 0.35)} color="textMuted" />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="title" color={isError ? 'error' : 'text'} numberOfLines={1}>
          {number}
        </AppText>
        <AppText color={isError ? 'error' : 'textMuted'}>{message}</AppText>
        {children}
      </View>
    </View>
  );
}
