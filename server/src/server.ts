import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type pg from 'pg';
import { createApp } from './app.ts';
import { HOUR_MS } from './clock.ts';
import type { AppContext } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import {
  authenticateSockets,
  createRealtime,
  createSocketServer,
} from './realtime/socketServer.ts';
import { createFileStorage } from './storage/fileStorage.ts';

/** Node's default of 5 minutes would cut a 25 MB upload on a slow connection. */
const REQUEST_TIMEOUT_MS = HOUR_MS;

export interface RunningServer {
  context: AppContext;
  pool: pg.Pool;
  port: number;
  /** Stops accepting connections, waits for the requests in flight and closes the pool. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Pick<AppContext, 'config' | 'clock' | 'logger' | 'mailer'>,
): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const socketServer = createSocketServer(pool, logger);
  const context: AppContext = {
    ...dependencies,
    db: createDatabase(pool),
    realtime: createRealtime(socketServer),
    rateLimiter: createRateLimiter(pool),
    fileStorage: createFileStorage(config.STORAGE_DIRECTORY),
  };

  const handleRequest = getRequestListener(createApp(context).fetch);
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  authenticateSockets(socketServer, context);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    context,
    pool,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await socketServer.close();
      await pool.end();
    },
  };
}
