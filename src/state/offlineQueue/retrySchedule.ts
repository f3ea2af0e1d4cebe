import { calculateBackoffMs } from '../../utils/backoff';
import type { Failure } from '../api/failure';

/** Decides when each write may be sent again. It is kept in memory: a restart sends at once. */
interface RetrySchedule {
  getRetryTime(writeId: string): number;
  recordFailure(writeId: string, failure: Failure): void;
  recordSuccess(writeId: string): void;
  reset(): void;
}

export function createRetrySchedule(): RetrySchedule {
  const retries = new Map<string, { failureCount: number; retryTime: number }>();
  let networkFailureCount = 0;
  let pauseEndTime = 0;

  function endPause() {
    networkFailureCount = 0;
    pauseEndTime = 0;
  }

  return {
    getRetryTime: writeId => Math.max(pauseEndTime, retries.get(writeId)?.retryTime ?? 0),
    recordFailure(writeId, failure) {
      // Without a network every write would fail alike, so the whole queue pauses. The failed
      // write waits past the pause, which gives the other records the next turn.
      if (failure.code === 'network_error') {
        networkFailureCount += 1;
        pauseEndTime = Date.now() + calculateBackoffMs(networkFailureCount) / 2;
      }
      const failureCount = (retries.get(writeId)?.failureCount ?? 0) + 1;
      const delayMs = Math.max(
        calculateBackoffMs(failureCount),
        (failure.retryAfterSeconds ?? 0) * 1000,
      );
      retries.set(writeId, {
        failureCount,
        retryTime: Math.max(Date.now(), pauseEndTime) + delayMs,
      });
    },
    recordSuccess(writeId) {
      retries.delete(writeId);
      endPause();
    },
    reset() {
      retries.clear();
      endPause();
    },
  };
}
