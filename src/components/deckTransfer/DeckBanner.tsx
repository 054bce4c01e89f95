import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import type {Card} from '../../domain/cards/card';
import type {DeckFormat} from '../../domain/decks/deck';
import {AppText} from '../common/AppText';
import {DeckValidityBadge} from '../decks/DeckValidityBadge';
import {FadedArt} from '../decks/FadedArt';
import {LegendLine} from '../decks/LegendLine';

interface DeckBannerProps {
  name: string;
  legend: Card | undefined;
  format: DeckFormat;
  isValid: boolean;
}

export function DeckBanner({name, legend, format, isValid}: DeckBannerProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl border border-border">
      <ThemeScope scheme="dark" className="min-h-32 justify-end p-3">
        <FadedArt card={legend} />
        <View className="w-[62%] items-start gap-1.5">
          <AppText variant="figureLarge" numberOfLines={2} style={{fontSize: 26, lineHeight: 28}}>
            {name}
          </AppText>
          <LegendLine legend={legend} deckName={name} />
          <DeckValidityBadge isValid={isValid} format={format} isSolid />
        </View>
      </ThemeScope>
    </View>
  );
}
