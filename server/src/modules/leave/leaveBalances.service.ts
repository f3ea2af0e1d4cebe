import { getCompanyToday } from '../../clock.ts';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import type { Page } from '../../http/pagination.ts';
import { listMembers } from '../members/members.service.ts';
import { getLeaveYear } from './leave.rules.ts';
import { resolveUserId } from './leaveAccess.rules.ts';
import { emitMemberLeaveChanged } from './leaveEvents.ts';
import {
  deleteEntitlement,
  findBalances,
  lockMembership,
  upsertEntitlement,
} from './leaveBalances.queries.ts';
import type {
  BalanceKey,
  LeaveBalance,
  LeaveBalancePageQuery,
  LeaveBalanceQuery,
} from './leaveBalances.schemas.ts';

function getCurrentLeaveYear(context: MemberContext): number {
  return getLeaveYear(getCompanyToday(context), context.company.leaveYearStartMonth);
}

export async function lockActiveMember(transaction: CompanyScope, userId: string): Promise<void> {
  const { status } = requireFound(await lockMembership(transaction, userId), `userId ${userId}`);
  if (status !== 'active') {
    throw createFieldError('member_not_active', 'userId', `userId ${userId} has status ${status}`);
  }
}

export async function getLeaveBalance(
  context: MemberContext,
  query: LeaveBalanceQuery,
): Promise<LeaveBalance> {
  const userId = resolveUserId(context, query.userId);
  const year = query.year ?? getCurrentLeaveYear(context);
  const [balance] = await findBalances(context, [{ userId, year }]);
  return requireFound(balance, `userId ${userId}`);
}

/** Lists the balances of the active members. */
export async function listLeaveBalances(
  context: MemberContext,
  { year = getCurrentLeaveYear(context), ...query }: LeaveBalancePageQuery,
): Promise<Page<LeaveBalance>> {
  const { items: members, nextCursor } = await listMembers(context, query);
  const keys = members
    .filter(member => member.status === 'active')
    .map(({ userId }) => ({ userId, year }));
  return { items: await findBalances(context, keys), nextCursor };
}

export function setLeaveEntitlement(
  context: MemberContext,
  key: BalanceKey,
  entitledDays: number | null,
): Promise<LeaveBalance> {
  return runInTransaction(context, async transaction => {
    await lockActiveMember(transaction, key.userId);
    if (entitledDays === null) {
      await deleteEntitlement(transaction, key);
    } else {
      await upsertEntitlement(transaction, key, entitledDays);
    }
    emitMemberLeaveChanged(transaction, key.userId);
    return getLeaveBalance(transaction, key);
  });
}
