import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a TCP relay to `databaseUrl`. Its faults reach only the clients that connect to `url`. */
export async function startDatabaseRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const relay = createServer({ noDelay: true }, client => {
    trackSocket(client);
    if (mode === 'refuse') {
      client.resetAndDestroy();
    } else if (mode === 'forward') {
      const database = trackSocket(
        connect({ host: hostname, port: Number(port || 5432), noDelay: true }),
      );
      client.on('close', () => database.destroy()).pipe(database);
      database.on('close', () => client.end()).pipe(client);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  const destroyConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: url.href,
    destroyConnections,
    /** Acts as a database that is down. */
    refuseConnections() {
      mode = 'refuse';
      destroyConnections();
    },
    /** Acts as a network that drops every packet. The affected connections never recover. */
    stallConnections() {
      mode = 'stall';
      sockets.forEach(socket => socket.unpipe().resume());
    },
    acceptConnections() {
      mode = 'forward';
    },
    close() {
      relay.close();
      destroyConnections();
    },
  };
}
