import {parseJson} from '../../domain/common/json';
import {type CollectionName, RECORD_SCHEMAS} from '../../domain/storedData/collections';
import {migrateRecord, type Migration} from '../../domain/storedData/migrations';
import type {KeyValueStorage} from '../AppServices';
import {getPageKey} from './pages';

interface StoredPage {
  key: string;
  /** The valid records of the page. */
  records: unknown[];
  /** The stored text, if any part of it is invalid. */
  corruptText: string | null;
}

function parsePage(
  name: CollectionName,
  text: string,
  pendingMigrations: readonly Migration[],
): Omit<StoredPage, 'key'> {
  const rawRecords = parseJson(text);
  if (!Array.isArray(rawRecords)) {
    return {records: [], corruptText: text};
  }
  const records = rawRecords
    .map(record => RECORD_SCHEMAS[name].safeParse(migrateRecord(name, record, pendingMigrations)))
    .filter(result => result.success)
    .map(result => result.data);
  return {records, corruptText: records.length === rawRecords.length ? null : text};
}

/** Reads one page at a time, so that a long history never blocks a frame. */
export async function readPages(
  storage: Pick<KeyValueStorage, 'getItem'>,
  name: CollectionName,
  pendingMigrations: readonly Migration[],
): Promise<StoredPage[]> {
  const pages: StoredPage[] = [];
  while (true) {
    const key = getPageKey(name, pages.length);
    const text = await storage.getItem(key);
    if (text === null) {
      return pages;
    }
    pages.push({key, ...parsePage(name, text, pendingMigrations)});
  }
}

/** The records of the pages that can be read now. It skips the others, and repairs nothing. */
export async function readAvailableRecords(
  storage: KeyValueStorage,
  name: CollectionName,
): Promise<unknown[]> {
  const keys = new Set(await storage.getAllKeys().catch(() => []));
  const getItem = async (key: string): Promise<string | null> =>
    keys.has(key) ? storage.getItem(key).catch(() => '[]') : null;
  return (await readPages({getItem}, name, [])).flatMap(page => page.records);
}
