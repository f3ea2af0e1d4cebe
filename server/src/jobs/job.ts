import { sql } from 'kysely';
import type { AppContext } from '../context.ts';

/** A background job. It is retried with backoff when it throws, so `run` must be repeatable. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC. Each occurrence runs in one of the server processes. */
  schedule?: string;
  /** Jobs with a higher number run later. The default is 0. */
  priority?: number;
  run(context: AppContext, payload: Payload): Promise<void>;
}

/** Enqueues `job` in the transaction of `context`, so that it exists only if that commits. */
export async function enqueueJob<Payload>(
  context: Pick<AppContext, 'db'>,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, priority => ${job.priority ?? 0}
    )
  `.execute(context.db);
}
