import { buildLeaveInput, createTestLeave } from '../factories/leave.ts';
import { ADMIN_ONLY, EVERY_ROLE } from './roles.ts';

const HOLIDAY_PARAMS = { date: '2027-05-03' };

async function prepareRequest({ caller }, body?) {
  return { params: await createTestLeave(caller), body };
}

export default {
  getLeaveBalance: { allowed: EVERY_ROLE },
  listLeaveBalances: { allowed: ADMIN_ONLY },
  setLeaveEntitlement: {
    allowed: ADMIN_ONLY,
    prepare: ({ caller }) => ({
      params: { userId: caller.userId, year: 2027 },
      body: { entitledDays: 30 },
    }),
  },
  listLeaveRequests: { allowed: EVERY_ROLE },
  listLeaveApprovals: { allowed: ADMIN_ONLY },
  previewLeaveRequest: { allowed: EVERY_ROLE, prepare: () => ({ query: buildLeaveInput() }) },
  createLeaveRequest: { allowed: EVERY_ROLE, prepare: () => ({ body: buildLeaveInput() }) },
  recordLeave: {
    allowed: ADMIN_ONLY,
    prepare: ({ caller }) => ({ params: caller, body: buildLeaveInput() }),
  },
  getLeaveRequest: { allowed: EVERY_ROLE, prepare: prepareRequest },
  approveLeaveRequest: { allowed: ADMIN_ONLY, prepare: prepareRequest },
  rejectLeaveRequest: {
    allowed: ADMIN_ONLY,
    prepare: fixture => prepareRequest(fixture, { decisionReason: 'Stocktake' }),
  },
  cancelLeaveRequest: { allowed: EVERY_ROLE, prepare: prepareRequest },
  getLeaveMonth: { allowed: ADMIN_ONLY, prepare: () => ({ query: { month: '2027-01' } }) },
  getWorkingCalendar: { allowed: EVERY_ROLE, prepare: () => ({ query: { year: 2027 } }) },
  setWorkingWeek: { allowed: ADMIN_ONLY, prepare: () => ({ body: { workingWeekdays: [1, 2] } }) },
  setHoliday: {
    allowed: ADMIN_ONLY,
    prepare: () => ({ params: HOLIDAY_PARAMS, body: { name: 'May Day' } }),
  },
  removeHoliday: { allowed: ADMIN_ONLY, prepare: () => ({ params: HOLIDAY_PARAMS }) },
};
