import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createApiClient } from '../scripts/apiClient.ts';
import { cloneDatabase, dropDatabase } from '../scripts/databases.ts';
import { parseConfig } from '../src/config.ts';
import { createPool } from '../src/db/database.ts';
import { buildWorkerOptions } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';

// Vitest compiles TypeScript only for this process. The server's child processes need a loader.
process.execArgv.push('--import', 'tsx');

function createTestClock() {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime: timestamp => (offsetMs = Date.parse(timestamp) - Date.now()),
    advance: durationMs => (offsetMs += durationMs),
    reset: () => (offsetMs = 0),
  };
}

/** Starts a server on a free port. Mails and log lines are recorded; jobs wait for `runJobs`. */
export async function startTestServer(config) {
  const clock = createTestClock();
  const sentMails = [];
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const mailer = { send: async mail => void sentMails.push(mail) };
  const { context, pool, port, stop } = await startServer({ config, clock, logger, mailer });
  const url = `http://127.0.0.1:${port}`;

  async function runJobs() {
    const workerPool = createPool(config.DATABASE_URL, 3, logger);
    await runOnce(buildWorkerOptions(context, workerPool));
    await workerPool.end();
  }

  return {
    url,
    context,
    pool,
    clock,
    sentMails,
    logLines,
    anonymous: createApiClient(url),
    runJobs,
    stop,
  };
}

/** Gives the calling test file a server with its own database and storage directory. */
export function setUpTestServer(environment = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    const config = parseConfig({
      DATABASE_URL: await cloneDatabase(inject('templateDatabaseUrl')),
      DATABASE_POOL_SIZE: '6',
      STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'firmhand-storage-')),
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://firmhand.example',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'Firmhand <mail@firmhand.example>',
      CLIENT_ADDRESS_LIMIT_FACTOR: '1000',
      ...environment,
    });
    Object.assign(server, await startTestServer(config));
  });

  afterEach(() => {
    server.clock.reset();
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.context.config.DATABASE_URL);
    await rm(server.context.config.STORAGE_DIRECTORY, { recursive: true });
  });

  return server;
}
