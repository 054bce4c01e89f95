import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import {CARD_COLORS} from '../../domain/cards/card';
import {getDomainStyle} from '../../theme/domains';
import {AppText} from '../common/AppText';
import {DomainIcon} from '../common/DomainIcon';
import {Gradient} from '../common/Gradient';

const MAX_FIGURE_SIZE = 96;
const FIGURE_HEIGHT_SHARE = 0.26;
const BACKGROUND_STOPS = [
  {offset: 0, color: getDomainStyle('Fury').color, opacity: 0.42},
  {offset: 0.5, color: getDomainStyle('Chaos').color, opacity: 0.3},
  {offset: 1, color: getDomainStyle('Mind').color, opacity: 0.45},
];

interface WelcomeCardProps {
  height: number;
}

/** Replaces the card of a game in progress until the first game is played. */
export function WelcomeCard({height}: WelcomeCardProps): ReactElement {
  return (
    <ThemeScope scheme="dark" className="overflow-hidden rounded-xl bg-black">
      <Gradient direction="diagonal" stops={BACKGROUND_STOPS} />
      <View className="items-center justify-center gap-1 px-6 py-3" style={{minHeight: height}}>
        <View aria-hidden className="items-center">
          <View className="flex-row gap-2">
            {CARD_COLORS.map(cardColor => (
              <DomainIcon key={cardColor} cardColor={cardColor} size={28} />
            ))}
          </View>
          <AppText
            variant="title"
            allowFontScaling={false}
            style={{fontSize: Math.min(MAX_FIGURE_SIZE, height * FIGURE_HEIGHT_SHARE)}}>
            0 – 0
          </AppText>
        </View>
        <AppText role="heading" variant="heading">
          No games yet.
        </AppText>
        <AppText className="max-w-72 text-center">
          Start one, and lay the phone in the middle of the table.
        </AppText>
      </View>
    </ThemeScope>
  );
}
