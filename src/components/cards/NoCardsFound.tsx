import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useContentFrame} from '../../hooks/useContentFrame';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

// On a shorter screen the icon and message would push the button out of view.
const MIN_HEIGHT_FOR_ICON = 640;
const TITLE = 'No cards match';

interface NoCardsFoundProps {
  onClear: () => void;
}

export function NoCardsFound({onClear}: NoCardsFoundProps): ReactElement {
  const {height} = useContentFrame();
  const clearButton = (
    <Button label="Clear search and filters" variant="secondary" onPress={onClear} />
  );
  if (height < MIN_HEIGHT_FOR_ICON) {
    return (
      <View className="items-center gap-3 py-4">
        <AppText role="heading" variant="heading">
          {TITLE}
        </AppText>
        {clearButton}
      </View>
    );
  }
  return (
    <EmptyState
      icon="magnify-close"
      title={TITLE}
      message="Check the spelling, or search without filters.">
      {clearButton}
    </EmptyState>
  );
}
