import type { AppContext, CompanyScope, MemberContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, createFieldError } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { getCompanyRooms } from '../../realtime/realtime.ts';
import { findMember, findMemberPage } from './members.queries.ts';
import type { Member } from './members.schemas.ts';
import { lockMemberships, upsertMembership } from './memberships.queries.ts';
import { ADMIN_ROLES, requireRole, type Role } from './roles.ts';

export { findMember, hasActiveMemberWithEmail } from './members.queries.ts';

export function emitMembersChanged({ realtime, companyId }: AppContext & CompanyScope): void {
  realtime.emit(getCompanyRooms(companyId), { name: 'refetch', payload: { tag: 'Members' } });
}

/** Returns the role that `userId` now has. An active member keeps theirs. */
export async function admitMember(
  transaction: AppContext & CompanyScope,
  userId: string,
  role: Role,
): Promise<Role> {
  const member = await findMember(transaction, userId);
  emitMembersChanged(transaction);
  if (member?.status === 'active') {
    return member.role;
  }
  await upsertMembership(transaction, userId, role);
  return role;
}

/** Returns the caller's membership as it now stands, or throws 403 if it has ended. */
export async function requireActiveCaller(
  scope: CompanyScope & { userId: string },
): Promise<Member> {
  const caller = await findMember(scope, scope.userId);
  if (caller?.status !== 'active') {
    throw new ApiError('not_a_member', `the membership of userId ${scope.userId} has ended`);
  }
  return caller;
}

/**
 * Runs `run` in a transaction during which no member is removed or changes role. The caller's role
 * is checked again, because it may have changed while the transaction waited for the lock.
 */
export function runWithMembershipLock<Result>(
  context: MemberContext,
  allowedRoles: readonly Role[],
  run: (transaction: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await lockMemberships(transaction);
    requireRole(await requireActiveCaller(transaction), allowedRoles);
    return run(transaction);
  });
}

export function runAsAdmin<Result>(
  context: MemberContext,
  run: (transaction: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runWithMembershipLock(context, ADMIN_ROLES, run);
}

/** Lists active and removed members. A user id that is not listed belongs to a deleted account. */
export async function listMembers(context: MemberContext, query: PageQuery): Promise<Page<Member>> {
  const page = await findMemberPage(context, query);
  const items = page.items.map(member =>
    context.role === 'admin' && member.status === 'active' ? member : { ...member, email: null },
  );
  return { ...page, items };
}

/** Rejects a `userId` from the request body's `field` that is not an active member. */
export async function requireActiveMember(
  scope: CompanyScope,
  userId: string,
  field: string,
): Promise<Member> {
  const member = await findMember(scope, userId);
  if (member?.status !== 'active') {
    throw createFieldError(
      'member_not_active',
      field,
      `${field} ${userId} is not an active member`,
    );
  }
  return member;
}
