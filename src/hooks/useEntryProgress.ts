import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';

/** Runs linearly from 0 to 1 after the mount. With reduced motion it jumps to 1. */
export function useEntryProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: durationMs, easing: Easing.linear}));
  }, [progress, durationMs]);
  return progress;
}
