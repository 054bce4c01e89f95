import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {ArtBackdrop} from '../common/ArtBackdrop';
import {createScrim, Gradient} from '../common/Gradient';

const FADE_STOPS = createScrim([0, 1], [0.3, 0.62], [0.6, 0]);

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
