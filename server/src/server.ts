import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { once as callOnce } from 'es-toolkit';
import type pg from 'pg';
import { createApp } from './app.ts';
import type { AppContext } from './context.ts';
import { enableInactivityTimeout } from './db/connectionTimeout.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createHttpServer } from './http/httpServer.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { authenticateSockets } from './realtime/socketAccess.ts';
import { createRealtime, createSocketServer } from './realtime/socketServer.ts';
import { createFileStorage } from './storage/fileStorage.ts';
import { createWorkQueues } from './workQueues.ts';

export interface RunningServer {
  context: AppContext;
  pool: pg.Pool;
  port: number;
  /** Stops accepting connections, closes the sockets and waits for the requests in flight. */
  drain(): Promise<void>;
  /** Drains the server and closes the pool. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Pick<AppContext, 'config' | 'clock' | 'logger' | 'mailer'>,
): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  enableInactivityTimeout(pool, config.DATABASE_TIMEOUT_SECONDS);
  const { socketServer, closeSocketServer } = createSocketServer(pool, logger);
  const context: AppContext = {
    ...dependencies,
    db: createDatabase(pool),
    realtime: createRealtime(socketServer),
    rateLimiter: createRateLimiter(pool),
    fileStorage: createFileStorage(config.STORAGE_DIRECTORY),
    workQueues: createWorkQueues(),
  };

  const handleRequest = getRequestListener(createApp(context).fetch);
  const { httpServer, startDraining, waitForHandlers } = createHttpServer(handleRequest);
  authenticateSockets(socketServer, context);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  const drain = callOnce(async () => {
    startDraining();
    await closeSocketServer();
    await waitForHandlers();
  });

  return {
    context,
    pool,
    port: (httpServer.address() as AddressInfo).port,
    drain,
    async stop() {
      await drain();
      await pool.end();
    },
  };
}
