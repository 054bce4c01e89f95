import type {ReactElement, ReactNode} from 'react';
import Animated, {Easing, useAnimatedStyle} from 'react-native-reanimated';
import {useEntryProgress} from '../../hooks/useEntryProgress';

const ROLL_DURATION_MS = 520;
const DURATION_STEP_MS = 45;
const DROP_HEIGHT = 56;
const SPIN_DEGREES = 540;
const RESTING_DEGREES = [-7, 6, -3, 9, -5];

interface RollingDieProps {
  /** Varies the timing, direction and resting angle between the dice of a roll. */
  index: number;
  children: ReactNode;
}

/** Drops and spins its die into position when it mounts. */
export function RollingDie({index, children}: RollingDieProps): ReactElement {
  const progress = useEntryProgress(ROLL_DURATION_MS + index * DURATION_STEP_MS);
  const spinDegrees = index % 2 === 0 ? -SPIN_DEGREES : SPIN_DEGREES;
  const restingDegrees = RESTING_DEGREES[index];

  const style = useAnimatedStyle(() => {
    const remainingSpin = (1 - progress.get()) ** 2;
    return {
      transform: [
        {translateY: (Easing.bounce(progress.get()) - 1) * DROP_HEIGHT},
        {scale: 1 + 0.3 * remainingSpin},
        {rotate: `${restingDegrees + spinDegrees * remainingSpin}deg`},
      ],
    };
  });

  return <Animated.View style={style}>{children}</Animated.View>;
}
