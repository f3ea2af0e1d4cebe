import { sql } from 'kysely';
import { getTimestamp, MINUTE_MS } from '../clock.ts';
import type { Job } from './job.ts';

const MAX_LOCK_AGE_MS = 5 * MINUTE_MS;

/** Requeues the jobs of a process that died. graphile-worker itself waits four hours. */
export const unlockStalledJobsJob: Job = {
  name: 'unlock_stalled_jobs',
  schedule: '* * * * *',
  async run({ db, clock }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < ${getTimestamp(clock, -MAX_LOCK_AGE_MS)}
      ))
    `.execute(db);
  },
};
