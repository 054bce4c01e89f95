import {once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';
import {getServerPort, startServer, stopServer} from './server.js';

const host = '127.0.0.1';

it('finishes a request in progress before it stops', async () => {
  const server = await startServer(() => {}, {host, port: 0});
  const clientResponse = fetch(`http://${host}:${getServerPort(server)}`);
  const [, serverResponse] = await once(server, 'request');

  const stopped = stopServer(server);
  serverResponse.end('finished');
  await stopped;

  expect(await (await clientResponse).text()).toBe('finished');
});

it('names PORT when the port is in use', async () => {
  const server = await startServer(() => {}, {host, port: 0});
  onTestFinished(() => stopServer(server));
  const port = getServerPort(server);

  await expect(startServer(() => {}, {host, port})).rejects.toThrow(
    `Cannot listen on PORT ${port}`,
  );
});
