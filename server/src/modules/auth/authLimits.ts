import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { scaleAddressLimit, type RateLimit } from '../../http/rateLimiter.ts';

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3600;

/** Limits per client address. They are sized for an office whose members share one address. */
const ADDRESS_LIMITS = {
  signUp: { name: 'sign_up', maxCount: 500, windowSeconds: HOUR_SECONDS },
  passkeyChallenge: {
    name: 'passkey_challenge',
    maxCount: 1000,
    windowSeconds: QUARTER_HOUR_SECONDS,
  },
  refresh: { name: 'refresh', maxCount: 3000, windowSeconds: QUARTER_HOUR_SECONDS },
  codeMail: { name: 'address_code_mail', maxCount: 200, windowSeconds: HOUR_SECONDS },
  failure: { name: 'address_failure', maxCount: 300, windowSeconds: QUARTER_HOUR_SECONDS },
} satisfies Record<string, RateLimit>;

/** One client reaches this limit first, so it cannot lock the account's owner out by itself. */
const CLIENT_FAILURE_LIMIT: RateLimit = {
  name: 'client_failure',
  maxCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
};
const ACCOUNT_FAILURE_LIMIT: RateLimit = {
  name: 'account_failure',
  maxCount: 30,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

export const CODE_MAIL_LIMIT: RateLimit = {
  name: 'code_mail',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};

type Counter = [limit: RateLimit, key: string];

export function consumeAddressLimit(
  { config, rateLimiter }: AppContext,
  limitName: keyof typeof ADDRESS_LIMITS,
  clientAddress: string,
): Promise<void> {
  return rateLimiter.consume(scaleAddressLimit(config, ADDRESS_LIMITS[limitName]), clientAddress);
}

/**
 * Counts `attempt` before it runs, so that simultaneous guesses cannot exceed a limit, and refunds
 * the count unless the attempt is rejected.
 */
export async function limitFailures<Result>(
  { rateLimiter }: AppContext,
  counters: Counter[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  let refundableCounters: Counter[] = [];
  try {
    for (const counter of counters) {
      refundableCounters.push(counter);
      await rateLimiter.consume(...counter);
    }
    return await attempt();
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'rate_limited') {
      refundableCounters = [];
    }
    throw error;
  } finally {
    await Promise.all(refundableCounters.map(counter => rateLimiter.refund(...counter)));
  }
}

/** Limits a signed-out caller's wrong guesses at `secret`, whether or not `email` has an account. */
export function limitGuesses<Result>(
  context: AppContext,
  {
    secret,
    email,
    clientAddress,
  }: { secret: 'password' | 'reset_code'; email: string; clientAddress: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counters: Counter[] = [
    [scaleAddressLimit(context.config, ADDRESS_LIMITS.failure), clientAddress],
    [CLIENT_FAILURE_LIMIT, `${secret} ${email} ${clientAddress}`],
    [ACCOUNT_FAILURE_LIMIT, `${secret} ${email}`],
  ];
  return limitFailures(context, counters, attempt);
}

/** Limits a signed-in user's wrong guesses at the account's password and codes. */
export function limitUserGuesses<Result>(
  context: AppContext & { userId: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(context, [[CLIENT_FAILURE_LIMIT, context.userId]], attempt);
}
