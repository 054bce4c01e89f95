import {FakeDevice} from '../../test/fakes/FakeDevice';
import {buildBackupData, EXPORTED_AT} from '../../test/fixtures/backupData';
import {unwrapResult} from '../../test/fixtures/result';
import {readStoredData, writeStoredData} from '../../test/storedData';
import {parseBackup} from '../domain/backup/parseBackup';
import {parseRestorePoint} from '../domain/backup/restorePoint';
import {yieldToEventLoop} from '../domain/common/batches';
import {createStores} from './createStores';

const DATA = buildBackupData({gameCount: 150});
const BACKUP = {exportedAt: EXPORTED_AT, data: buildBackupData({gameCount: 10})};

async function prepareDevice() {
  const device = new FakeDevice();
  await writeStoredData(device.storage, DATA);
  return {storage: device.storage, stores: createStores(device.createServices())};
}

afterEach(() => jest.restoreAllMocks());

it('keeps a change made during an import in the restore point', async () => {
  const {storage, stores} = await prepareDevice();
  // Advancing the clock on every read ends batches, which reports progress on any machine.
  let currentTimeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTimeMs += 1));
  const onProgress = jest.fn().mockImplementationOnce(() => stores.decks.deleteDeck('deck-1'));

  await stores.backup.importBackup(BACKUP, onProgress);

  const {restorePoint} = await readStoredData(storage);
  const {data} = unwrapResult(await parseRestorePoint(restorePoint));
  expect(data.decks.map(({id}) => id)).toEqual(['deck-2']);
});

it('does not apply a pending deletion to the imported games', async () => {
  const {storage, stores} = await prepareDevice();

  stores.history.deleteGames([BACKUP.data.games[0].id]);
  await stores.backup.importBackup(BACKUP);
  await yieldToEventLoop();
  await stores.database.flush();

  expect((await readStoredData(storage)).games).toEqual(BACKUP.data.games);
});

it('does not duplicate an imported game when its earlier deletion is undone', async () => {
  const {storage, stores} = await prepareDevice();
  const undoDeletion = stores.history.deleteGames([BACKUP.data.games[0].id]);
  await stores.backup.importBackup(BACKUP);

  await undoDeletion();
  await stores.database.flush();

  expect((await readStoredData(storage)).games).toEqual(BACKUP.data.games);
});

it('exports an importable backup of the pages after an unreadable one', async () => {
  const {storage, stores} = await prepareDevice();
  storage.unreadableKeys.add('games');

  const file = await stores.backup.createPartialBackupFile();

  const {data} = unwrapResult(await parseBackup(file.text));
  expect(data.games.at(-1)).toEqual(DATA.games.at(-1));
});
