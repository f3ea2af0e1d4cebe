import { Semaphore } from 'es-toolkit';
import { ApiError } from './http/apiError.ts';

const RETRY_AFTER_SECONDS = 30;

interface WorkQueue {
  run<Result>(work: () => Promise<Result>): Promise<Result>;
}

interface WorkQueueLimits {
  concurrency: number;
  /** Counts running and waiting calls. Further calls are rejected with `rate_limited`. */
  maxPendingCount?: number;
}

export type WorkQueues = Record<'pdfs' | 'workbooks' | 'imports', WorkQueue>;

export function createWorkQueue({
  concurrency,
  maxPendingCount = Infinity,
}: WorkQueueLimits): WorkQueue {
  const semaphore = new Semaphore(concurrency);
  let pendingCount = 0;
  return {
    async run(work) {
      if (pendingCount >= maxPendingCount) {
        throw new ApiError('rate_limited', `${pendingCount} requests of this kind are pending`, {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      pendingCount += 1;
      await semaphore.acquire();
      try {
        return await work();
      } finally {
        pendingCount -= 1;
        semaphore.release();
      }
    },
  };
}

/** Bounds, for one server process, the work that holds a whole file in memory. */
export function createWorkQueues(): WorkQueues {
  return {
    pdfs: createWorkQueue({ concurrency: 3 }),
    workbooks: createWorkQueue({ concurrency: 1 }),
    // A waiting import already holds its uploaded file.
    imports: createWorkQueue({ concurrency: 2, maxPendingCount: 10 }),
  };
}
