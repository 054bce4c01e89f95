import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Dialog} from '../../components/common/Dialog';
import {Icon} from '../../components/common/Icon';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {ProgressDialog} from '../../components/common/ProgressDialog';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {SkeletonList} from '../../components/common/Skeleton';
import {StatTile} from '../../components/common/StatTile';
import {BackupPreviewDialog, SUMMARY_FIELDS} from '../../components/settings/BackupPreviewDialog';
import {CorruptDataSection} from '../../components/settings/CorruptDataSection';
import {UnreadableDataState} from '../../components/settings/UnreadableDataState';
import {useStores} from '../../context/AppContext';
import {type DataSummary, summarizeData} from '../../domain/backup/dataSummary';
import {formatDate} from '../../domain/common/dates';
import {useBackupTransfer} from '../../hooks/useBackupTransfer';
import {useStoredRecords} from '../../hooks/useStoredRecords';

function useDataSummary(): DataSummary | undefined {
  const games = useStoredRecords('games');
  const activeGames = useStoredRecords('activeGames');
  const decks = useStoredRecords('decks');
  const owned = useStoredRecords('owned');
  return (
    games && activeGames && decks && owned && summarizeData({games, activeGames, decks, owned})
  );
}

function BackupContent({summary}: {summary: DataSummary}): ReactElement {
  const restorePointTime = useStoredRecords('restorePoint')?.[0]?.createdAt;
  const {state, ...transfer} = useBackupTransfer();
  return (
    <>
      <Section title="On this device">
        <View className="flex-row gap-2">
          {SUMMARY_FIELDS.map(({key, label}) => (
            <StatTile key={key} label={label} value={summary[key]} />
          ))}
        </View>
        <AppText color="textMuted">
          Runetally has no account, so your data is only here. A backup is one file with all of it,
          to keep safe or to import on a new phone.
        </AppText>
        <Button label="Export backup" icon="tray-arrow-up" onPress={transfer.exportBackup} />
      </Section>
      <Section title="Restore">
        <ListGroup>
          <ListRow
            icon="tray-arrow-down"
            title="Import backup"
            subtitle="Preview it before anything changes"
            onPress={transfer.pickBackupFile}
          />
          {restorePointTime && (
            <ListRow
              icon="history"
              title="Restore previous data"
              subtitle={`As it was before the import on ${formatDate(restorePointTime)}`}
              onPress={transfer.openRestorePoint}
            />
          )}
        </ListGroup>
      </Section>
      <CorruptDataSection />

      {state.step === 'working' && <ProgressDialog title={state.title} fraction={state.fraction} />}
      {state.step === 'confirming' && (
        <BackupPreviewDialog
          backup={state.backup}
          source={state.source}
          currentSummary={summary}
          restorePointTime={restorePointTime}
          onConfirm={transfer.confirmImport}
          onClose={transfer.closeDialog}
        />
      )}
      {state.step === 'refused' && (
        <Dialog
          header={<Icon name="file-alert" size={40} color="error" />}
          title={state.message}
          message={[state.cause, 'Your data has not changed.'].filter(Boolean).join('\n')}
          onClose={transfer.closeDialog}>
          <Button label="OK" variant="secondary" onPress={transfer.closeDialog} />
        </Dialog>
      )}
    </>
  );
}

export function BackupScreen(): ReactElement {
  const summary = useDataSummary();
  const hasReadFailure = useStore(useStores().database.state, state => state.hasReadFailure);
  const content = summary ? (
    <BackupContent summary={summary} />
  ) : (
    <SkeletonList label="Loading your data" />
  );
  return (
    <Screen>
      <ScreenHeader title="Backup" />
      <ScreenScrollView>{hasReadFailure ? <UnreadableDataState /> : content}</ScreenScrollView>
    </Screen>
  );
}
