import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createLeaveTeam,
  fetchBalance,
  postLeave,
  postLeaveAction,
} from '../../../test/factories/leave.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const requestArbitrary = fc.record({
  type: fc.constantFrom('annual', 'annual', 'annual', 'sick', 'unpaid'),
  startOffset: fc.integer({ min: -20, max: 15 }),
  extraDayCount: fc.integer({ min: 0, max: 9 }),
  startsAtMidday: fc.boolean(),
  endsAtMidday: fc.boolean(),
});
const actionArbitrary = fc.record({
  action: fc.constantFrom('approve', 'approve', 'reject', 'cancel'),
  requestIndex: fc.nat(),
});
const stepsArbitrary = fc.array(fc.oneof(requestArbitrary, actionArbitrary), {
  minLength: 15,
  maxLength: 25,
});

/** Sends requests around `yearStart`, decisions and cancellations. The server may reject any. */
async function runSteps({ admin, staff }, yearStart, steps) {
  const requests = [];
  const getDate = offset => dayjs(yearStart).add(offset, 'day').format('YYYY-MM-DD');
  for (const { action, requestIndex, startOffset, extraDayCount, ...values } of steps) {
    if (!action) {
      const period = { start: getDate(startOffset), end: getDate(startOffset + extraDayCount) };
      const { status, body } = await postLeave(staff, { ...values, ...period });
      expect(status).toBeOneOf([201, 409, 422]);
      requests.push(...(status === 201 ? [body] : []));
    } else if (requests.length > 0) {
      const { status } = await postLeaveAction(
        admin,
        requests[requestIndex % requests.length],
        action,
      );
      expect(status).toBeOneOf([200, 409]);
    }
  }
}

/** Counts annual days date by date, independently of the server's rules. */
function countExpectedDays(requests, status, isInYear) {
  let days = 0;
  for (const request of requests.filter(item => item.type === 'annual' && item.status === status)) {
    for (
      const time = new Date(request.start);
      time <= new Date(request.end);
      time.setUTCDate(time.getUTCDate() + 1)
    ) {
      const date = time.toISOString().slice(0, 10);
      if (isInYear(date) && ![0, 6].includes(time.getUTCDay())) {
        days += date === request.start && request.startsAtMidday ? 0 : 0.5;
        days += date === request.end && request.endsAtMidday ? 0 : 0.5;
      }
    }
  }
  return days;
}

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  'keeps used and pending equal to the days of the matching requests for start month %i',
  async leaveYearStartMonth => {
    const yearStart = `2028-${String(leaveYearStartMonth).padStart(2, '0')}-01`;
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const team = await createLeaveTeam(server, {
        today: yearStart,
        leaveYearStartMonth,
        defaultLeaveDays: 8,
      });

      await runSteps(team, yearStart, steps);

      const requests = (await team.staff.get('/leave/requests')).body.items;
      for (const [year, isInYear] of [
        [2027, date => date < yearStart],
        [2028, date => date >= yearStart],
      ]) {
        const balance = await fetchBalance(team.staff, year);
        expect(balance.usedDays).toBe(countExpectedDays(requests, 'approved', isInYear));
        expect(balance.pendingDays).toBe(countExpectedDays(requests, 'pending', isInYear));
        expect(balance.remainingDays).toBeGreaterThanOrEqual(0);
      }
    });

    await fc.assert(property, { seed: leaveYearStartMonth, numRuns: 3 });
  },
);
