import {useCallback} from 'react';
import {useServices} from '../context/AppContext';
import type {HapticKind} from '../services/AppServices';
import {useSetting} from './useSetting';

/** Returns a function that vibrates, unless the player turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const {haptics} = useServices();
  const isEnabled = useSetting('haptics');
  return useCallback(
    kind => {
      if (isEnabled) {
        haptics.trigger(kind);
      }
    },
    [haptics, isEnabled],
  );
}
