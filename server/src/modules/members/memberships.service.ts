import type { MemberContext, UserContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/apiError.ts';
import { getMemberRooms } from '../../realtime/realtime.ts';
import { revokePendingInvites } from '../invites/invites.service.ts';
import { cancelPendingLeave } from '../leave/leave.service.ts';
import { reassignOpenTasks } from '../tasks/tasks.service.ts';
import { findAccount } from '../users/users.service.ts';
import { findMember } from './members.queries.ts';
import { requireNoSoleAdminRole } from './members.rules.ts';
import type { Member } from './members.schemas.ts';
import {
  emitMembersChanged,
  requireActiveMember,
  runAsAdmin,
  runWithMembershipLock,
} from './members.service.ts';
import {
  findSoleAdminCompanyIds,
  lockCompaniesOfUser,
  updateMembership,
} from './memberships.queries.ts';
import { ADMIN_ROLES, ROLES, type Role } from './roles.ts';

/** Applies a new role or a removal, with its consequences. It requires the membership lock. */
async function changeAccess(
  transaction: MemberContext,
  userId: string,
  changes: { role?: Role; status?: 'removed' },
): Promise<void> {
  const { db, realtime, companyId } = transaction;
  if (changes.role !== 'admin') {
    const companyIds = await findSoleAdminCompanyIds(db, userId);
    requireNoSoleAdminRole(companyIds.filter(id => id === companyId));
    await revokePendingInvites(transaction, { invitedBy: userId });
  }
  await updateMembership(transaction, userId, changes);
  realtime.disconnect(getMemberRooms(companyId, [userId]));
  emitMembersChanged(transaction);
}

async function assignRole(transaction: MemberContext, userId: string, role: Role): Promise<Member> {
  const storedMember = await findMember(transaction, userId);
  const member = requireFound(
    storedMember?.status === 'active' ? storedMember : undefined,
    `active member ${userId}`,
  );
  if (member.role !== role) {
    await changeAccess(transaction, userId, { role });
  }
  return { ...member, role };
}

async function endMembership(transaction: MemberContext, userId: string): Promise<void> {
  await changeAccess(transaction, userId, { status: 'removed' });
  await cancelPendingLeave(transaction, userId);
  // A member who changed to an invited address could otherwise rejoin with that invitation's code.
  const { email } = requireFound(
    await findAccount(transaction.db, { id: userId }),
    `userId ${userId}`,
  );
  await revokePendingInvites(transaction, { email });
}

export function changeMemberRole(
  context: MemberContext,
  userId: string,
  role: Role,
): Promise<Member> {
  return runAsAdmin(context, transaction => assignRole(transaction, userId, role));
}

/** Makes `userId` an admin and the caller staff, in one transaction. */
export async function transferAdmin(context: MemberContext, userId: string): Promise<Member> {
  if (userId === context.userId) {
    throw new ApiError('invalid_value', 'userId must differ from the caller');
  }
  return runAsAdmin(context, async transaction => {
    const newAdmin = await assignRole(transaction, userId, 'admin');
    await assignRole(transaction, context.userId, 'staff');
    return newAdmin;
  });
}

/**
 * Any member may remove themselves; only an admin removes others or reassigns their tasks. With
 * `reassignTasksTo`, `userId` may belong to a deleted account, which only its tasks still name.
 */
export function removeMember(
  context: MemberContext,
  userId: string,
  reassignTasksTo?: string,
): Promise<void> {
  const allowedRoles = userId === context.userId && !reassignTasksTo ? ROLES : ADMIN_ROLES;
  return runWithMembershipLock(context, allowedRoles, async transaction => {
    const member = await findMember(transaction, userId);
    if (member?.status === 'active') {
      await endMembership(transaction, userId);
    }
    if (reassignTasksTo) {
      await requireActiveMember(transaction, reassignTasksTo, 'reassignTasksTo');
      await reassignOpenTasks(transaction, userId, reassignTasksTo);
    } else {
      requireFound(member, `userId ${userId}`);
    }
  });
}

/** Ends the caller's memberships for account deletion. Throws `last_admin` with `companyIds`. */
export function endAllMemberships(context: UserContext): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { db, userId } = transaction;
    const companies = await lockCompaniesOfUser(db, userId);
    requireNoSoleAdminRole(await findSoleAdminCompanyIds(db, userId));
    for (const { role, ...company } of companies) {
      await endMembership({ ...transaction, companyId: company.id, company, role }, userId);
    }
  });
}
