import {saveDocuments} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import type {OutputFile, ProgressListener} from '../AppServices';
import {encodeInChunks} from './base64Chunks';
import {catchCancellation} from './pickerCancellation';
import {withTemporaryFile} from './temporaryFile';

const ANDROID_LOCAL_STORAGE_PREFIX = 'content://com.android.';

export function saveFile(file: OutputFile, onProgress?: ProgressListener): Promise<boolean> {
  // iOS suggests the name of the source file; Android suggests the fileName option.
  return withTemporaryFile(file.name, async path => {
    await RNFS.writeFile(path, '', 'base64');
    await encodeInChunks(file.text, base64 => RNFS.appendFile(path, base64, 'base64'), onProgress);
    return exportFile(path, file);
  });
}

async function exportFile(path: string, {name, mimeType}: OutputFile): Promise<boolean> {
  const documents = await catchCancellation(
    saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType,
      copy: true,
    }),
  );
  if (!documents) {
    return false;
  }

  const [{uri, error}] = documents;
  if (error) {
    throw new Error(`saveDocuments failed to write "${name}": ${error}`);
  }
  // The picker opens its target in mode "w", which since Android 10 keeps the tail of a longer
  // file that the player overwrites. copyFile truncates, in a mode that cloud providers may refuse.
  if (uri.startsWith(ANDROID_LOCAL_STORAGE_PREFIX)) {
    await RNFS.copyFile(path, uri);
  }
  return true;
}
