import { getCompanyToday } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ADMIN_ROLES } from '../members/roles.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { requireCancellable, requirePending } from './leave.rules.ts';
import { requireVisible } from './leaveAccess.rules.ts';
import { emitMemberLeaveChanged } from './leaveEvents.ts';
import { lockRequest, updateRequestStatus, type StatusChange } from './leaveRequests.queries.ts';
import type { LeaveRequest } from './leaveRequests.schemas.ts';

const NOTIFICATION_TYPES = {
  pending: 'leave_requested',
  approved: 'leave_approved',
  rejected: 'leave_rejected',
  cancelled: 'leave_cancelled',
} as const;

/** Sends the event and the notification for the status that `request` has just taken. */
export async function publishStatus(
  transaction: MemberContext,
  { id, userId, status, start, end }: LeaveRequest,
): Promise<void> {
  emitMemberLeaveChanged(transaction, userId);
  await notifyMembers(transaction, {
    type: NOTIFICATION_TYPES[status],
    records: [{ id, title: `${start}/${end}` }],
    actorId: transaction.userId,
    recipients: status === 'pending' ? { roles: ADMIN_ROLES } : { userIds: [userId] },
  });
}

function changeStatus(
  context: MemberContext,
  id: string,
  change: StatusChange,
  requireAllowed: (request: LeaveRequest) => void,
): Promise<LeaveRequest> {
  return runInTransaction(context, async transaction => {
    requireAllowed(requireVisible(transaction, id, await lockRequest(transaction, id)));
    const request = await updateRequestStatus(transaction, id, change);
    await publishStatus(transaction, request);
    return request;
  });
}

export function approveLeaveRequest(context: MemberContext, id: string): Promise<LeaveRequest> {
  const change = { status: 'approved', decidedBy: context.userId } as const;
  return changeStatus(context, id, change, requirePending);
}

export function rejectLeaveRequest(
  context: MemberContext,
  id: string,
  decisionReason: string,
): Promise<LeaveRequest> {
  const change = { status: 'rejected', decidedBy: context.userId, decisionReason } as const;
  return changeStatus(context, id, change, requirePending);
}

export function cancelLeaveRequest(context: MemberContext, id: string): Promise<LeaveRequest> {
  const today = getCompanyToday(context);
  const change = { status: 'cancelled', cancelledBy: context.userId } as const;
  return changeStatus(context, id, change, request => requireCancellable(request, today));
}
