import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

/** A TCP proxy in front of the test database, which a test can switch off. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set();
  let isAvailable = true;
  let refusalCount = 0;

  const proxy = net.createServer(socket => {
    if (!isAvailable) {
      refusalCount++;
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    cutConnections() {
      isAvailable = false;
      refusalCount = 0;
      sockets.forEach(socket => socket.destroy());
    },
    acceptConnections() {
      isAvailable = true;
    },
    getRefusalCount: () => refusalCount,
    close: () => proxy.close(),
  };
}
