import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useStores} from '../../context/AppContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {DatabaseState} from '../../services/storage/database';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

function selectMessage(state: DatabaseState): string | null {
  if (state.hasWriteFailure) {
    return 'Your latest changes are not saved yet. Free up storage and keep the app open.';
  }
  if (state.hasReadFailure) {
    return 'Some saved data could not be opened. Trying again… See Settings › Backup.';
  }
  return state.hasCorruptData
    ? 'Some saved data was damaged. You can export it from Settings › Backup.'
    : null;
}

interface StorageBannerProps {
  children: ReactNode;
}

/** Tells the player of a storage fault. `children` get a top inset that clears the banner. */
export function StorageBanner({children}: StorageBannerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const message = useStore(useStores().database.state, selectMessage);
  const [dismissedMessage, setDismissedMessage] = useState<string | null>(null);
  const [bannerSize, handleLayout] = useLayoutSize();

  if (dismissedMessage !== null && dismissedMessage !== message) {
    setDismissedMessage(null);
  }
  const isVisible = message !== null && message !== dismissedMessage;
  const bannerHeight = isVisible && bannerSize ? bannerSize.height : 0;
  const contentInsets = useMemo(
    () => ({...insets, top: insets.top + bannerHeight}),
    [insets, bannerHeight],
  );

  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && (
        <View
          onLayout={handleLayout}
          className="absolute px-3 py-1"
          style={{top: insets.top, left: insets.left, right: insets.right}}>
          <View
            role="alert"
            className="flex-row items-center gap-2.5 rounded-xl border border-error bg-errorContainer pl-3">
            <Icon name="database-alert" color="error" />
            <AppText variant="label" className="flex-1 py-2.5">
              {message}
            </AppText>
            <IconButton icon="close" label="Dismiss" onPress={() => setDismissedMessage(message)} />
          </View>
        </View>
      )}
    </>
  );
}
