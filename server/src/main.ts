import { once } from 'node:events';
import { systemClock } from './clock.ts';
import { parseConfig } from './config.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { startServer } from './server.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const mailer = createSmtpMailer(config);

const server = await startServer({ config, logger, mailer, clock: systemClock });
const worker = await startWorker(server.context);
logger.info({ port: server.port }, 'server listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('draining requests');
await worker.stop();
await server.stop();
