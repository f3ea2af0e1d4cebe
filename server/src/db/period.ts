import { sql, type RawBuilder, type SqlBool } from 'kysely';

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
  const start = sql`${from ?? '-infinity'}::timestamp at time zone ${timeZone}`;
  const end = sql`(${to ?? 'infinity'}::timestamp + interval '1 day') at time zone ${timeZone}`;
  return sql<SqlBool>`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}
