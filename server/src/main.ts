import {createApp} from './app.js';
import {runCommand} from './cli/runCommand.js';
import {loadEnvironment, parseConfig} from './config.js';
import {createPool} from './database/pool.js';
import {getServerPort, serveUntilSignal, startServer} from './http/server.js';
import {createLogger} from './logger.js';

await runCommand(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  const server = await startServer(createApp({pool, logger, config}), config);
  logger.info({port: getServerPort(server)}, 'Listening');
  await serveUntilSignal(server, pool, logger);
});
