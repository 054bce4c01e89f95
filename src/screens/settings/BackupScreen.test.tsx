import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {buildBackupData, EXPORTED_AT} from '../../../test/fixtures/backupData';
import {buildDeck} from '../../../test/fixtures/decks';
import {openTab, pressControl} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';
import {readStoredData} from '../../../test/storedData';
import {serializeBackup} from '../../domain/backup/serializeBackup';

async function openBackupScreen() {
  await openTab('Settings');
  await pressControl(/^Backup/);
}

/** Opens Backup on a device with one deck, with a file of two decks ready in the picker. */
async function prepareImport() {
  const device = await renderApp({data: {decks: [buildDeck({id: 'own-deck'})]}});
  const text = await serializeBackup({exportedAt: EXPORTED_AT, data: buildBackupData()});
  device.setPickedFile('backup.json', text);
  await openBackupScreen();
  return device;
}

async function confirmReplacement(expectedNotice: string) {
  await pressControl('Replace my data');
  await screen.findByText(expectedNotice);
}

async function readDeckIds(device: FakeDevice) {
  return (await readStoredData(device.storage)).decks.map(({id}) => id);
}

it('exports the stored data as a dated file', async () => {
  const device = await renderApp({data: {decks: [buildDeck()]}});
  await openBackupScreen();

  await pressControl('Export backup');
  await screen.findByText('Saved runetally-backup-2027-01-11.json');

  expect(JSON.parse(device.savedFiles[0].text).collections.decks).toEqual([buildDeck()]);
});

it('shows what an import replaces', async () => {
  await prepareImport();

  await pressControl(/^Import backup/);

  expect(await screen.findByLabelText('Decks: 1 now, 2 after')).toBeOnTheScreen();
});

it('changes nothing when the import is cancelled', async () => {
  const device = await prepareImport();

  await pressControl(/^Import backup/);
  await pressControl('Cancel');

  expect(await readDeckIds(device)).toEqual(['own-deck']);
});

it('replaces the data after confirmation', async () => {
  const device = await prepareImport();

  await pressControl(/^Import backup/);
  await confirmReplacement('Backup imported');

  expect(await readDeckIds(device)).toEqual(['deck-1', 'deck-2']);
});

it('restores the previous data after a restart', async () => {
  const device = await prepareImport();
  await pressControl(/^Import backup/);
  await confirmReplacement('Backup imported');
  await restartApp(device);
  await openBackupScreen();

  await pressControl(/^Restore previous data/);
  await confirmReplacement('Previous data restored');

  expect(await readDeckIds(device)).toEqual(['own-deck']);
});

it('refuses an invalid file without writing', async () => {
  const device = await prepareImport();
  device.setPickedFile('notes.txt', 'Buy sleeves');
  const writeCount = device.storage.writes.length;

  await pressControl(/^Import backup/);
  await screen.findByText('Backup file is not valid');

  expect(device.storage.writes).toHaveLength(writeCount);
});

it('refuses a file above 50 MB without reading it', async () => {
  const device = await prepareImport();
  device.pickedFile = {name: 'movie.mp4', byteCount: 6e7, readBytes: jest.fn()};

  await pressControl(/^Import backup/);
  await screen.findByText(/up to 50 MB/);

  expect(device.pickedFile.readBytes).not.toHaveBeenCalled();
});

it('exports the raw text of a corrupt value', async () => {
  const device = new FakeDevice();
  device.storage.values.set('decks', '[{"name": "Half a de');
  await renderApp({device});
  await openBackupScreen();

  await pressControl(/^Export damaged data/);

  expect(JSON.parse(device.savedFiles[0].text)).toEqual({'decks.corrupt': '[{"name": "Half a de'});
});

it('offers a partial backup when an export meets an unreadable value', async () => {
  const device = await renderApp({data: {decks: [buildDeck()]}});
  device.storage.unreadableKeys.add('events');
  await openBackupScreen();
  await pressControl('Export backup');

  await pressControl('Export the rest');
  await screen.findByText('Saved runetally-partial-backup-2027-01-11.json');

  expect(JSON.parse(device.savedFiles[0].text).collections.decks).toEqual([buildDeck()]);
});

it('warns that a second import discards the restore point', async () => {
  await prepareImport();
  await pressControl(/^Import backup/);
  await confirmReplacement('Backup imported');

  await pressControl(/^Import backup/);

  expect(await screen.findByText(/can then no longer be restored/)).toBeOnTheScreen();
});
