import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useStores} from '../../context/AppContext';
import type {DatabaseState} from '../../services/storage/database';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

function selectMessage(state: DatabaseState): string | null {
  if (state.hasWriteFailure) {
    return 'Your latest changes are not saved yet. Free up storage and keep the app open.';
  }
  if (state.hasReadFailure) {
    return 'Your saved data could not be opened. Trying again…';
  }
  return state.hasCorruptData
    ? 'Some saved data was damaged. You can export it from Settings › Backup.'
    : null;
}

/** Tells the player of a storage fault, on whichever screen is open. */
export function StorageBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const message = useStore(useStores().database.state, selectMessage);
  const [dismissedMessage, setDismissedMessage] = useState<string | null>(null);

  if (dismissedMessage !== null && dismissedMessage !== message) {
    setDismissedMessage(null);
  }
  if (message === null || message === dismissedMessage) {
    return null;
  }
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="absolute flex-row items-center gap-2.5 rounded-xl border border-error bg-errorContainer pl-3"
      style={{top: insets.top + 8, left: insets.left + 12, right: insets.right + 12}}>
      <Icon name="database-alert" color="error" />
      <AppText variant="label" className="flex-1 py-2.5">
        {message}
      </AppText>
      <IconButton icon="close" label="Dismiss" onPress={() => setDismissedMessage(message)} />
    </View>
  );
}
