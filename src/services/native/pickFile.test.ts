import {pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {files} from '../../../test/native/fakeFileSystem';
import {buildPickerError} from '../../../test/native/fakePicker';
import {pickFile} from './pickFile';

jest.mock('@react-native-documents/picker', () => require('../../../test/native/fakePicker'));
jest.mock('react-native-fs', () => require('../../../test/native/fakeFileSystem').fakeFileSystem);

afterEach(() => {
  files.clear();
  jest.restoreAllMocks();
});

const CONTENT_URI = 'content://provider/document/primary%3Acards.csv';

function arrangeAndroidPick(overrides = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  files.set(CONTENT_URI, Buffer.from([0x5a, 0x6f, 0xeb]));
  jest
    .mocked(pick)
    .mockResolvedValue([{uri: CONTENT_URI, name: 'cards.csv', size: 3, ...overrides}]);
}

function arrangeIosPick() {
  files.set('/Inbox/my cards #2.csv', Buffer.from('ab'));
  jest
    .mocked(pick)
    .mockResolvedValue([
      {uri: 'file:///Inbox/my%20cards%20%232.csv', name: 'my cards #2.csv', size: 2},
    ]);
}

it('offers files of every type', async () => {
  arrangeAndroidPick();

  await pickFile();

  expect(pick).toHaveBeenLastCalledWith({mode: 'import', type: '*/*'});
});

it('reports the name and size without reading the file', async () => {
  arrangeAndroidPick({uri: 'content://provider/video', size: 4_000_000_000});

  expect(await pickFile()).toMatchObject({name: 'cards.csv', byteCount: 4_000_000_000});
});

it('measures a file whose provider omits the size', async () => {
  arrangeAndroidPick({size: null});

  expect(await pickFile()).toMatchObject({byteCount: 3});
});

it('leaves only the original after measuring and reading on Android', async () => {
  arrangeAndroidPick({size: null});

  await (await pickFile())!.readBytes();

  expect([...files.keys()]).toEqual([CONTENT_URI]);
});

it('returns bytes that are not valid UTF-8 unchanged', async () => {
  arrangeAndroidPick();

  const bytes = await (await pickFile())!.readBytes();

  expect([...bytes]).toEqual([0x5a, 0x6f, 0xeb]);
});

it('reads a file whose iOS URI is percent-encoded', async () => {
  arrangeIosPick();

  const bytes = await (await pickFile())!.readBytes();

  expect([...bytes]).toEqual([97, 98]);
});

it('deletes the iOS copy after reading', async () => {
  arrangeIosPick();

  await (await pickFile())!.readBytes();

  expect(files.size).toBe(0);
});

it('reads an iOS file a second time', async () => {
  arrangeIosPick();
  const file = await pickFile();
  await file!.readBytes();

  expect([...(await file!.readBytes())]).toEqual([97, 98]);
});

it('rejects the read when the file no longer exists', async () => {
  arrangeAndroidPick();
  const file = await pickFile();
  files.clear();

  await expect(file!.readBytes()).rejects.toThrow('ENOENT');
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves to null on %s', async code => {
  jest.mocked(pick).mockRejectedValue(buildPickerError(code));

  expect(await pickFile()).toBeNull();
});

it('rejects on any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue(buildPickerError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(pickFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
