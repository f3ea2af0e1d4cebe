import { systemClock } from './clock.ts';
import { parseConfig } from './config.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { startServer, type RunningServer } from './server.ts';
import { requireMigratedDatabase, requireWritableStorage } from './startupChecks.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startConfiguredServer(): Promise<RunningServer> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await requireWritableStorage(config);
  await requireMigratedDatabase(config, logger);
  return startServer({ config, logger, mailer: createSmtpMailer(config), clock: systemClock });
}

const server = await startConfiguredServer().catch((error: Error) => {
  console.error(`cannot start: ${error.message}`);
  process.exit(1);
});
const { logger } = server.context;
const worker = startWorker(server.context);

// The listeners stay, because npm repeats a signal that the whole process group has received.
const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
logger.info({ port: server.port }, 'server listening');
await stopSignal;

logger.info('draining requests');
setTimeout(() => {
  logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS);
// Jobs use the server's pool, so it closes last.
await Promise.all([server.drain(), worker.stop()]);
await server.stop();
logger.info('server stopped');
// After an outage, the adapter and the worker can leave retry timers behind.
process.exit();
