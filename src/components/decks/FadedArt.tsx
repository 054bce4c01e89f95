import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {FIXED_COLORS} from '../../theme/tokens';
import {ArtBackdrop} from '../common/ArtBackdrop';
import {Gradient, type GradientStop} from '../common/Gradient';

const FADE_STOPS: GradientStop[] = [
  {offset: 0, color: FIXED_COLORS.black},
  {offset: 0.3, color: FIXED_COLORS.black, opacity: 0.62},
  {offset: 0.6, color: FIXED_COLORS.black, opacity: 0},
];

interface FadedArtProps {
  card: Card | undefined;
}

/** Fills its parent: black on the left, for text, and a card's art on the right. */
export function FadedArt({card}: FadedArtProps): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-end bg-black">
      <View className="h-full w-[62%]">
        <ArtBackdrop card={card} />
        <View className="absolute inset-y-0 -left-px right-0">
          <Gradient direction="right" stops={FADE_STOPS} />
        </View>
      </View>
    </View>
  );
}
