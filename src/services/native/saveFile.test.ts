import {saveDocuments} from '@react-native-documents/picker';
import {fakeFileSystem, files} from '../../../test/native/fakeFileSystem';
import {buildPickerError} from '../../../test/native/fakePicker';
import {saveFile} from './saveFile';

jest.mock('@react-native-documents/picker', () => require('../../../test/native/fakePicker'));
jest.mock('react-native-fs', () => require('../../../test/native/fakeFileSystem').fakeFileSystem);

afterEach(() => {
  files.clear();
  jest.restoreAllMocks();
});

const CLOUD_URI = 'content://cloud/document/1';
const LOCAL_URI = 'content://com.android.externalstorage.documents/document/1';
const FILE = {name: 'backup.json', mimeType: 'application/json', text: '{"name":"Zoë"}'};

/** Like the Android picker, writes over the start of the target without truncating it. */
function arrangeSaveDialog(uri: string, error: string | null = null) {
  jest.mocked(saveDocuments).mockImplementation(async ({sourceUris}) => {
    const content = files.get(decodeURIComponent(new URL(sourceUris[0]).pathname))!;
    const remainder = files.get(uri)?.subarray(content.length) ?? Buffer.alloc(0);
    files.set(uri, Buffer.concat([content, remainder]));
    return [{uri, name: 'backup.json', error}];
  });
}

it('writes the text as UTF-8 to the chosen location', async () => {
  arrangeSaveDialog(CLOUD_URI);

  expect(await saveFile(FILE)).toBe(true);
  expect(files.get(CLOUD_URI)!.toString()).toBe('{"name":"Zoë"}');
});

it('suggests the name and type of the file', async () => {
  arrangeSaveDialog(CLOUD_URI);

  await saveFile(FILE);

  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [expect.stringMatching(/^file:\/\/\/cache\/.+\/backup\.json$/)],
    fileName: 'backup.json',
    mimeType: 'application/json',
    copy: true,
  });
});

it('saves a file whose name contains URI syntax', async () => {
  arrangeSaveDialog(CLOUD_URI);

  await saveFile({...FILE, name: 'Zoë 50/50 #1 100%?.txt', text: 'deck'});

  expect(files.get(CLOUD_URI)!.toString()).toBe('deck');
});

it('leaves no remainder of a longer file that it overwrites', async () => {
  files.set(LOCAL_URI, Buffer.from('a longer previous export'));
  arrangeSaveDialog(LOCAL_URI);

  await saveFile({...FILE, text: 'short'});

  expect(files.get(LOCAL_URI)!.toString()).toBe('short');
});

it('deletes the cache copy after saving', async () => {
  arrangeSaveDialog(CLOUD_URI);

  await saveFile(FILE);

  expect([...files.keys()]).toEqual([CLOUD_URI]);
});

it('succeeds when only the deletion of the cache copy fails', async () => {
  arrangeSaveDialog(CLOUD_URI);
  jest.spyOn(fakeFileSystem, 'unlink').mockRejectedValue(new Error('EBUSY'));

  expect(await saveFile(FILE)).toBe(true);
});

it('resolves to false on cancellation', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

  expect(await saveFile(FILE)).toBe(false);
});

it('rejects when the picker resolves with an error', async () => {
  arrangeSaveDialog(CLOUD_URI, 'No output stream');

  await expect(saveFile(FILE)).rejects.toThrow('failed to write "backup.json": No output stream');
});

it('deletes the partial cache copy when the storage is full', async () => {
  jest.spyOn(fakeFileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(saveFile(FILE)).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});
