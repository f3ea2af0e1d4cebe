import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createAdapterConnections } from './adapterConnections.ts';
import type { Realtime } from './realtime.ts';

/** Clients send nothing but the handshake. */
const MAX_MESSAGE_BYTES = 4096;

/** `closeSocketServer` also closes the attached HTTP server, and waits for its connections. */
export function createSocketServer(
  pool: pg.Pool,
  logger: Logger,
): { socketServer: Server; closeSocketServer: () => Promise<void> } {
  // Without its listener, this process misses the events and disconnects of the others. A client
  // whose transport closes reconnects, is authenticated again and refetches.
  const connections = createAdapterConnections(pool, () =>
    socketServer.sockets.sockets.forEach(socket => socket.conn.close()),
  );
  const socketServer: Server = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(connections.pool, {
      errorHandler: error => logger.warn({ error }, 'socket adapter failed'),
    }),
  });
  socketServer.on('connection', socket => {
    if (!connections.isListening()) {
      socket.conn.close();
    }
  });

  function closeSocketServer(): Promise<void> {
    return socketServer.close().finally(() => connections.close());
  }

  return { socketServer, closeSocketServer };
}

export function createRealtime(socketServer: Server): Realtime {
  // socket.io reads an empty room list as "every client".
  const selectSockets = (rooms: string[]) => (rooms.length > 0 ? socketServer.to(rooms) : null);
  return {
    emit: (rooms, event) => selectSockets(rooms)?.emit(event.name, event.payload),
    disconnect: rooms => selectSockets(rooms)?.disconnectSockets(true),
  };
}
