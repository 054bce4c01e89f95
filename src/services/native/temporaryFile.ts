import RNFS from 'react-native-fs';
import {getRandomIndex} from '../../domain/common/random';
import {getRandomBytes} from './randomBytes';

// Path separators, and the characters that react-native-fs parses as URI syntax on Android.
const RESERVED_CHARACTERS = /[/\\:#?%]/g;

/** A failure is ignored: the operation itself succeeded, and the system purges temporary files. */
export async function deleteTemporaryPath(path: string): Promise<void> {
  await RNFS.unlink(path).catch(() => undefined);
}

/** Runs `operation` with an unused path in the cache that ends in `fileName`, then deletes it. */
export async function withTemporaryFile<Value>(
  fileName: string,
  operation: (path: string) => Promise<Value>,
): Promise<Value> {
  const directory = `${RNFS.CachesDirectoryPath}/transfer-${getRandomIndex(2 ** 32, getRandomBytes)}`;
  await RNFS.mkdir(directory);
  try {
    return await operation(`${directory}/${fileName.replace(RESERVED_CHARACTERS, '-')}`);
  } finally {
    await deleteTemporaryPath(directory);
  }
}
