import type {ReactElement, ReactNode} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 70;
const ENTRY_OFFSET = 120;
const SLIDE_DURATION_MS = 180;
const BLOCKED_DRAG_RATIO = 0.2;
// Leaves the edge of the screen to the system's back gesture.
const BACK_GESTURE_WIDTH = 24;

interface SwipeAreaProps {
  hasPrevious: boolean;
  hasNext: boolean;
  /** Receives 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Follows a sideways drag, then slides the new content in from the other side. */
export function SwipeArea({hasPrevious, hasNext, onSwipe, children}: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  const swipeGesture = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({left: -BACK_GESTURE_WIDTH})
    .onUpdate(({translationX}) => {
      const hasPage = translationX < 0 ? hasNext : hasPrevious;
      offset.set(translationX * (hasPage ? 1 : BLOCKED_DRAG_RATIO));
    })
    .onEnd(({translationX}, isCompleted) => {
      const step = translationX < 0 ? 1 : -1;
      const hasPage = step === 1 ? hasNext : hasPrevious;
      if (isCompleted && hasPage && Math.abs(translationX) >= SWIPE_DISTANCE) {
        offset.set(step * ENTRY_OFFSET);
        scheduleOnRN(onSwipe, step);
      }
      offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={[{flex: 1}, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
