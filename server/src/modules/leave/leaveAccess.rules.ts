import { requireFound } from '../../http/apiError.ts';
import { ADMIN_ROLES, requireRole, type MemberCaller } from '../members/roles.ts';
import type { LeaveRequest } from './leaveRequests.schemas.ts';

/** Returns the member whose leave a query reads. Only an admin may name another member. */
export function resolveUserId(caller: MemberCaller, userId = caller.userId): string {
  if (userId !== caller.userId) {
    requireRole(caller, ADMIN_ROLES);
  }
  return userId;
}

/** Returns `request`, or throws 404 unless the caller is its member or an admin. */
export function requireVisible(
  caller: MemberCaller,
  id: string,
  request?: LeaveRequest,
): LeaveRequest {
  const isVisible = caller.role === 'admin' || request?.userId === caller.userId;
  return requireFound(isVisible ? request : undefined, `leave request ${id}`);
}
