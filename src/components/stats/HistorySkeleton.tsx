import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CONTENT_COLUMN_STYLE} from '../common/Screen';
import {SkeletonList} from '../common/Skeleton';

/** The placeholder for a screen's content while history loads. */
export function HistorySkeleton(): ReactElement {
  return (
    <View className="flex-1 overflow-hidden pt-1" style={CONTENT_COLUMN_STYLE}>
      <SkeletonList label="Loading games" rowCount={6} />
    </View>
  );
}
