import { ApiError } from '../../../server/src/http/apiError.ts';
import { isLowStock } from '../../../server/src/modules/stock/stock.rules.ts';
import type {
  FakeCaller,
  FakeDatabase,
  FakeHandlers,
  OperationArgs,
  OperationId,
  OperationResult,
} from '../fakeTypes';

const WHOLE_LIST = { limit: Infinity };

export function createHomeHandlers(_database: FakeDatabase, handlers: FakeHandlers): FakeHandlers {
  function callHandler<Id extends OperationId>(
    operationId: Id,
    args: OperationArgs<Id>,
    caller: FakeCaller,
  ) {
    const handler = handlers[operationId];
    if (!handler) {
      throw new ApiError('service_unavailable', `the fake has no handler for ${operationId}`);
    }
    return handler(args, caller) as OperationResult<Id>;
  }

  return {
    getHomeSummary(_, caller) {
      const tasks = callHandler(
        'listTasks',
        { ...WHOLE_LIST, status: 'open', assigneeId: caller.userId },
        caller,
      ).items;
      const { items } = callHandler('listStockItems', WHOLE_LIST, caller);
      const requests =
        caller.role === 'admin'
          ? callHandler('listLeaveRequests', { ...WHOLE_LIST, status: 'pending' }, caller).items
          : null;
      const insights =
        caller.role === 'staff' ? null : callHandler('getFinanceInsights', undefined, caller);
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
