import {readFile, stat} from 'node:fs/promises';
import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {getErrorMessage, OperatorError} from '../errors.js';

// Riot's gallery file takes under 3 KB per card.
const MAX_FILE_MEGABYTES = 200;

export async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1_000_000) {
      throw new RangeError(`the file exceeds ${MAX_FILE_MEGABYTES} MB`);
    }
    const bytes = await readFile(filePath);
    // Windows PowerShell saves a download as UTF-16 or UTF-8 with a byte order mark.
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {fatal: true});
    return JSON.parse(decoder.decode(bytes));
  } catch (error) {
    const reason = getErrorMessage(error).replace(/\s+/g, ' ');
    throw new OperatorError(`Cannot read ${filePath} as UTF-8 JSON: ${reason}`);
  }
}
