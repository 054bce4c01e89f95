import type {ConnectivityService} from './AppServices';

/** Calls `listener` when the device goes from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(
  connectivity: ConnectivityService,
  listener: () => void,
): () => void {
  let wasConnected = true;
  return connectivity.subscribe(isConnected => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected;
  });
}
