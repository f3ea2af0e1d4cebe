import type { AppContext } from '../context.ts';
import { createDeferredRealtime } from '../realtime/realtime.ts';

/**
 * Runs `run` in one transaction, or in the caller's if there is one. Realtime events emitted
 * through the passed context are sent after the commit and dropped on a rollback.
 */
export async function runInTransaction<Context extends AppContext, Result>(
  context: Context,
  run: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) {
    return run(context);
  }
  const realtime = createDeferredRealtime(context.realtime);
  const result = await context.db.transaction().execute(db => run({ ...context, db, realtime }));
  // The caller's response goes out before the events are published.
  setImmediate(() => realtime.flush());
  return result;
}
