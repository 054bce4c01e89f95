import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../AppServices';

export function createConnectivity(): ConnectivityService {
  // The default reachability probe requests a Google URL. Without the probe,
  // isInternetReachable stays false on iOS, so only isConnected is meaningful.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // null means unknown; it counts as connected, so that requests are attempted.
        const isConnected = state.isConnected !== false;
        // NetInfo also emits for details such as the signal strength.
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
