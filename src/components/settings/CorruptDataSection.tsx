import {type ReactElement, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../../context/AppContext';
import {useFileExport} from '../../hooks/useFileExport';
import type {OutputFile} from '../../services/AppServices';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

/** Shows only on a device where a stored value has failed to parse. */
export function CorruptDataSection(): ReactElement | null {
  const {backup, database} = useStores();
  const exportFile = useFileExport();
  const hasCorruptData = useStore(database.state, state => state.hasCorruptData);
  const [file, setFile] = useState<OutputFile | null>(null);

  useEffect(() => {
    // A read failure is already reported by the storage banner.
    backup.createCorruptDataFile().then(setFile, () => setFile(null));
  }, [backup, hasCorruptData]);

  return (
    file && (
      <Section title="Damaged data">
        <ListGroup>
          <ListRow
            icon="database-alert"
            title="Export damaged data"
            subtitle="Some saved data could not be read. It was set aside, not deleted."
            onPress={() => exportFile(file)}
          />
        </ListGroup>
      </Section>
    )
  );
}
