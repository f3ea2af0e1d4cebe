import type { AppContext, CompanyScope, MemberContext } from '../../context.ts';
import { requireFound } from '../../http/apiError.ts';
import { getCompanyRooms, getMemberRooms, getRoleRooms } from '../../realtime/realtime.ts';
import { ADMIN_ROLES, requireRole } from '../members/roles.ts';
import type { LeaveRequest } from './leaveRequests.schemas.ts';

const REFETCH_EVENT = { name: 'refetch', payload: { tag: 'Leave' } } as const;

/** Returns the member whose leave a query reads. Only an admin may name another member. */
export function resolveUserId(context: MemberContext, userId = context.userId): string {
  if (userId !== context.userId) {
    requireRole(context, ADMIN_ROLES);
  }
  return userId;
}

/** Returns `request`, or throws 404 unless the caller is its member or an admin. */
export function requireVisible(
  context: MemberContext,
  id: string,
  request: LeaveRequest | undefined,
): LeaveRequest {
  const isVisible = context.role === 'admin' || request?.userId === context.userId;
  return requireFound(isVisible ? request : undefined, `leave request ${id}`);
}

export function emitMemberLeaveChanged(
  { realtime, companyId }: AppContext & CompanyScope,
  userId: string,
): void {
  realtime.emit(
    [...getRoleRooms(companyId, ADMIN_ROLES), ...getMemberRooms(companyId, [userId])],
    REFETCH_EVENT,
  );
}

export function emitLeaveSettingsChanged({ realtime, companyId }: AppContext & CompanyScope): void {
  realtime.emit(getCompanyRooms(companyId), REFETCH_EVENT);
}
