import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import { BOOKED_STATUSES, type DateRange } from './leave.rules.ts';
import type { LeaveAbsence } from './leaveRequests.schemas.ts';

/** Returns active members' pending and approved leave, each with its counted dates in `ranges`. */
export function findAbsences(
  { db, companyId }: CompanyScope,
  ranges: DateRange[],
): Promise<LeaveAbsence[]> {
  const starts = ranges.map(range => range.start);
  const ends = ranges.map(range => range.end);
  const isInRanges = sql<boolean>`date = any(array(
    select distinct generate_series(first_date, last_date, '1 day')::date
    from unnest(${starts}::timestamp[], ${ends}::timestamp[]) as ranges (first_date, last_date)
  ))`;
  return db
    .selectFrom('leaveDays')
    .innerJoin('leaveRequests as absence', 'absence.id', 'leaveDays.requestId')
    .innerJoin('memberships', 'memberships.userId', 'absence.userId')
    .selectAll('absence')
    .select(sql<string[]>`json_agg(date order by date)`.as('dates'))
    .where('leaveDays.companyId', '=', companyId)
    .where('memberships.companyId', '=', companyId)
    .where('memberships.status', '=', 'active')
    .where('absence.status', 'in', BOOKED_STATUSES)
    .where(isInRanges)
    .groupBy('absence.id')
    .orderBy('absence.start')
    .orderBy('absence.id')
    .execute();
}
