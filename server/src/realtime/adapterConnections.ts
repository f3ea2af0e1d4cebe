import type pg from 'pg';

export interface AdapterConnections {
  /** The pool to give the adapter. It publishes with `query` and listens on a `connect`. */
  pool: pg.Pool;
  isListening(): boolean;
  /** Releases a listener that was still connecting when the adapter closed. */
  close(): void;
}

/**
 * Tracks the connection on which socket.io's PostgreSQL adapter listens. The adapter reconnects by
 * itself, but it neither reports a lost connection nor returns it to `pool`.
 */
export function createAdapterConnections(
  pool: pg.Pool,
  onListenerLoss: () => void,
): AdapterConnections {
  let listener: pg.PoolClient | undefined;
  let isClosed = false;
  pool.on('release', (_error, client) => {
    if (client === listener) {
      listener = undefined;
    }
  });

  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // The adapter reconnects twice if a connection ends during its LISTEN.
    if (listener || isClosed) {
      client.release();
      throw new Error('no listener is needed');
    }
    listener = client;
    client.once('end', () => {
      if (client === listener) {
        client.release(true);
        onListenerLoss();
      }
    });
    return client;
  }

  return {
    pool: { query: pool.query.bind(pool), connect: connectListener } as pg.Pool,
    isListening: () => listener !== undefined,
    close() {
      isClosed = true;
      listener?.release(true);
    },
  };
}
