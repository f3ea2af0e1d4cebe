import { EventEmitter, once } from 'node:events';
import { delay } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { clearInactivityTimeout, enableInactivityTimeout } from '../db/connectionTimeout.ts';
import { createPool } from '../db/database.ts';
import { JOBS } from './jobList.ts';

const JOB_CONCURRENCY = 2;
/** One connection per concurrent job, and one that listens for new jobs. */
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 1;
const RESTART_DELAY_MS = 2_000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function buildWorkerOptions(context: AppContext, pool: pg.Pool): RunnerOptions {
  const tasks = JOBS.map((job): [string, Task] => [job.name, payload => job.run(context, payload)]);
  return {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

function startRunner(context: AppContext, pool: pg.Pool): Promise<Runner> {
  const cronItems = JOBS.flatMap(job =>
    job.schedule ? [{ task: job.name, match: job.schedule }] : [],
  );
  // The listening connection is silent while no job arrives. Polling covers its unnoticed loss.
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => clearInactivityTimeout(client));
  return run({
    ...buildWorkerOptions(context, pool),
    events,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to record a job's result is an unhandled rejection, which ends
    // the process. With it, the failure stops only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs queued and scheduled jobs until `stop` is called, and restarts after a database outage. */
export function startWorker(context: AppContext): { stop(): Promise<void> } {
  const { config, logger } = context;
  const pool = createPool(config.DATABASE_URL, WORKER_POOL_SIZE, logger);
  enableInactivityTimeout(pool, config.DATABASE_TIMEOUT_SECONDS);
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        const runner = await startRunner(context, pool);
        await Promise.race([runner.promise, stopRequest.then(() => runner.stop())]);
      } catch (error) {
        logger.warn({ error }, 'job runner failed');
      }
      await Promise.race([delay(RESTART_DELAY_MS), stopRequest]);
    }
    await pool.end();
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
