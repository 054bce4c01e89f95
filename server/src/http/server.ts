import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from '../config.js';
import {getErrorMessage, OperatorError} from '../errors.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Above the 60 s idle timeout of common load balancers, which otherwise reuse a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function startServer(
  app: RequestListener,
  {host, port}: Pick<Config, 'host' | 'port'>,
): Promise<Server> {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, app).listen({host, port});
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on PORT ${port}: ${getErrorMessage(error)}`);
  }
  return server;
}

export function getServerPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** Refuses new connections and waits for the requests in progress. */
export async function stopServer(server: Server): Promise<void> {
  // close() leaves open a keep-alive connection that becomes idle later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Resolves after SIGTERM or SIGINT, once the server and the pool are closed. */
export async function serveUntilSignal(
  server: Server,
  pool: pg.Pool,
  logger: Logger,
): Promise<void> {
  const signal = await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({signal}, 'Shutting down');
  await stopServer(server);
  await pool.end();
}
