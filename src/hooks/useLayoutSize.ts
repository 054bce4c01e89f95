import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../domain/common/geometry';

/** The size of the view that receives the returned handler as `onLayout`; `null` before layout. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A screen that is covered by another reports no size.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return [size, handleLayout];
}
