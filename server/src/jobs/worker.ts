import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { createPool } from '../db/database.ts';
import { JOBS } from './jobList.ts';

const JOB_CONCURRENCY = 2;
/** One connection per concurrent job, and one that listens for new jobs. */
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 1;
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

/** Runs queued and scheduled jobs until `stop` is called. */
export async function startWorker(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const pool = createPool(context.config.DATABASE_URL, WORKER_POOL_SIZE, context.logger);
  const cronItems = JOBS.flatMap(job =>
    job.schedule ? [{ task: job.name, match: job.schedule }] : [],
  );
  const runner = await run({
    ...buildWorkerOptions(context, pool),
    parsedCronItems: parseCronItems(cronItems),
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
