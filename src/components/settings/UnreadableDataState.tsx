import {type ReactElement, useState} from 'react';
import {useStores} from '../../context/AppContext';
import {useFileExport} from '../../hooks/useFileExport';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

/** Replaces export and import, which need every collection, while a stored value cannot be read. */
export function UnreadableDataState(): ReactElement {
  const {backup} = useStores();
  const exportFile = useFileExport();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPartialBackup(): Promise<void> {
    setIsExporting(true);
    await exportFile(await backup.createPartialBackupFile());
    setIsExporting(false);
  }

  return (
    <EmptyState
      isError
      icon="database-alert"
      title="Some data cannot be opened"
      message="Nothing is overwritten. Restart your phone first. If that does not help, export the rest, reinstall Runetally and import the file.">
      <Button
        label="Export the rest"
        icon="tray-arrow-up"
        isBusy={isExporting}
        onPress={exportPartialBackup}
      />
    </EmptyState>
  );
}
