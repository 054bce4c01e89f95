import {type Request, Router} from 'express';
import {HttpError} from '../http/HttpError.js';
import {
  CONTENT_ENCODINGS,
  type ContentEncoding,
  type SerializedCatalog,
} from './serializedCatalog.js';

// A CDN may keep the list for 5 minutes; a phone revalidates each time.
const CARDS_CACHE_CONTROL = 'public, max-age=0, s-maxage=300';

/** Resolves to undefined before the first import. */
export type GetCatalog = (request: Request) => Promise<SerializedCatalog | undefined>;

function selectEncoding(request: Request): ContentEncoding {
  return CONTENT_ENCODINGS.find(encoding => request.acceptsEncodings(encoding)) ?? 'identity';
}

/** `request.fresh` is false under `Cache-Control: no-cache`, which fetch adds to such requests. */
function matchesEntityTag(request: Request, entityTag: string): boolean {
  const clientTags = request.get('If-None-Match')?.split(',') ?? [];
  return clientTags.some(tag => tag.trim().replace(/^W\//, '') === entityTag);
}

export function createCardRouter(getCatalog: GetCatalog): Router {
  async function requireCatalog(request: Request): Promise<SerializedCatalog> {
    const catalog = await getCatalog(request);
    if (!catalog) {
      throw new HttpError(503, 'catalog_missing', 'No card catalog has been imported');
    }
    return catalog;
  }

  const router = Router();

  router.get('/cards/meta', async (request, response) => {
    const {meta} = await requireCatalog(request);
    response.set('Cache-Control', 'no-cache').json(meta);
  });

  router.get('/cards', async (request, response) => {
    const catalog = await requireCatalog(request);
    const entityTag = `"${catalog.meta.version}"`;
    response.set({ETag: entityTag, 'Cache-Control': CARDS_CACHE_CONTROL}).vary('Accept-Encoding');
    if (matchesEntityTag(request, entityTag)) {
      response.status(304).end();
      return;
    }
    const encoding = selectEncoding(request);
    const body = await catalog.getBody(encoding);
    if (encoding !== 'identity') {
      response.set('Content-Encoding', encoding);
    }
    response.type('json').send(body);
  });

  return router;
}
