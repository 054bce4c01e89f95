import {memo, type ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {useThemeColors} from '../../context/ThemeContext';
import type {GamePlayer} from '../../domain/games/game';
import {useLegendCard} from '../../hooks/useLegendCard';
import {getDomainStyle, SEAT_DOMAINS} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {Gradient, type GradientStop} from '../common/Gradient';
import {PlayerBackdrop} from '../play/PlayerBackdrop';
import type {FrameShape} from './frameMetrics';

const FRAME_RADIUS = 22;
const BORDER_WIDTH = 2;

function createScrim(opacityByOffset: [number, number][]): GradientStop[] {
  return opacityByOffset.map(([offset, opacity]) => ({offset, opacity, color: FIXED_COLORS.black}));
}

const VERTICAL_SCRIM = createScrim([
  [0, 0.55],
  [0.3, 0],
  [0.55, 0.05],
  [1, 0.85],
]);
// The names of a team span the frame, so its art starts below them.
const TEAM_ART_TOP = '20%';
const TEAM_SCRIM = createScrim([
  [0.2, 1],
  [0.36, 0.1],
  [0.55, 0.05],
  [1, 0.85],
]);
const FULL_ART = {
  artStyle: {left: 0, right: 0},
  scrim: createScrim([
    [0, 0.7],
    [0.3, 0.4],
    [0.6, 0],
  ]),
};

/** A low frame narrows its art, so that the face is not cropped and stays clear of the score. */
const ART_LAYOUTS: Record<FrameShape, {artStyle: ViewStyle; scrim: GradientStop[]}> = {
  tall: FULL_ART,
  narrow: FULL_ART,
  compact: {
    artStyle: {left: '30%', right: 0},
    scrim: createScrim([
      [0.3, 1],
      [0.42, 0.5],
      [0.62, 0],
    ]),
  },
  wide: {
    artStyle: {left: '14%', right: '34%'},
    scrim: createScrim([
      [0.14, 1],
      [0.3, 0.15],
      [0.54, 0.1],
      [0.66, 1],
    ]),
  },
};

interface FrameBackgroundProps {
  players: readonly GamePlayer[];
  shape: FrameShape;
  isAtTarget: boolean;
}

function FrameBackgroundView({players, shape, isAtTarget}: FrameBackgroundProps): ReactElement {
  const {winner} = useThemeColors();
  const cardColors = useLegendCard(players[0])?.colors ?? SEAT_DOMAINS[players[0].seat];
  const [firstColor, lastColor] = [cardColors[0], cardColors.at(-1)].map(
    cardColor => getDomainStyle(cardColor).color,
  );
  const isTeam = players.length > 1;
  const {artStyle, scrim} = ART_LAYOUTS[shape];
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
        <View className="absolute inset-y-0" style={[artStyle, isTeam && {top: TEAM_ART_TOP}]}>
          <PlayerBackdrop players={players} />
        </View>
        <Gradient direction="right" stops={scrim} />
        <Gradient
          direction="right"
          stops={[
            {offset: 0, color: firstColor, opacity: 0.2},
            {offset: 0.55, color: firstColor, opacity: 0},
          ]}
        />
        <Gradient direction="down" stops={isTeam ? TEAM_SCRIM : VERTICAL_SCRIM} />
      </View>
    </View>
  );
}

/** Legend art inside a border of the Legend's colors, which turns gold at the target. */
export const FrameBackground = memo(
  FrameBackgroundView,
  // Each point replaces the players, of whom only the Legends are drawn.
  (previous, next) =>
    previous.shape === next.shape &&
    previous.isAtTarget === next.isAtTarget &&
    previous.players.every(({legendId}, index) => legendId === next.players[index].legendId),
);
