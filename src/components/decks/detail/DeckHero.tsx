import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../../../context/ThemeContext';
import type {Card} from '../../../domain/cards/card';
import type {Deck} from '../../../domain/decks/deck';
import {MAX_CONTENT_WIDTH} from '../../../theme/tokens';
import {AppText} from '../../common/AppText';
import {ArtBackdrop} from '../../common/ArtBackdrop';
import {createScrim, Gradient} from '../../common/Gradient';
import {CONTENT_COLUMN_STYLE} from '../../common/Screen';
import {DeckValidityBadge} from '../DeckValidityBadge';
import {FadedArt} from '../FadedArt';
import {LegendLine} from '../LegendLine';

const MAX_HERO_HEIGHT = 300;
/** On a narrow screen the name overlaps the art, and needs room below the face. */
const MIN_HERO_HEIGHTS = {narrow: 200, wide: 160};
const HERO_SHARE_OF_SCREEN = 0.3;
const SCRIM_STOPS = createScrim([0, 0.5], [0.3, 0], [0.55, 0.25], [1, 0.92]);

export function useHeroHeight(): number {
  const {width, height} = useSafeAreaFrame();
  const minHeight = MIN_HERO_HEIGHTS[width >= MAX_CONTENT_WIDTH ? 'wide' : 'narrow'];
  return Math.min(MAX_HERO_HEIGHT, Math.max(minHeight, height * HERO_SHARE_OF_SCREEN));
}

interface DeckHeroProps {
  deck: Deck;
  legend: Card | undefined;
}

export function DeckHero({deck, legend}: DeckHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  const minHeight = useHeroHeight();
  const isWide = useSafeAreaFrame().width >= MAX_CONTENT_WIDTH;
  return (
    <ThemeScope scheme="dark">
      {isWide ? (
        <FadedArt card={legend} />
      ) : (
        <>
          <ArtBackdrop card={legend} isTopAligned />
          <Gradient direction="down" stops={SCRIM_STOPS} />
        </>
      )}
      <View
        className="justify-end gap-1 pb-3"
        style={[CONTENT_COLUMN_STYLE, {minHeight, paddingTop: insets.top + 56}]}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={3}
          className={isWide ? 'max-w-[58%]' : ''}>
          {deck.name}
        </AppText>
        <View
          className={`flex-row flex-wrap items-center gap-x-3 gap-y-2 ${isWide ? '' : 'justify-between'}`}>
          <LegendLine legend={legend} deckName={deck.name} />
          <DeckValidityBadge isValid={deck.isValid} format={deck.format} isSolid />
        </View>
      </View>
    </ThemeScope>
  );
}
