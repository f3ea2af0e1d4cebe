import { getTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import {
  buildPreview,
  listBalanceYears,
  listLeaveDays,
  requireBookable,
  type BookingState,
} from './leave.rules.ts';
import { requireVisible, resolveUserId } from './leaveAccess.rules.ts';
import { findBalances } from './leaveBalances.queries.ts';
import { lockActiveMember } from './leaveBalances.service.ts';
import { findWorkingCalendar } from './leaveCalendar.queries.ts';
import { publishStatus } from './leaveDecisions.service.ts';
import { findBookedRequests, findRequest, insertRequest } from './leaveRequests.queries.ts';
import type {
  CreateLeaveRequestInput,
  LeavePreview,
  LeavePreviewQuery,
  LeaveRequest,
} from './leaveRequests.schemas.ts';

async function loadBookingState(
  context: MemberContext,
  userId: string,
  period: Pick<LeaveRequest, 'type' | 'start' | 'end'>,
): Promise<BookingState> {
  const years = listBalanceYears(period, context.company.leaveYearStartMonth);
  const balanceKeys = years.map(year => ({ userId, year }));
  return {
    calendar: await findWorkingCalendar(context, period),
    bookedPeriods: await findBookedRequests(context, userId, period),
    balances: await findBalances(context, balanceKeys),
  };
}

function bookLeave(
  context: MemberContext,
  input: CreateLeaveRequestInput,
  values: Pick<LeaveRequest, 'userId' | 'status' | 'decidedBy'>,
): Promise<WriteResult<LeaveRequest>> {
  const { id } = input;
  return runIdempotentWrite(context, {
    id,
    request: ['bookLeave', input, values],
    read: async transaction => requireVisible(transaction, id, await findRequest(transaction, id)),
    write: async transaction => {
      await lockActiveMember(transaction, values.userId);
      const state = await loadBookingState(transaction, values.userId, input);
      const preview = buildPreview(input, state);
      requireBookable(preview);
      const request = {
        ...input,
        ...values,
        companyId: context.companyId,
        days: preview.days,
        note: input.note ?? null,
        decisionReason: null,
        cancelledBy: null,
        createdAt: getTimestamp(context.clock),
      };
      await insertRequest(transaction, request, listLeaveDays(input, state.calendar));
      await publishStatus(transaction, request);
      return request;
    },
  });
}

export async function previewLeaveRequest(
  context: MemberContext,
  query: LeavePreviewQuery,
): Promise<LeavePreview> {
  const userId = resolveUserId(context, query.userId);
  return buildPreview(query, await loadBookingState(context, userId, query));
}

export function createLeaveRequest(
  context: MemberContext,
  input: CreateLeaveRequestInput,
): Promise<WriteResult<LeaveRequest>> {
  return bookLeave(context, input, { userId: context.userId, status: 'pending', decidedBy: null });
}

/** Books leave for the member `userId`, approved by the caller. */
export function recordLeave(
  context: MemberContext,
  userId: string,
  input: CreateLeaveRequestInput,
): Promise<WriteResult<LeaveRequest>> {
  return bookLeave(context, input, { userId, status: 'approved', decidedBy: context.userId });
}
