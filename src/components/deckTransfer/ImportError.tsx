import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

interface ImportErrorProps {
  message: string;
}

export function ImportError({message}: ImportErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View accessible role="alert" className="flex-row gap-2.5 rounded-xl bg-errorContainer p-3">
      <Icon name="alert-circle" size={20} color="error" />
      <AppText variant="label" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
