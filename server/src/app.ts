import express, {type Express} from 'express';
import {middleware as createOpenApiValidator} from 'express-openapi-validator';
import helmet from 'helmet';
import type pg from 'pg';
import type {Logger} from 'pino';
import {createCardRouter, type GetCatalog} from './cards/cardRouter.js';
import {createCatalogCache} from './cards/catalogCache.js';
import type {Config} from './config.js';
import {createFeedbackRouter} from './feedback/feedbackRouter.js';
import {createFeedbackRateLimiter} from './feedback/rateLimiter.js';
import {handleError} from './http/errorHandler.js';
import {createHealthRouter} from './http/healthRouter.js';
import {HttpError} from './http/HttpError.js';
import {createJsonParser} from './http/jsonParser.js';
import {createRequestLogger} from './http/requestLogger.js';
import {resolvePackagePath} from './paths.js';

export interface AppOptions {
  pool: pg.Pool;
  logger: Logger;
  config: Pick<Config, 'trustedProxyCount' | 'feedbackRequestsPerMinute'>;
  /** Defaults to the catalog in the database. */
  getCatalog?: GetCatalog;
}

export function createApp({pool, logger, config, getCatalog}: AppOptions): Express {
  const readRouters = [
    createCardRouter(getCatalog ?? createCatalogCache(pool)),
    createHealthRouter(pool),
  ];
  const openApiValidator = createOpenApiValidator({
    apiSpec: resolvePackagePath('openapi.yaml'),
    validateRequests: {allowUnknownQueryParameters: true},
    // The default mode accepts February 30.
    ajvFormats: {mode: 'full'},
    fileUploader: false,
  });

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger), helmet());
  // Monitors and CDNs send HEAD, which the validator refuses because openapi.yaml lists only GET.
  app.head('/*path', readRouters);
  app.post(
    '/feedback',
    createFeedbackRateLimiter(config.feedbackRequestsPerMinute),
    createJsonParser(),
  );
  app.use(openApiValidator);
  app.use(readRouters, createFeedbackRouter(pool));
  app.use(() => {
    throw new HttpError(404, 'not_found', 'not found');
  });
  app.use(handleError);
  return app;
}
