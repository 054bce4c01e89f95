import {memo, type ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {shallow} from 'zustand/shallow';
import {useThemeColors} from '../../context/ThemeContext';
import type {GamePlayer} from '../../domain/games/game';
import {useLegendCard} from '../../hooks/useLegendCard';
import {getDomainStyle, SEAT_DOMAINS} from '../../theme/domains';
import {createScrim, Gradient} from '../common/Gradient';
import {PlayerBackdrop} from '../play/PlayerBackdrop';
import {type FrameMetrics, type FrameShape, MIN_TOUCH_SIZE} from './frameMetrics';

const FRAME_RADIUS = 22;
const BORDER_WIDTH = 2;
const NAMEPLATE_OPACITY = 0.4;

const VERTICAL_SCRIM = createScrim([0, 0.25], [0.15, 0], [0.55, 0.05], [1, 1]);
const LEFT_SCRIM = createScrim([0, 1], [0.15, 0.6], [0.38, 0]);
const TEAM_LEFT_SCRIM = createScrim([0, 1], [0.12, 0]);
const RIGHT_SCRIM = createScrim([0.8, 0], [1, 1]);

/** The art starts beside the score. A low frame narrows it further, so that the whole face fits. */
const ART_INSETS: Record<FrameShape, ViewStyle> = {
  tall: {left: '14%'},
  narrow: {bottom: '25%'},
  compact: {left: '42%'},
  wide: {left: '24%', right: '38%'},
};
const TEAM_ART_INSETS: Record<FrameShape, ViewStyle> = {
  tall: {left: '26%', bottom: '16%'},
  narrow: {bottom: '35%'},
  compact: {left: '26%', bottom: '12%'},
  wide: {left: '16%', right: '38%'},
};

/** The first and the last color of the player's Legend, or of the seat without one. */
function usePlayerColors(player: GamePlayer): string[] {
  const cardColors = useLegendCard(player)?.colors ?? SEAT_DOMAINS[player.seat];
  return [cardColors[0], cardColors.at(-1)].map(cardColor => getDomainStyle(cardColor).color);
}

interface FrameBackgroundProps {
  players: readonly GamePlayer[];
  metrics: FrameMetrics;
  isAtTarget: boolean;
}

function FrameBackgroundView({players, metrics, isAtTarget}: FrameBackgroundProps): ReactElement {
  const {shape, padding, headerHeight} = metrics;
  const {winner} = useThemeColors();
  const [firstColor] = usePlayerColors(players[0]);
  const [, lastColor] = usePlayerColors(players[players.length - 1]);
  const isTeam = players.length > 1;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{borderRadius: FRAME_RADIUS, padding: BORDER_WIDTH}}>
      <Gradient
        direction="right"
        stops={[
          {offset: 0, color: isAtTarget ? winner : firstColor},
          {offset: 1, color: isAtTarget ? winner : lastColor},
        ]}
      />
      <View
        className="flex-1 overflow-hidden bg-black"
        style={{borderRadius: FRAME_RADIUS - BORDER_WIDTH}}>
        {/* The names of a team span the frame, so they get a nameplate above the art. */}
        {isTeam && (
          <View style={{height: padding + Math.max(headerHeight, MIN_TOUCH_SIZE) + BORDER_WIDTH}}>
            <Gradient
              direction="right"
              stops={[
                {offset: 0, color: firstColor, opacity: NAMEPLATE_OPACITY},
                {offset: 1, color: lastColor, opacity: NAMEPLATE_OPACITY},
              ]}
            />
          </View>
        )}
        <View className="flex-1">
          <View style={[StyleSheet.absoluteFill, (isTeam ? TEAM_ART_INSETS : ART_INSETS)[shape]]}>
            <PlayerBackdrop players={players} />
            <Gradient direction="right" stops={isTeam ? TEAM_LEFT_SCRIM : LEFT_SCRIM} />
            {shape === 'wide' && <Gradient direction="right" stops={RIGHT_SCRIM} />}
            <Gradient direction="down" stops={VERTICAL_SCRIM} />
          </View>
          <Gradient
            direction="right"
            stops={[
              {offset: 0, color: firstColor, opacity: 0.22},
              {offset: 0.6, color: firstColor, opacity: 0},
            ]}
          />
        </View>
      </View>
    </View>
  );
}

function listLegendFields({players}: FrameBackgroundProps): (string | null)[] {
  return players.flatMap(({legendId, legendName}) => [legendId, legendName]);
}

/** Legend art inside a border of the Legend's colors, which turns gold at the target. */
export const FrameBackground = memo(
  FrameBackgroundView,
  // Each point replaces the players, of whom only the Legends are drawn.
  (previous, next) =>
    previous.isAtTarget === next.isAtTarget &&
    shallow(previous.metrics, next.metrics) &&
    shallow(listLegendFields(previous), listLegendFields(next)),
);
