const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const JITTER_FRACTION = 0.25;

/** Returns the delay after `failureCount` consecutive failures: doubling, capped, with jitter. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() * JITTER_FRACTION);
}
