import { createFieldError, requireFound } from '../../../server/src/http/apiError.ts';
import { requireNoSoleAdminRole } from '../../../server/src/modules/members/members.rules.ts';
import { ADMIN_ROLES, requireRole } from '../../../server/src/modules/members/roles.ts';
import type { Member } from '../../../src/state/api/generated/endpoints';
import { callHandler } from '../callHandler';
import { slicePage, WHOLE_LIST } from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';

export function listFakeMembers(
  { memberships, users }: FakeDatabase,
  caller: FakeCaller,
): Member[] {
  return memberships
    .filter(membership => membership.companyId === caller.companyId)
    .map(({ companyId, userId, role, status }) => {
      const { displayName, email } = requireFound(users.get(userId), `userId ${userId}`);
      return {
        companyId,
        userId,
        role,
        status,
        displayName,
        email: caller.role === 'admin' && status === 'active' ? email : null,
      };
    });
}

export function createMemberHandlers(database: FakeDatabase, handlers: FakeHandlers): FakeHandlers {
  function findMember(userId: string, caller: FakeCaller) {
    return listFakeMembers(database, caller).find(member => member.userId === userId);
  }

  function changeAccess(
    userId: string,
    changes: Partial<Pick<Member, 'role' | 'status'>>,
    caller: FakeCaller,
  ): Member {
    const member = requireFound(findMember(userId, caller), `userId ${userId}`);
    const rows = database.memberships.filter(
      row => row.companyId === caller.companyId && row.status === 'active',
    );
    const keepsAdmin = rows.some(row => (row.userId === userId ? changes : row).role === 'admin');
    requireNoSoleAdminRole(keepsAdmin ? [] : [caller.companyId]);
    rows.filter(row => row.userId === userId).forEach(row => Object.assign(row, changes));
    caller.emit('refetch', { tag: 'Members' });
    // The fake has no socket to close; this event also makes the member's app check its access.
    caller.emit('refetch', { tag: 'Company' });
    return { ...member, ...changes };
  }

  function reassignOpenTasks(fromUserId: string, assigneeId: string, caller: FakeCaller) {
    if (findMember(assigneeId, caller)?.status !== 'active') {
      throw createFieldError(
        'member_not_active',
        'reassignTasksTo',
        `userId ${assigneeId} is not an active member`,
      );
    }
    const query = { ...WHOLE_LIST, status: 'open', assigneeId: fromUserId } as const;
    for (const { id } of callHandler(handlers, 'listTasks', query, caller).items) {
      callHandler(handlers, 'updateTask', { id, updateTaskInput: { assigneeId } }, caller);
    }
  }

  return {
    listMembers: (query, caller) => slicePage(listFakeMembers(database, caller), query),
    updateMember: ({ userId, updateMemberInput }, caller) =>
      changeAccess(userId, updateMemberInput, caller),
    transferAdmin({ userId }, caller) {
      const newAdmin = changeAccess(userId, { role: 'admin' }, caller);
      changeAccess(caller.userId, { role: 'staff' }, caller);
      return newAdmin;
    },
    removeMember({ userId, reassignTasksTo }, caller) {
      if (userId !== caller.userId) {
        requireRole(caller, ADMIN_ROLES);
      }
      if (reassignTasksTo) {
        reassignOpenTasks(userId, reassignTasksTo, caller);
      }
      if (!reassignTasksTo || database.users.has(userId)) {
        changeAccess(userId, { status: 'removed' }, caller);
      }
      return null;
    },
  };
}
