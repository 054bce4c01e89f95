import {existsSync} from 'node:fs';
import express, {type RequestHandler} from 'express';
import {createApp} from '../src/app.js';
import {runCommand} from '../src/cli/runCommand.js';
import {parseConfig} from '../src/config.js';
import {applyMigrations} from '../src/database/migrations.js';
import {createPool, withPool} from '../src/database/pool.js';
import {OperatorError} from '../src/errors.js';
import {getServerPort, serveUntilSignal, startServer} from '../src/http/server.js';
import {createLogger} from '../src/logger.js';
import {resolvePackagePath, resolveUserPath} from '../src/paths.js';
import {createDatabaseIfAbsent, loadDevEnvironment} from './database.js';
import {createDevCatalog, importSampleCards} from './devCatalog.js';
import {buildSampleCards, generateSampleImages} from './sampleCatalog/index.js';

const SAMPLE_IMAGE_DIRECTORY = resolvePackagePath('.cache/sample-images');

function resolveExistingPath(variable: string, value: string | undefined): string | undefined {
  const resolvedPath = value && resolveUserPath(value);
  if (resolvedPath && !existsSync(resolvedPath)) {
    throw new OperatorError(`${variable} does not exist: ${resolvedPath}`);
  }
  return resolvedPath;
}

/** Image requests wait for the first start's rendering; the API answers meanwhile. */
function createSampleImageHandlers(): RequestHandler[] {
  const generation = generateSampleImages(SAMPLE_IMAGE_DIRECTORY);
  return [
    (_request, _response, next) => generation.then(() => next()),
    express.static(SAMPLE_IMAGE_DIRECTORY),
  ];
}

await runCommand(async () => {
  const environment = loadDevEnvironment();
  const config = parseConfig({LOG_LEVEL: 'warn', ...environment});
  const cardFile = resolveExistingPath('CARD_FILE', environment.CARD_FILE);
  const imageDirectory = resolveExistingPath(
    'CARD_IMAGE_DIRECTORY',
    environment.CARD_IMAGE_DIRECTORY,
  );

  await createDatabaseIfAbsent(config.databaseUrl);
  await applyMigrations(config.databaseUrl);
  const isSample =
    !cardFile &&
    (await withPool(config.databaseUrl, pool => importSampleCards(pool, buildSampleCards())));

  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  const getCatalog = await createDevCatalog(pool, {cardFile, hasImageDirectory: !!imageDirectory});
  const app = express().disable('x-powered-by');
  if (imageDirectory) {
    app.use('/images', express.static(imageDirectory));
  } else if (isSample) {
    app.use('/images', createSampleImageHandlers());
  }
  app.use(createApp({pool, logger, config, getCatalog}));

  const server = await startServer(app, config);
  const catalogName = cardFile ?? (isSample ? 'sample catalog' : 'imported catalog');
  console.log(`API server: http://localhost:${getServerPort(server)} (${catalogName})`);
  await serveUntilSignal(server, pool, logger);
});
