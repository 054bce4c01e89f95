import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Button} from '../common/Button';
import {EmptyScreenState} from '../common/EmptyState';
import {Screen, ScreenScrollView} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';
import {Skeleton, SkeletonList} from '../common/Skeleton';

interface RecordPlaceholderProps {
  title: string;
  recordName: 'game' | 'match';
  isLoading: boolean;
}

/** The screen of a game or match that is still loading, or that does not exist. */
export function RecordPlaceholder({
  title,
  recordName,
  isLoading,
}: RecordPlaceholderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {isLoading ? (
        <ScreenScrollView>
          <Skeleton label={`Loading the ${recordName}`}>
            <View className="h-64 rounded-[22px] bg-surfaceRaised" />
          </Skeleton>
          <SkeletonList label="Loading the scores" rowCount={2} />
        </ScreenScrollView>
      ) : (
        <EmptyScreenState
          icon="delete-empty"
          title={`This ${recordName} was deleted`}
          message="It is no longer in your history.">
          <Button
            label="Open History"
            onPress={() => navigation.popTo('Tabs', {screen: 'Stats', params: {view: 'history'}})}
          />
        </EmptyScreenState>
      )}
    </Screen>
  );
}
