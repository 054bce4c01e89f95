import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap does not
 * press a control that has just appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
  ) : null;
}
