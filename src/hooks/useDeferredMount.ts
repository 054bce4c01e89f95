import {startTransition, useEffect, useState} from 'react';

/**
 * `false` in the first render, then `true` in an interruptible one. Unlike the initial value of
 * `useDeferredValue`, it also defers in a component that a deferred render mounts.
 */
export function useDeferredMount(): boolean {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted;
}
