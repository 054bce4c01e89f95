import {BackHandler} from 'react-native';
import type {BackButtonService} from '../AppServices';

export const backButton: BackButtonService = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      // `true` keeps the event from the listeners that were added earlier.
      return true;
    });
    return () => subscription.remove();
  },
};
