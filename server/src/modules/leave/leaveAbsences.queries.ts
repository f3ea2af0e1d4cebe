import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import { BOOKED_STATUSES, type DateRange } from './leave.rules.ts';
import type { LeaveAbsence, LeaveRequestDetail } from './leaveRequests.schemas.ts';

type OtherAbsence = LeaveRequestDetail['otherAbsences'][number];

/** Selects the counted dates of active members' pending and approved leave. */
function selectAbsentDays({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('leaveDays')
    .innerJoin('leaveRequests as absence', 'absence.id', 'leaveDays.requestId')
    .innerJoin('memberships', 'memberships.userId', 'absence.userId')
    .where('leaveDays.companyId', '=', companyId)
    .where('memberships.companyId', '=', companyId)
    .where('memberships.status', '=', 'active')
    .where('absence.status', 'in', BOOKED_STATUSES)
    .orderBy('absence.start')
    .orderBy('absence.id');
}

export function findAbsences(
  scope: CompanyScope,
  { start, end }: DateRange,
): Promise<LeaveAbsence[]> {
  return selectAbsentDays(scope)
    .selectAll('absence')
    .select(sql<string[]>`json_agg(date order by date)`.as('dates'))
    .where(eb => eb.between('date', start, end))
    .groupBy('absence.id')
    .execute();
}

/** Returns, for each of `requestIds`, other members' leave that shares a counted date with it. */
export function findOtherAbsences(
  scope: CompanyScope,
  requestIds: string[],
): Promise<(OtherAbsence & { requestId: string })[]> {
  return selectAbsentDays(scope)
    .innerJoin('leaveDays as requestDay', 'requestDay.date', 'leaveDays.date')
    .innerJoin('leaveRequests as request', 'request.id', 'requestDay.requestId')
    .select([
      'request.id as requestId',
      'absence.id',
      'absence.userId',
      'absence.start',
      'absence.end',
      'absence.status',
    ])
    .distinct()
    .where(sql<boolean>`request.id = any(${requestIds})`)
    .whereRef('absence.userId', '!=', 'request.userId')
    .execute();
}
