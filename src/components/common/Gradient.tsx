import {memo, type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {FIXED_COLORS} from '../../theme/tokens';

const END_POINTS = {
  down: {x2: '0', y2: '1'},
  right: {x2: '1', y2: '0'},
  diagonal: {x2: '1', y2: '1'},
};

export interface GradientStop {
  /** From 0 to 1. */
  offset: number;
  color: string;
  opacity?: number;
}

/** The stops of a black gradient that keeps text readable on art. */
export function createScrim(...stops: [offset: number, opacity: number][]): GradientStop[] {
  return stops.map(([offset, opacity]) => ({offset, opacity, color: FIXED_COLORS.black}));
}

interface GradientProps {
  direction: keyof typeof END_POINTS;
  stops: readonly GradientStop[];
}

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function GradientView({
  direction,
  stops,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...END_POINTS[direction]}>
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
