import type { Socket } from 'node:net';
import type pg from 'pg';

function getSocket(client: pg.ClientBase): Socket {
  return (client as pg.Client).connection.stream as Socket;
}

/**
 * Closes a checked-out connection of `pool` that has had no traffic for `timeoutSeconds`, which
 * fails its query. node-postgres's `query_timeout` would return the connection to the pool with the
 * query still pending, and a late BEGIN would then capture the writes of other requests.
 */
export function enableInactivityTimeout(pool: pg.Pool, timeoutSeconds: number): void {
  pool.on('connect', client => {
    const socket = getSocket(client);
    socket.on('timeout', () =>
      socket.destroy(new Error(`Connection terminated after ${timeoutSeconds} s without traffic`)),
    );
  });
  pool.on('acquire', client => getSocket(client).setTimeout(timeoutSeconds * 1000));
  pool.on('release', (_error, client) => clearInactivityTimeout(client));
}

export function clearInactivityTimeout(client: pg.ClientBase): void {
  getSocket(client).setTimeout(0);
}
