import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Size} from '../domain/common/geometry';
import {SCREEN_MARGIN} from '../theme/tokens';

interface ContentFrame extends Size {
  isLandscape: boolean;
}

/** The size of the screen inside its safe area and side margins. It needs no layout pass. */
export function useContentFrame(): ContentFrame {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // On Android the keyboard can shrink the frame, which must not switch the layout while typing.
  const windowHeight = useWindowDimensions().height;
  const width = frame.width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const height = windowHeight - insets.top - insets.bottom;
  return {width, height, isLandscape: width > height};
}
