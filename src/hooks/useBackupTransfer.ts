import {useRef, useState} from 'react';
import {useStores} from '../context/AppContext';
import {useNotice} from '../context/NoticeContext';
import type {Backup} from '../domain/backup/backup';
import {type BackupResult, parseBackup} from '../domain/backup/parseBackup';
import {parseRestorePoint} from '../domain/backup/restorePoint';
import {COLLECTION_NAMES} from '../domain/storedData/collections';
import type {ProgressListener} from '../services/AppServices';
import {useFileExport} from './useFileExport';
import {useFileImport} from './useFileImport';

export type BackupSource = 'file' | 'restorePoint';

type BackupTransferState =
  | {step: 'idle'}
  | {step: 'working'; title: string; fraction: number}
  | {step: 'confirming'; backup: Backup; source: BackupSource}
  | {step: 'refused'; message: string; cause?: string};

interface BackupTransfer {
  state: BackupTransferState;
  exportBackup(): void;
  pickBackupFile(): void;
  openRestorePoint(): void;
  confirmImport(): void;
  closeDialog(): void;
}

const IDLE: BackupTransferState = {step: 'idle'};

/** The steps of exporting a backup, and of checking, confirming and importing one. */
export function useBackupTransfer(): BackupTransfer {
  const {backup: backupStore, database} = useStores();
  const showNotice = useNotice();
  const exportFile = useFileExport();
  const pickFile = useFileImport('backup');
  const [state, setState] = useState(IDLE);
  const isRunning = useRef(false);

  /** A second tap during `task` is ignored: a repeated import would replace the restore point. */
  async function runTask(task: () => Promise<BackupTransferState>): Promise<void> {
    if (!isRunning.current) {
      isRunning.current = true;
      setState(await task().finally(() => (isRunning.current = false)));
    }
  }

  function trackProgress(title: string): ProgressListener {
    return fraction => setState({step: 'working', title, fraction});
  }

  function startProgress(title: string): ProgressListener {
    const onProgress = trackProgress(title);
    onProgress(0);
    return onProgress;
  }

  async function getCheckedState(
    result: BackupResult,
    source: BackupSource,
  ): Promise<BackupTransferState> {
    if (!result.ok) {
      return {step: 'refused', message: result.message, cause: result.cause};
    }
    // A confirmed import must not wait for a failing read, and then replace data entered meanwhile.
    await database.load(COLLECTION_NAMES);
    return {step: 'confirming', backup: result.value, source};
  }

  async function exportBackup(): Promise<BackupTransferState> {
    const file = await backupStore.createBackupFile(startProgress('Preparing backup'));
    if (!file.ok) {
      return {step: 'refused', message: file.message};
    }
    await exportFile(file.value, startProgress('Saving backup'));
    return IDLE;
  }

  async function pickBackupFile(): Promise<BackupTransferState> {
    const file = await pickFile(trackProgress('Reading file'));
    if (!file) {
      return IDLE;
    }
    const result = file.ok
      ? await parseBackup(file.value.text, startProgress('Checking backup'))
      : file;
    return getCheckedState(result, 'file');
  }

  async function openRestorePoint(): Promise<BackupTransferState> {
    const {restorePoint} = await database.load(['restorePoint']);
    const result = await parseRestorePoint(restorePoint, startProgress('Checking previous data'));
    return getCheckedState(result, 'restorePoint');
  }

  async function confirmImport(): Promise<BackupTransferState> {
    // After a failed write the storage banner says that the data is not saved yet.
    if (
      state.step === 'confirming' &&
      (await backupStore.importBackup(state.backup, startProgress('Replacing data')))
    ) {
      const message = state.source === 'file' ? 'Backup imported' : 'Previous data restored';
      showNotice({message, kind: 'success'});
    }
    return IDLE;
  }

  return {
    state,
    exportBackup: () => runTask(exportBackup),
    pickBackupFile: () => runTask(pickBackupFile),
    openRestorePoint: () => runTask(openRestorePoint),
    confirmImport: () => runTask(confirmImport),
    closeDialog: () => setState(IDLE),
  };
}
