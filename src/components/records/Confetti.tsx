import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {createRange} from '../../domain/common/lists';
import {useEntryProgress} from '../../hooks/useEntryProgress';
import {FIXED_COLORS, THEME_COLORS} from '../../theme/tokens';

const PIECE_COUNT = 22;
const DURATION_MS = 2000;
const MIN_FALL_HEIGHT = 220;
const FALL_HEIGHT_RANGE = 260;
const PIECE_COLORS = [THEME_COLORS.dark.winner, FIXED_COLORS.hold, FIXED_COLORS.conquer];
// Its multiples spread evenly over 0 to 1 without a visible pattern.
const GOLDEN_RATIO = 1.618034;

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const variation = (index * GOLDEN_RATIO) % 1;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      {translateY: progress.get() * (MIN_FALL_HEIGHT + variation * FALL_HEIGHT_RANGE)},
      {translateX: Math.sin(progress.get() * 7 + index) * 10},
      {rotate: `${index * 40 + progress.get() * (variation - 0.5) * 1200}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: -14 - (index % 4) * 14,
          left: `${(100 * index) / PIECE_COUNT}%`,
          width: 6,
          height: 11,
          borderRadius: 2,
          backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
        },
        motionStyle,
      ]}
    />
  );
}

/** Falls once over its parent when it mounts. */
export function Confetti(): ReactElement {
  const progress = useEntryProgress(DURATION_MS);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {createRange(PIECE_COUNT).map(index => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
