import { getToday } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { scaleAddressLimit, type RateLimit } from '../../http/rateLimiter.ts';
import { insertCrashReport } from './diagnostics.queries.ts';
import type { CrashReport } from './diagnostics.schemas.ts';

const ADDRESS_LIMIT: RateLimit = { name: 'crash_report', maxCount: 30, windowSeconds: 3600 };
/** Bounds the table's size, since the route needs no sign-in. */
const TOTAL_LIMIT: RateLimit = {
  name: 'crash_report_total',
  maxCount: 5000,
  windowSeconds: 86_400,
};

export async function recordCrashReport(
  { config, db, clock, rateLimiter }: AppContext,
  report: CrashReport,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.consume(scaleAddressLimit(config, ADDRESS_LIMIT), clientAddress);
  await rateLimiter.consume(TOTAL_LIMIT, 'all');
  await insertCrashReport(db, { ...report, receivedOn: getToday(clock, 'UTC') });
}
