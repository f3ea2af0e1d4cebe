import { hash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import { ApiError } from './apiError.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one attempt for `key`, and throws 429 once `limit` is exceeded. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Takes back one attempt, so that only failed attempts count. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

/** Applies `CLIENT_ADDRESS_LIMIT_FACTOR` to a limit whose key is the client address. */
export function scaleAddressLimit(config: Config, limit: RateLimit): RateLimit {
  return { ...limit, maxCount: limit.maxCount * config.CLIENT_ADDRESS_LIMIT_FACTOR };
}

/**
 * Counts in PostgreSQL, so that limits hold across processes. Keys are stored hashed. It takes its
 * own connection from `pool`: call it outside transactions.
 */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const getLimiter = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      }),
    { getCacheKey: limit => limit.name },
  );

  return {
    async consume(limit, key) {
      try {
        await getLimiter(limit).consume(hash('sha256', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        throw new ApiError('rate_limited', `rate limit ${limit.name} exceeded`, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },
    async refund(limit, key) {
      await getLimiter(limit).reward(hash('sha256', key));
    },
  };
}
