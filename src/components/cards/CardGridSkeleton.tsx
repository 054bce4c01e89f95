import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createRange} from '../../domain/common/lists';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';
import {Skeleton} from '../common/Skeleton';
import {useGridLayout} from './useGridLayout';

const ROW_COUNT = 3;

export function CardGridSkeleton(): ReactElement {
  const {columnCount} = useGridLayout();
  return (
    <Skeleton label="Loading cards">
      <View className="gap-3">
        <View className="h-11 rounded-xl bg-surfaceRaised" />
        {createRange(ROW_COUNT).map(rowIndex => (
          <View key={rowIndex} className="flex-row gap-2">
            {createRange(columnCount).map(columnIndex => (
              <View
                key={columnIndex}
                className="flex-1 rounded-md bg-surfaceRaised"
                style={{aspectRatio: CARD_ASPECT_RATIO}}
              />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
