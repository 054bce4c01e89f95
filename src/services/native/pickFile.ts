import {pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {PickedFile} from '../AppServices';
import {decodeInChunks} from './base64Chunks';
import {catchCancellation} from './pickerCancellation';
import {deleteTemporaryPath, withTemporaryFile} from './temporaryFile';

const UNNAMED_FILE = 'Unnamed file';

export async function pickFile(): Promise<PickedFile | null> {
  // Android providers label CSV and JSON with arbitrary MIME types, so no filter is safe.
  const documents = await catchCancellation(pick({mode: 'import', type: types.allFiles}));
  if (!documents) {
    return null;
  }

  const [{uri, name, size}] = documents;
  // react-native-fs opens a content: URI as it is, but does not percent-decode a file: URI.
  const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  let base64: string | undefined;
  return {
    name: name ?? UNNAMED_FILE,
    byteCount: size ?? (await measureByteCount(path)),
    async readBytes(onProgress) {
      base64 ??= await readBase64(path);
      return decodeInChunks(base64, onProgress);
    },
  };
}

/** An Android provider may omit the size, and `stat` does not support its URIs. */
function measureByteCount(path: string): Promise<number> {
  return withTemporaryFile('copy', async copyPath => {
    await RNFS.copyFile(path, copyPath);
    return (await RNFS.stat(copyPath)).size;
  });
}

async function readBase64(path: string): Promise<string> {
  // One native call, off the JavaScript thread. The ranged RNFS.read throws on iOS under the
  // New Architecture: https://github.com/itinance/react-native-fs/issues/1246
  const base64 = await RNFS.readFile(path, 'base64');
  // iOS hands over a temporary copy; Android hands over the player's original.
  if (Platform.OS === 'ios') {
    await deleteTemporaryPath(path);
  }
  return base64;
}
