import { expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { removeTestMember } from '../../../test/factories/company.ts';
import {
  createLeaveTeam,
  createTestLeave,
  fetchBalance,
  postLeaveAction,
  recordTestLeave,
} from '../../../test/factories/leave.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const HOLIDAY_PATH = '/leave/calendar/holidays/2027-01-20';

it("counts the company's working weekdays", async () => {
  const { admin, staff } = await createLeaveTeam(server);

  await requireSuccess(admin.put('/leave/calendar/week', { workingWeekdays: [7, 1, 2] }));

  expect((await createTestLeave(staff, { end: '2027-01-24' })).days).toBe(3);
});

it.each([[[]], [[0]], [[8]]])('returns 422 for the working weekdays %j', async workingWeekdays => {
  const { admin } = await createLeaveTeam(server);

  expect((await admin.put('/leave/calendar/week', { workingWeekdays })).status).toBe(422);
});

it('does not count a holiday', async () => {
  const { admin, staff } = await createLeaveTeam(server);

  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Harbor Day' }));

  expect((await createTestLeave(staff)).days).toBe(4);
});

it('counts the date of a removed holiday', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Harbor Day' }));

  await admin.delete(HOLIDAY_PATH);

  expect((await createTestLeave(staff)).days).toBe(5);
});

it('renames the holiday of a date that already has one', async () => {
  const { admin } = await createLeaveTeam(server);
  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Harbor Day' }));

  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Founders Day' }));

  const { body } = await admin.get('/leave/calendar?year=2027');
  expect(body.holidays).toEqual([{ date: '2027-01-20', name: 'Founders Day' }]);
});

it('keeps the days of an existing request after a calendar change', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const request = await createTestLeave(staff);

  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Harbor Day' }));
  await requireSuccess(admin.put('/leave/calendar/week', { workingWeekdays: [1] }));
  await postLeaveAction(admin, request, 'approve');

  expect((await fetchBalance(staff)).usedDays).toBe(5);
});

it('emits a calendar change to every member', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const { getEvents } = await connectSocket(server, staff);

  await requireSuccess(admin.put(HOLIDAY_PATH, { name: 'Harbor Day' }));

  expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Leave' } }]);
});

it('returns the counted dates that an absence has in the month', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(staff, { start: '2027-01-28', end: '2027-02-02' });

  const { body } = await admin.get('/leave/absences?month=2027-01');

  expect(body.absences).toMatchObject([
    { userId: staff.userId, dates: ['2027-01-28', '2027-01-29'] },
  ]);
});

it('leaves cancelled leave and removed members out of the month', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await postLeaveAction(admin, await createTestLeave(admin), 'cancel');
  await recordTestLeave(admin, staff);
  await removeTestMember(server, staff);

  expect((await admin.get('/leave/absences?month=2027-01')).body.absences).toEqual([]);
});
