import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import type { Period } from '../../db/period.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { BOOKED_STATUSES, type DateRange, type LeaveDay } from './leave.rules.ts';
import type { LeaveRequest, LeaveRequestQuery } from './leaveRequests.schemas.ts';

const CursorSchema = z.tuple([DateSchema, IdSchema]);

export type StatusChange = Pick<LeaveRequest, 'status'> &
  Partial<Pick<LeaveRequest, 'decisionReason' | 'decidedBy' | 'cancelledBy'>>;

interface PendingLeaveSummary {
  count: number;
  /** The earliest start of a pending request. */
  nextStart: string | null;
}

function selectRequests({ db, companyId }: CompanyScope) {
  return db.selectFrom('leaveRequests').selectAll().where('companyId', '=', companyId);
}

export async function findRequestPage(
  scope: CompanyScope,
  { userId, status, from, to, cursor, limit }: LeaveRequestQuery & Period,
  direction: 'asc' | 'desc',
): Promise<Page<LeaveRequest>> {
  const lastKey = decodeCursor(cursor, CursorSchema);
  let select = selectRequests(scope)
    .where(eb => eb.and({ userId, status }))
    .orderBy('start', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (from) {
    select = select.where('end', '>=', from);
  }
  if (to) {
    select = select.where('start', '<=', to);
  }
  if (lastKey) {
    select = select.where(
      sql`(start, id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(lastKey)})`,
    );
  }
  return buildPage(await select.execute(), limit, request => [request.start, request.id]);
}

export function findRequest(scope: CompanyScope, id: string): Promise<LeaveRequest | undefined> {
  return selectRequests(scope).where('id', '=', id).executeTakeFirst();
}

export function lockRequest(scope: CompanyScope, id: string): Promise<LeaveRequest | undefined> {
  return selectRequests(scope).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Returns the member's pending and approved requests that have a date in the range. */
export function findBookedRequests(
  scope: CompanyScope,
  userId: string,
  { start, end }: DateRange,
): Promise<LeaveRequest[]> {
  return selectRequests(scope)
    .where('userId', '=', userId)
    .where('status', 'in', BOOKED_STATUSES)
    .where('start', '<=', end)
    .where('end', '>=', start)
    .execute();
}

export function getPendingLeaveSummary({
  db,
  companyId,
}: CompanyScope): Promise<PendingLeaveSummary> {
  return db
    .selectFrom('leaveRequests')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<string | null>('start').as('nextStart'),
    ])
    .where('companyId', '=', companyId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
}

export async function insertRequest(
  { db, companyId }: CompanyScope,
  request: LeaveRequest,
  leaveDays: LeaveDay[],
): Promise<void> {
  await db.insertInto('leaveRequests').values(request).execute();
  await db
    .insertInto('leaveDays')
    .values(leaveDays.map(day => ({ ...day, companyId, requestId: request.id })))
    .execute();
}

export function updateRequestStatus(
  { db, companyId }: CompanyScope,
  id: string,
  change: StatusChange,
): Promise<LeaveRequest> {
  return db
    .updateTable('leaveRequests')
    .set(change)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function cancelPendingRequests(
  { db, companyId }: CompanyScope,
  userId: string,
): Promise<void> {
  await db
    .updateTable('leaveRequests')
    .set({ status: 'cancelled' })
    .where(eb => eb.and({ companyId, userId, status: 'pending' }))
    .execute();
}
