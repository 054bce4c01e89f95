import {isDeepStrictEqual} from 'node:util';
import {BACKUP_COLLECTION_NAMES} from '../../src/domain/backup/backup';
import {parseBackup} from '../../src/domain/backup/parseBackup';
import {createStores} from '../../src/stores/createStores';
import {FakeDevice} from '../fakes/FakeDevice';
import {buildBackupData} from '../fixtures/backupData';
import {unwrapResult} from '../fixtures/result';
import {readStoredData, writeStoredData} from '../storedData';

const DATA = buildBackupData({gameCount: 10_000, deckCount: 500, extraCardCount: 14_000});

/** Jest's own comparison takes minutes on this much data. */
async function listDifferingCollections(device: FakeDevice) {
  const storedData = await readStoredData(device.storage);
  return BACKUP_COLLECTION_NAMES.filter(
    name => !isDeepStrictEqual(storedData[name], JSON.parse(JSON.stringify(DATA[name]))),
  );
}

describe('10,000 games, 500 decks and 14,000 cards', () => {
  const oldDevice = new FakeDevice();

  beforeAll(() => writeStoredData(oldDevice.storage, DATA));

  it('reload equal', async () => {
    expect(await listDifferingCollections(oldDevice)).toEqual([]);
  });

  it('reach a new device equal through a backup', async () => {
    const newDevice = new FakeDevice();

    const file = await createStores(oldDevice.createServices()).backup.createBackupFile();
    const backup = await parseBackup(unwrapResult(file).text);
    await createStores(newDevice.createServices()).backup.importBackup(unwrapResult(backup));

    expect(await listDifferingCollections(newDevice)).toEqual([]);
  });
});
