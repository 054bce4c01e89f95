import type pg from 'pg';
import {applyBans, formatUtcDate} from './bans.js';
import {readCatalog, readCatalogHeader} from './catalogStore.js';
import {serializeCatalog, type SerializedCatalog} from './serializedCatalog.js';

type CatalogPromise = Promise<SerializedCatalog | undefined>;

async function loadCatalog(pool: pg.Pool, date: string): CatalogPromise {
  const catalog = await readCatalog(pool);
  return (
    catalog && serializeCatalog(applyBans(catalog.cards, catalog.bans, date), catalog.importedAt)
  );
}

/**
 * Each call reads only the revision, so every instance serves an import at once.
 * The cards are loaded again when the revision or the date, which selects the bans, changes.
 */
export function createCatalogCache(
  pool: pg.Pool,
  getCurrentTime: () => Date = () => new Date(),
): () => CatalogPromise {
  let entry: {key: string; catalog: CatalogPromise} | undefined;

  return async () => {
    const header = await readCatalogHeader(pool);
    const date = formatUtcDate(getCurrentTime());
    const key = `${header?.revision} ${date}`;
    if (entry?.key !== key) {
      entry = {key, catalog: loadCatalog(pool, date)};
    }
    try {
      return await entry.catalog;
    } catch (error) {
      entry = undefined;
      throw error;
    }
  };
}
