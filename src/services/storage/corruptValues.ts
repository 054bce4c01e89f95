import type {KeyValueStorage} from '../AppServices';

const CORRUPT_SUFFIX = '.corrupt';

/** `<key>.corrupt`, with a number if an earlier value is kept there. */
export async function findFreeCorruptKey(storage: KeyValueStorage, key: string): Promise<string> {
  const usedKeys = new Set(await storage.getAllKeys());
  let corruptKey = `${key}${CORRUPT_SUFFIX}`;
  for (let copyNumber = 2; usedKeys.has(corruptKey); copyNumber++) {
    corruptKey = `${key}${CORRUPT_SUFFIX}.${copyNumber}`;
  }
  return corruptKey;
}

/** The raw text of every value that failed to parse, by key. */
export async function readCorruptValues(storage: KeyValueStorage): Promise<Record<string, string>> {
  const corruptValues: Record<string, string> = {};
  for (const key of await storage.getAllKeys()) {
    if (key.includes(CORRUPT_SUFFIX)) {
      corruptValues[key] = (await storage.getItem(key)) ?? '';
    }
  }
  return corruptValues;
}
