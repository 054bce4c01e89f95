import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Size} from '../domain/common/geometry';
import {SCREEN_MARGIN} from '../theme/tokens';

/** The size of the screen inside its safe area and side margins. It needs no layout pass. */
export function useContentFrame(): Size {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // On Android the keyboard can shrink the frame, which must not switch the layout while typing.
  const {height} = useWindowDimensions();
  return {
    width: frame.width - insets.left - insets.right - 2 * SCREEN_MARGIN,
    height: height - insets.top - insets.bottom,
  };
}
