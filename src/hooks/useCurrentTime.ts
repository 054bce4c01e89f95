import {useSyncExternalStore} from 'react';
import {useServices} from '../context/AppContext';

// Well below a second, so that a displayed clock never skips one.
const POLL_INTERVAL_MS = 250;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders only when the result of `select` for the current instant changes. */
export function useCurrentTime<Value extends string | number | boolean>(
  select: (at: string) => Value,
): Value {
  const {getCurrentTime} = useServices();
  return useSyncExternalStore(subscribeToTime, () => select(getCurrentTime().toISOString()));
}
