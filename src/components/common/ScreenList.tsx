import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {useContentColumn} from '../../hooks/useContentColumn';
import {FlashListCell} from './FlashListCell';

/** The virtualized counterpart of `ScreenScrollView`. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const {margin} = useContentColumn();
  useScrollToTop(listRef);
  return (
    <FlashList
      CellRendererComponent={FlashListCell}
      ref={listRef}
      // Otherwise the list follows its first row when a sort or a new game moves it.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingHorizontal: margin, paddingBottom: 24}}
      {...props}
    />
  );
}
