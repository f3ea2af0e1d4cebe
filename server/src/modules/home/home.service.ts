import type { MemberContext } from '../../context.ts';
import { getNetBalance } from '../finance/finance.service.ts';
import { getPendingLeaveSummary } from '../leave/leave.service.ts';
import { ADMIN_ROLES, FINANCE_ROLES } from '../members/roles.ts';
import { countLowStockItems } from '../stock/stock.service.ts';
import { countOpenTasks } from '../tasks/tasks.service.ts';
import type { HomeSummary } from './home.schemas.ts';

export async function getHomeSummary(context: MemberContext): Promise<HomeSummary> {
  const [openTaskCount, lowStockCount, pendingLeave, netBalanceMinor] = await Promise.all([
    countOpenTasks(context, context.userId),
    countLowStockItems(context),
    ADMIN_ROLES.includes(context.role) ? getPendingLeaveSummary(context) : null,
    FINANCE_ROLES.includes(context.role) ? getNetBalance(context) : null,
  ]);
  return {
    openTaskCount,
    lowStockCount,
    pendingLeaveCount: pendingLeave?.count ?? null,
    nextPendingLeaveStart: pendingLeave?.nextStart ?? null,
    netBalanceMinor,
  };
}
