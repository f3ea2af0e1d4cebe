import { isLowStock } from '../../../server/src/modules/stock/stock.rules.ts';
import { callHandler } from '../callHandler';
import { WHOLE_LIST } from '../fakeRecords';
import type { FakeDatabase, FakeHandlers } from '../fakeTypes';

export function createHomeHandlers(_database: FakeDatabase, handlers: FakeHandlers): FakeHandlers {
  return {
    getHomeSummary(_, caller) {
      const tasks = callHandler(
        handlers,
        'listTasks',
        { ...WHOLE_LIST, status: 'open', assigneeId: caller.userId },
        caller,
      ).items;
      const { items } = callHandler(handlers, 'listStockItems', WHOLE_LIST, caller);
      const requests =
        caller.role === 'admin'
          ? callHandler(handlers, 'listLeaveRequests', { ...WHOLE_LIST, status: 'pending' }, caller)
              .items
          : null;
      const insights =
        caller.role === 'staff'
          ? null
          : callHandler(handlers, 'getFinanceInsights', undefined, caller);
      return {
        openTaskCount: tasks.length,
        lowStockCount: items.filter(isLowStock).length,
        pendingLeaveCount: requests?.length ?? null,
        nextPendingLeaveStart: requests?.at(-1)?.start ?? null,
        netBalanceMinor: insights && insights.receivableMinor - insights.payableMinor,
      };
    },

    // The fake creates no notifications. A test that needs some assigns these handlers.
    getUnreadCount: () => ({ unreadCount: 0 }),
    listNotifications: () => ({ items: [], nextCursor: null }),
  };
}
