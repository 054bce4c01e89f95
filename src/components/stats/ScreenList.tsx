import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import {ListCell} from '../common/ListCell';

/** The width of the content column, inside the screen margins, and the space on each side of it. */
export function useContentColumn(): {width: number; margin: number} {
  const insets = useSafeAreaInsets();
  const screenWidth = useSafeAreaFrame().width - insets.left - insets.right;
  const width = Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return {width, margin: (screenWidth - width) / 2};
}

/** The virtualized counterpart of `ScreenScrollView`. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const {margin} = useContentColumn();
  useScrollToTop(listRef);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      // Otherwise the list follows its first row when a sort or a new game moves it.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingHorizontal: margin, paddingBottom: 24}}
      {...props}
    />
  );
}
