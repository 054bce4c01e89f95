import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import type {Card} from './card.js';

const VERSION_LENGTH = 16;
// Quality 11 takes seconds, during which the first clients of a new version wait.
const BROTLI_QUALITY = 9;

/** In order of preference. */
export const CONTENT_ENCODINGS = ['br', 'gzip', 'identity'] as const;
export type ContentEncoding = (typeof CONTENT_ENCODINGS)[number];

const ENCODERS: Record<ContentEncoding, (json: Buffer) => Promise<Buffer>> = {
  br: json =>
    promisify(zlib.brotliCompress)(json, {
      params: {[zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY},
    }),
  gzip: json => promisify(zlib.gzip)(json, {level: zlib.constants.Z_BEST_COMPRESSION}),
  identity: json => Promise.resolve(json),
};

export interface SerializedCatalog {
  meta: {version: string; fetchedAt: string; cardCount: number};
  /** The card list as JSON. Each encoding is computed once. */
  getBody(encoding: ContentEncoding): Promise<Buffer>;
}

export function serializeCatalog(cards: Card[], importedAt: Date): SerializedCatalog {
  const json = Buffer.from(JSON.stringify(cards));
  const version = createHash('sha256').update(json).digest('hex').slice(0, VERSION_LENGTH);
  const bodies: Partial<Record<ContentEncoding, Promise<Buffer>>> = {};
  return {
    meta: {version, fetchedAt: importedAt.toISOString(), cardCount: cards.length},
    getBody: encoding => (bodies[encoding] ??= ENCODERS[encoding](json)),
  };
}
