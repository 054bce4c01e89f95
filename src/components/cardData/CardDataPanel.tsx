import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useStores} from '../../context/AppContext';
import type {CardDataMeta} from '../../domain/cards/card';
import {formatDate} from '../../domain/common/dates';
import {formatCount} from '../../domain/common/text';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import type {CardSyncState} from '../../stores/cardSyncStore';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListRow} from '../common/ListRow';
import {ProgressBar} from '../common/ProgressBar';
import {SYNC_FAILURE_MESSAGES} from './cardSyncMessages';

const VISIBLE_VERSION_LENGTH = 8;

const STATUS_MESSAGES = {
  idle: '',
  checking: 'Checking for new cards…',
  downloading: 'Downloading cards…',
  updated: 'Card data updated',
  upToDate: 'Card data is up to date',
};

function describeMeta(meta: CardDataMeta | undefined): string {
  if (!meta) {
    return 'Not downloaded';
  }
  const version = meta.version.slice(0, VISIBLE_VERSION_LENGTH);
  return `${formatCount(meta.cardCount, 'card')} · ${formatDate(meta.fetchedAt)} · version ${version}`;
}

function SyncStatus({sync}: {sync: CardSyncState}): ReactElement {
  return (
    <>
      {sync.status === 'downloading' && <ProgressBar label="Download" fraction={sync.progress} />}
      <AppText
        variant="caption"
        color={sync.status === 'failed' ? 'error' : 'textMuted'}
        aria-live="polite">
        {sync.status === 'failed'
          ? SYNC_FAILURE_MESSAGES[sync.failure]
          : STATUS_MESSAGES[sync.status]}
      </AppText>
    </>
  );
}

export function CardDataPanel(): ReactElement {
  const {cardSync} = useStores();
  const sync = useStore(cardSync.state);
  const meta = useStoredRecords('cardMeta')?.[0];
  // The daily check is silent: its outcome shows only after the player asks for an update.
  const [isRequested, setIsRequested] = useState(false);

  return (
    <View className="rounded-xl bg-surface">
      <ListRow icon="cards" title="Card data" subtitle={describeMeta(meta)} />
      <View className="gap-2 px-3 pb-3">
        <Button
          label="Update card data"
          variant="secondary"
          icon="refresh"
          isCompact
          isBusy={sync.status === 'checking' || sync.status === 'downloading'}
          onPress={() => {
            setIsRequested(true);
            void cardSync.syncCards();
          }}
        />
        {isRequested && <SyncStatus sync={sync} />}
      </View>
    </View>
  );
}
