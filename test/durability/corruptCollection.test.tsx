import {screen} from '@testing-library/react-native';
import {COLLECTION_NAMES} from '../../src/domain/storedData/collections';
import {FakeDevice} from '../fakes/FakeDevice';
import {buildBackupData} from '../fixtures/backupData';
import {openTab, pressControl} from '../interactions';
import {renderApp} from '../renderApp';
import {writeStoredData} from '../storedData';

const CORRUPT_TEXT = '[{"id": "cut sh';

it.each(COLLECTION_NAMES)('stays usable and keeps the raw text when %s is corrupt', async name => {
  const device = new FakeDevice();
  await writeStoredData(device.storage, buildBackupData({gameCount: 20}));
  device.storage.values.set(name, CORRUPT_TEXT);
  await renderApp({device});

  for (const tabName of ['Cards', 'Decks', 'Stats', 'Settings']) {
    await openTab(tabName);
  }
  await pressControl(/^Backup/);
  await pressControl('Export backup');
  await screen.findByText(/^Saved runetally-backup/);

  expect(device.storage.values.get(`${name}.corrupt`)).toBe(CORRUPT_TEXT);
});
