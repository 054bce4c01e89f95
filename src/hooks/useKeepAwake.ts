import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../context/AppContext';
import {useSetting} from './useSetting';

/** Keeps the display on while the calling screen is in front, unless the player turned that off. */
export function useKeepAwake(): void {
  const {keepAwake} = useServices();
  const isEnabled = useSetting('keepAwake');
  useFocusEffect(
    useCallback(() => {
      keepAwake.setEnabled(isEnabled);
      return () => keepAwake.setEnabled(false);
    }, [keepAwake, isEnabled]),
  );
}
