import type pg from 'pg';
import {applyBans, formatUtcDate} from '../src/cards/bans.js';
import type {Card} from '../src/cards/card.js';
import type {GetCatalog} from '../src/cards/cardRouter.js';
import {readCatalog, readCatalogHeader, replaceCatalog} from '../src/cards/catalogStore.js';
import {serializeCatalog} from '../src/cards/serializedCatalog.js';
import {readCardFile} from '../src/import/cardFile.js';

// The source of an operator's import is a file's base name, which has no slash.
const SAMPLE_SOURCE = 'dev/sampleCatalog';

interface DevCatalogOptions {
  /** Served from memory; the database's catalog stays as it is. */
  cardFile?: string;
  /** Points every card at /images/<card id>.webp. */
  hasImageDirectory: boolean;
}

/** Returns false, and changes nothing, when the operator has imported a catalog. */
export async function importSampleCards(pool: pg.Pool, cards: Card[]): Promise<boolean> {
  const header = await readCatalogHeader(pool);
  if (header && header.source !== SAMPLE_SOURCE) {
    return false;
  }
  await replaceCatalog(pool, {cards, bans: []}, {source: SAMPLE_SOURCE, isForced: true});
  return true;
}

function resolveImageUrls(card: Card, origin: string, hasImageDirectory: boolean): Card {
  if (!hasImageDirectory && !card.imageUrl.startsWith('/')) {
    return card;
  }
  const imageUrl = `${origin}/images/${card.id}.webp`;
  return {...card, imageUrl, thumbnailUrl: imageUrl};
}

/** Image URLs follow the Host header: the preview, an emulator and a phone each use another. */
export async function createDevCatalog(
  pool: pg.Pool,
  {cardFile, hasImageDirectory}: DevCatalogOptions,
): Promise<GetCatalog> {
  const fileCatalog = cardFile
    ? {...(await readCardFile(cardFile)), importedAt: new Date()}
    : undefined;

  return async request => {
    const catalog = fileCatalog ?? (await readCatalog(pool));
    if (!catalog) {
      return undefined;
    }
    const origin = `${request.protocol}://${request.host}`;
    const cards = applyBans(catalog.cards, catalog.bans, formatUtcDate(new Date())).map(card =>
      resolveImageUrls(card, origin, hasImageDirectory),
    );
    return serializeCatalog(cards, catalog.importedAt);
  };
}
