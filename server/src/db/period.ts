import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** Both dates are inclusive. */
export interface Period {
  from?: string;
  to?: string;
}

/** Matches the rows whose timestamp `column` falls on a date of the period in `timeZone`. */
export function matchPeriod(
  column: string,
  { from, to }: Period,
  timeZone: string,
): RawBuilder<SqlBool> {
  // Many hosts' PostgreSQL lacks the legacy zone names that phones report, such as Asia/Calcutta.
  const getStartOfDate = (date: string) => dayjs.tz(date, timeZone).toISOString();
  const start = from ? getStartOfDate(from) : '-infinity';
  const end = to ? getStartOfDate(dayjs.utc(to).add(1, 'day').format('YYYY-MM-DD')) : 'infinity';
  return sql<SqlBool>`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}
