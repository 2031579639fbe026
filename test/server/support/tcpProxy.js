import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Forwards a loopback port to the host of `databaseUrl`, and can cut it off. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer(clientSocket => {
    const targetSocket = connect(Number(target.port || 5432), target.hostname);
    for (const [source, destination] of [
      [clientSocket, targetSocket],
      [targetSocket, clientSocket],
    ]) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => sockets.delete(source));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  function stop() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  async function restart() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  return {url: proxyUrl.href, stop, restart};
}
