import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {DeckCard} from '../../domain/decks/resolveDeck';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';
import {AppText} from '../common/AppText';
import {CardImage} from '../common/CardImage';
import {Touchable} from '../common/Touchable';
import {SelectionMark} from './SelectionMark';

interface HandCardProps {
  deckCard: DeckCard;
  width: number;
  /** Whether the card is marked for the mulligan; `undefined` once that is over. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function HandCard({deckCard, width, isSelected, onPress}: HandCardProps): ReactElement {
  const {card, name} = deckCard;
  return (
    <Animated.View entering={FadeIn.duration(220)}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-label={name}
        aria-checked={isSelected}
        onPress={onPress}>
        {card ? (
          <CardImage card={card} width={width} quality="full" isPortraitSlot />
        ) : (
          <View
            className="justify-center rounded-[10px] bg-surfaceRaised p-3"
            style={{width, aspectRatio: CARD_ASPECT_RATIO}}>
            <AppText variant="label" color="error" className="text-center">
              {name}
            </AppText>
          </View>
        )}
        {isSelected && (
          <View className="absolute inset-0 rounded-[10px] bg-black/50">
            <SelectionMark icon="swap-vertical-bold" />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}
