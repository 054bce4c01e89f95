import {useFlashListContext} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {View, type ViewProps} from 'react-native';

interface FlashListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A cell's layout event can arrive after the data
 * has shrunk, and FlashList 2.3 then throws "index out of bounds" (Shopify/flash-list#2291).
 */
export function FlashListCell({index, onLayout, ...viewProps}: FlashListCellProps): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (list?.getRef()?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}
