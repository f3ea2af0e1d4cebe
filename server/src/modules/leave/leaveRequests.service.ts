import { uniqBy } from 'es-toolkit';
import { getCompanyToday } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import type { Period } from '../../db/period.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { isCancellable, listBalanceYears, listOtherAbsences } from './leave.rules.ts';
import { findAbsences } from './leaveAbsences.queries.ts';
import { requireVisible, resolveUserId } from './leaveAccess.rules.ts';
import { findBalances } from './leaveBalances.queries.ts';
import { findRequest, findRequestPage, getPendingLeaveSummary } from './leaveRequests.queries.ts';
import type {
  LeaveApprovalPage,
  LeaveRequest,
  LeaveRequestDetail,
  LeaveRequestQuery,
} from './leaveRequests.schemas.ts';

/** Loads the details of all `requests` in two queries, and returns a function that adds them. */
async function loadDetails(
  context: MemberContext,
  requests: LeaveRequest[],
): Promise<(request: LeaveRequest) => LeaveRequestDetail> {
  const { leaveYearStartMonth } = context.company;
  const listYears = (request: LeaveRequest) => listBalanceYears(request, leaveYearStartMonth);
  const keys = requests.flatMap(request =>
    listYears(request).map(year => ({ userId: request.userId, year })),
  );
  const uniqueKeys = uniqBy(keys, ({ userId, year }) => `${userId}/${year}`);
  const [balances, absences] = await Promise.all([
    findBalances(context, uniqueKeys),
    context.role === 'admin' ? findAbsences(context, requests) : [],
  ]);
  const today = getCompanyToday(context);

  return request => ({
    ...request,
    isCancellable: isCancellable(request, today),
    balances: balances.filter(
      ({ userId, year }) => userId === request.userId && listYears(request).includes(year),
    ),
    otherAbsences: listOtherAbsences(request, absences),
  });
}

/** Lists requests from the latest start to the earliest. */
export function listLeaveRequests(
  context: MemberContext,
  query: LeaveRequestQuery & Period,
): Promise<Page<LeaveRequest>> {
  const userId = context.role === 'admin' ? query.userId : resolveUserId(context, query.userId);
  return findRequestPage(context, { ...query, userId }, 'desc');
}

/** Lists pending requests from the earliest start to the latest. */
export async function listLeaveApprovals(
  context: MemberContext,
  query: PageQuery,
): Promise<LeaveApprovalPage> {
  const [{ items, nextCursor }, { count }] = await Promise.all([
    findRequestPage(context, { ...query, status: 'pending' }, 'asc'),
    getPendingLeaveSummary(context),
  ]);
  const addDetails = await loadDetails(context, items);
  return { items: items.map(addDetails), nextCursor, totalCount: count };
}

export async function getLeaveRequest(
  context: MemberContext,
  id: string,
): Promise<LeaveRequestDetail> {
  const request = requireVisible(context, id, await findRequest(context, id));
  const addDetails = await loadDetails(context, [request]);
  return addDetails(request);
}
