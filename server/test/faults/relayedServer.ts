import { onTestFinished } from 'vitest';
import { startTestServer } from '../testServer.ts';
import { startDatabaseRelay } from './databaseRelay.ts';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };

/** Starts a second server, which reaches the database of `server` through a relay. */
export async function startRelayedServer(server, configValues = {}) {
  const { config } = server.context;
  const relay = await startDatabaseRelay(config.DATABASE_URL);
  const relayedServer = await startTestServer({
    ...config,
    DATABASE_URL: relay.url,
    DATABASE_POOL_SIZE: 4,
    ...configValues,
  });
  onTestFinished(async () => {
    relay.refuseConnections();
    await relayedServer.stop();
    relay.close();
  });
  return { relay, relayedServer };
}
