import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseBackup} from '../../src/domain/backup/parseBackup';
import {parseRestorePoint} from '../../src/domain/backup/restorePoint';
import {FakeStorage} from '../fakes/FakeStorage';
import {unwrapResult} from '../fixtures/result';
import {readStoredData} from '../storedData';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/formats/v1', fileName), 'utf8');
}

describe('version 1', () => {
  // The storage snapshot is from a device that imported the backup.
  const {collections} = JSON.parse(readFixture('backup.json'));
  const storage = new FakeStorage(Object.entries(JSON.parse(readFixture('storage.json'))));

  it('imports every field of the backup', async () => {
    const backup = unwrapResult(await parseBackup(readFixture('backup.json')));

    expect(backup.data).toMatchObject(collections);
  });

  it('loads every field of the storage snapshot', async () => {
    expect(await readStoredData(storage)).toMatchObject(collections);
  });

  it('opens the restore point of the storage snapshot', async () => {
    const {restorePoint} = await readStoredData(storage);

    expect((await parseRestorePoint(restorePoint)).ok).toBe(true);
  });
});
