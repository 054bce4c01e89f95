import type pg from 'pg';
import {queryRows} from '../database/pool.js';
import {OperatorError} from '../errors.js';
import type {Ban} from './bans.js';
import type {Card} from './card.js';

const MAX_SHRINK_PERCENT = 20;

/** Bans are stored beside the cards, so that a future ban takes effect without another import. */
export interface Catalog {
  cards: Card[];
  bans: Ban[];
}

interface CatalogHeader {
  /** Changes with every import. */
  revision: string;
  /** The name of the imported file. */
  source: string;
  cardCount: number;
}

export async function readCatalogHeader(pool: pg.Pool): Promise<CatalogHeader | undefined> {
  const sql = 'SELECT revision, source, card_count AS "cardCount" FROM card_catalog';
  return (await queryRows<CatalogHeader>(pool, sql)).at(0);
}

export async function readCatalog(
  pool: pg.Pool,
): Promise<(Catalog & {importedAt: Date}) | undefined> {
  const sql = 'SELECT cards, bans, imported_at AS "importedAt" FROM card_catalog';
  return (await queryRows<Catalog & {importedAt: Date}>(pool, sql)).at(0);
}

/** Replaces the catalog in one statement. Unless forced, refuses one that is much smaller. */
export async function replaceCatalog(
  pool: pg.Pool,
  {cards, bans}: Catalog,
  {source, isForced}: {source: string; isForced: boolean},
): Promise<void> {
  const writtenRows = await queryRows(
    pool,
    `INSERT INTO card_catalog (source, card_count, cards, bans)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (is_singleton) DO UPDATE
       SET revision = excluded.revision, imported_at = excluded.imported_at,
           source = excluded.source, card_count = excluded.card_count,
           cards = excluded.cards, bans = excluded.bans
       WHERE $5 OR excluded.card_count * 100 >= card_catalog.card_count * (100 - $6)
     RETURNING revision`,
    [
      source,
      cards.length,
      JSON.stringify(cards),
      JSON.stringify(bans),
      isForced,
      MAX_SHRINK_PERCENT,
    ],
  );
  if (writtenRows.length === 0) {
    const header = await readCatalogHeader(pool);
    throw new OperatorError(
      `${source} has ${cards.length} cards, over ${MAX_SHRINK_PERCENT}% fewer than the current ` +
        `catalog's ${header?.cardCount}. Pass --force to import it anyway.`,
    );
  }
}
