import matches from 'lodash/matches';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  BOOKED_STATUSES,
  buildPreview,
  DEFAULT_WORKING_WEEKDAYS,
  getLeaveYear,
  getYearRange,
  isCancellable,
  listBalanceYears,
  listLeaveDays,
  requireBookable,
  requireCancellable,
  requirePending,
  sumDaysInRange,
} from '../../../server/src/modules/leave/leave.rules.ts';
import {
  requireVisible,
  resolveUserId,
} from '../../../server/src/modules/leave/leaveAccess.rules.ts';
import type {
  LeaveBalance,
  LeaveRequest,
  LeaveRequestDetail,
  PreviewLeaveRequestApiArg,
} from '../../../src/state/api/generated/endpoints';
import {
  getCompany,
  getRecord,
  getTimestamp,
  getToday,
  listRecords,
  slicePage,
} from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';

const CALENDAR = { workingWeekdays: DEFAULT_WORKING_WEEKDAYS, holidays: [] };

export function createLeaveHandlers(database: FakeDatabase): FakeHandlers {
  const requests = new Map<string, LeaveRequest>();
  const getRequest = (id: string, caller: FakeCaller) =>
    requireVisible(caller, id, getRecord(requests, id, caller));

  /** Lists the requests that have each defined value of `filter`, earliest first. */
  function listRequests(caller: FakeCaller, filter: Partial<LeaveRequest>): LeaveRequest[] {
    return sortBy(listRecords(requests, caller), 'start', 'id').filter(matches(pickBy(filter)));
  }

  function getBalance(caller: FakeCaller, userId: string, year: number): LeaveBalance {
    const { leaveYearStartMonth, defaultLeaveDays } = getCompany(database, caller.companyId);
    const range = getYearRange(year, leaveYearStartMonth);
    const sumDays = (status: LeaveRequest['status']) =>
      sumBy(listRequests(caller, { userId, status, type: 'annual' }), request =>
        sumDaysInRange(listLeaveDays(request, CALENDAR), range),
      );
    const usedDays = sumDays('approved');
    const pendingDays = sumDays('pending');
    return {
      userId,
      year,
      ...range,
      entitledDays: defaultLeaveDays,
      defaultDays: defaultLeaveDays,
      hasOwnEntitlement: false,
      usedDays,
      pendingDays,
      remainingDays: defaultLeaveDays - usedDays - pendingDays,
    };
  }

  function listBalances(caller: FakeCaller, userId: string, period: PreviewLeaveRequestApiArg) {
    const years = listBalanceYears(
      period,
      getCompany(database, caller.companyId).leaveYearStartMonth,
    );
    return years.map(year => getBalance(caller, userId, year));
  }

  function previewLeaveRequest(period: PreviewLeaveRequestApiArg, caller: FakeCaller) {
    const userId = resolveUserId(caller, period.userId);
    return buildPreview(period, {
      calendar: CALENDAR,
      bookedPeriods: BOOKED_STATUSES.flatMap(status => listRequests(caller, { userId, status })),
      balances: listBalances(caller, userId, period),
    });
  }

  function addDetails(request: LeaveRequest, caller: FakeCaller): LeaveRequestDetail {
    return {
      ...request,
      isCancellable: isCancellable(request, getToday(database, caller)),
      balances: listBalances(caller, request.userId, request),
      otherAbsences: [],
    };
  }

  function saveRequest(request: LeaveRequest, caller: FakeCaller): LeaveRequest {
    requests.set(request.id, request);
    caller.emit('refetch', { tag: 'Leave' });
    return request;
  }

  function decideRequest(id: string, decision: Partial<LeaveRequest>, caller: FakeCaller) {
    const request = getRequest(id, caller);
    requirePending(request);
    return saveRequest({ ...request, ...decision, decidedBy: caller.userId }, caller);
  }

  return {
    previewLeaveRequest,
    getLeaveBalance({ userId, year }, caller) {
      const currentYear = getLeaveYear(
        getToday(database, caller),
        getCompany(database, caller.companyId).leaveYearStartMonth,
      );
      return getBalance(caller, resolveUserId(caller, userId), year ?? currentYear);
    },
    listLeaveRequests(query, caller) {
      const userId = caller.role === 'admin' ? query.userId : resolveUserId(caller, query.userId);
      return slicePage(listRequests(caller, { userId, status: query.status }).reverse(), query);
    },
    listLeaveApprovals(query, caller) {
      const approvals = listRequests(caller, { status: 'pending' }).map(request =>
        addDetails(request, caller),
      );
      return { ...slicePage(approvals, query), totalCount: approvals.length };
    },
    getLeaveRequest: ({ id }, caller) => addDetails(getRequest(id, caller), caller),
    createLeaveRequest({ createLeaveRequestInput: input }, caller) {
      caller.applyOnce(input.id, () => {
        const preview = previewLeaveRequest(input, caller);
        requireBookable(preview);
        const request: LeaveRequest = {
          startsAtMidday: false,
          endsAtMidday: false,
          ...input,
          companyId: caller.companyId,
          userId: caller.userId,
          days: preview.days,
          status: 'pending',
          note: input.note || null,
          decisionReason: null,
          decidedBy: null,
          cancelledBy: null,
          createdAt: getTimestamp(),
        };
        saveRequest(request, caller);
      });
      return getRequest(input.id, caller);
    },
    approveLeaveRequest: ({ id }, caller) => decideRequest(id, { status: 'approved' }, caller),
    rejectLeaveRequest: ({ id, rejectLeaveRequestInput }, caller) =>
      decideRequest(id, { status: 'rejected', ...rejectLeaveRequestInput }, caller),
    cancelLeaveRequest({ id }, caller) {
      const request = getRequest(id, caller);
      requireCancellable(request, getToday(database, caller));
      return saveRequest({ ...request, status: 'cancelled', cancelledBy: caller.userId }, caller);
    },
  };
}
