import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

/** A TCP proxy on loopback, through which a test cuts its own connections to PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isAvailable = true;

  const server = net.createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, net.connect(Number(port || 5432), hostname), socket, () => {
      sockets.delete(socket);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    disconnect();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;
  return {
    url: url.href,
    disconnect,
    reconnect() {
      isAvailable = true;
    },
  };
}
