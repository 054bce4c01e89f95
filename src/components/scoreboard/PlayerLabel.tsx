import type {ReactElement} from 'react';
import {type TextStyle, View} from 'react-native';
import type {GamePlayer} from '../../domain/games/game';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {type FrameMetrics, MAX_LABEL_FONT_SCALE} from './frameMetrics';

const ON_ART_STYLE: TextStyle = {
  color: FIXED_COLORS.white,
  textShadowColor: '#000000B3',
  textShadowRadius: 6,
};

interface PlayerLabelProps {
  player: GamePlayer;
  isFirst: boolean;
  /** Puts a scrim under the Legend's name. */
  isOnArt: boolean;
  metrics: FrameMetrics;
  onPress: () => void;
}

/** A player's name and Legend. Pressing it edits the name. */
export function PlayerLabel({
  player,
  isFirst,
  isOnArt,
  metrics,
  onPress,
}: PlayerLabelProps): ReactElement {
  const {shape, scale, hasLegendLabel} = metrics;
  return (
    <Touchable
      aria-label={`Rename ${player.name}`}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink">
      <View
        className={shape === 'narrow' ? 'items-start gap-0.5' : 'flex-row items-center gap-1.5'}>
        <AppText
          variant="heading"
          numberOfLines={1}
          testID="board-label"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="max-w-full shrink"
          style={[ON_ART_STYLE, {fontSize: (shape === 'tall' ? 21 : 18) * scale}]}>
          {player.name}
        </AppText>
        {isFirst && (
          <View className="rounded-full bg-white px-1.5 py-px">
            <AppText
              variant="captionStrong"
              allowFontScaling={false}
              style={{color: FIXED_COLORS.nearBlack, fontSize: 12 * scale}}>
              1st
            </AppText>
          </View>
        )}
      </View>
      {hasLegendLabel && player.legendName !== null && (
        <View className="-ml-1.5 flex-row">
          <View className={`shrink rounded-full px-1.5 ${isOnArt ? 'bg-black/50' : ''}`}>
            <AppText
              variant="caption"
              numberOfLines={1}
              testID="board-label"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[ON_ART_STYLE, {fontSize: 14 * scale}]}>
              {player.legendName}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}
