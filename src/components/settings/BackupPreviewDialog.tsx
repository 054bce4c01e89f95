import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Backup} from '../../domain/backup/backup';
import {type DataSummary, summarizeData} from '../../domain/backup/dataSummary';
import {formatDate} from '../../domain/common/dates';
import {formatInteger} from '../../domain/common/text';
import type {BackupSource} from '../../hooks/useBackupTransfer';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';

export const SUMMARY_FIELDS = [
  {key: 'gameCount', label: 'Games'},
  {key: 'deckCount', label: 'Decks'},
  {key: 'ownedCopyCount', label: 'Cards owned'},
] as const;

interface BackupPreviewDialogProps {
  backup: Backup;
  source: BackupSource;
  currentSummary: DataSummary;
  /** When the restore point that a file's import discards was created. */
  restorePointTime: string | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

export function BackupPreviewDialog({
  backup,
  source,
  currentSummary,
  restorePointTime,
  onConfirm,
  onClose,
}: BackupPreviewDialogProps): ReactElement {
  const importedSummary = summarizeData(backup.data);
  return (
    <Dialog
      title={source === 'file' ? 'Import this backup?' : 'Restore previous data?'}
      message={`It is from ${formatDate(backup.exportedAt)}, and replaces your games, decks, collection and settings. You can switch back until the next import.`}
      onClose={onClose}>
      <View className="mb-2 gap-1 rounded-xl bg-surfaceRaised p-3">
        <View aria-hidden className="flex-row justify-end">
          {['Now', 'After'].map(heading => (
            <AppText key={heading} variant="caption" color="textMuted" className="w-16 text-right">
              {heading}
            </AppText>
          ))}
        </View>
        {SUMMARY_FIELDS.map(({key, label}) => (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${currentSummary[key]} now, ${importedSummary[key]} after`}
            className="flex-row items-center">
            <AppText variant="label" className="flex-1">
              {label}
            </AppText>
            <AppText variant="figure" color="textMuted" className="w-16 text-right">
              {formatInteger(currentSummary[key])}
            </AppText>
            <AppText
              variant="figure"
              color={importedSummary[key] < currentSummary[key] ? 'error' : 'text'}
              className="w-16 text-right">
              {formatInteger(importedSummary[key])}
            </AppText>
          </View>
        ))}
      </View>
      {source === 'file' && restorePointTime && (
        <AppText variant="caption" color="error" className="mb-2 text-center">
          The data from before your import on {formatDate(restorePointTime)} can then no longer be
          restored.
        </AppText>
      )}
      <Button label="Replace my data" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
