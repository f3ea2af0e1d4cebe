import { expect, it } from 'vitest';
import { removeTestMember } from '../../../test/factories/company.ts';
import {
  buildLeaveInput,
  createLeaveTeam,
  createTestLeave,
  fetchBalance,
  postLeave,
  postLeaveAction,
  recordTestLeave,
} from '../../../test/factories/leave.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

it.each([
  ['Monday to Friday', {}, 5],
  ['Friday to Monday', { start: '2027-01-22', end: '2027-01-25' }, 2],
  ['a past week', { start: '2027-01-04', end: '2027-01-10' }, 5],
  ['midday Monday to midday Friday', { startsAtMidday: true, endsAtMidday: true }, 4],
  ['one morning', { end: '2027-01-18', endsAtMidday: true }, 0.5],
  ['midday Sunday to Friday', { start: '2027-01-17', startsAtMidday: true }, 5],
])('counts the working days of %s', async (_, values, expectedDays) => {
  const { staff } = await createLeaveTeam(server);

  const response = await postLeave(staff, values);

  expect(response).toMatchObject({ status: 201, body: { days: expectedDays, status: 'pending' } });
});

it.each([
  ['an end before the start', { end: '2027-01-17' }, 'end'],
  ['a period of 367 calendar days', { type: 'unpaid', end: '2028-01-19' }, 'end'],
  [
    'one date from midday to midday',
    { end: '2027-01-18', startsAtMidday: true, endsAtMidday: true },
    'end',
  ],
  ['a date that does not exist', { start: '2027-02-30', end: '2027-03-05' }, 'start'],
  ['U+0000 in the note', { note: 'a\0b' }, 'note'],
])('returns 422 for %s', async (_, values, expectedField) => {
  const { staff } = await createLeaveTeam(server);

  expect(await postLeave(staff, values)).toMatchObject({
    status: 422,
    body: { fieldErrors: { [expectedField]: expect.any(String) } },
  });
});

it('returns 422 for a period without a working day', async () => {
  const { staff } = await createLeaveTeam(server);

  const response = await postLeave(staff, { start: '2027-01-16', end: '2027-01-17' });

  expect(response).toMatchObject({ status: 422, body: { code: 'no_working_days' } });
});

it('returns 422 with remainingDays when the days exceed the balance', async () => {
  const { staff } = await createLeaveTeam(server, { defaultLeaveDays: 7 });
  await createTestLeave(staff);

  const response = await postLeave(staff, { start: '2027-02-01', end: '2027-02-03' });

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'not_enough_leave', remainingDays: 2, leaveYear: 2027 },
  });
});

it('checks each leave year of a request against its own balance', async () => {
  const { staff } = await createLeaveTeam(server, { defaultLeaveDays: 5 });
  await createTestLeave(staff);

  const { body } = await postLeave(staff, { start: '2026-12-31', end: '2027-01-01' });

  expect(body).toMatchObject({ remainingDays: 0, leaveYear: 2027 });
});

it('returns 409 for dates that overlap leave of another type', async () => {
  const { staff } = await createLeaveTeam(server);
  await createTestLeave(staff);

  const response = await postLeave(staff, { type: 'sick', start: '2027-01-22', end: '2027-01-25' });

  expect(response).toMatchObject({ status: 409, body: { code: 'leave_overlap' } });
});

it('accepts the afternoon of a date whose morning is booked', async () => {
  const { staff } = await createLeaveTeam(server);
  await createTestLeave(staff, { endsAtMidday: true });

  const { status } = await postLeave(staff, { start: '2027-01-22', startsAtMidday: true });

  expect(status).toBe(201);
});

it.each(['reject', 'cancel'])('frees the dates after %s', async action => {
  const { admin, staff } = await createLeaveTeam(server);
  await postLeaveAction(admin, await createTestLeave(staff), action);

  expect((await postLeave(staff)).status).toBe(201);
});

it('books a replayed request once', async () => {
  const { staff } = await createLeaveTeam(server);
  const request = await createTestLeave(staff);

  const replay = await postLeave(staff, { id: request.id });

  expect(replay).toMatchObject({ status: 200, body: request });
  expect((await fetchBalance(staff)).pendingDays).toBe(5);
});

it('does not let simultaneous requests overdraw a balance', async () => {
  const { staff } = await createLeaveTeam(server, { defaultLeaveDays: 2 });
  const dates = ['18', '19', '20', '21', '22', '25', '26', '27'].map(day => `2027-01-${day}`);

  await Promise.all(dates.map(date => postLeave(staff, { start: date, end: date })));

  expect(await fetchBalance(staff)).toMatchObject({ pendingDays: 2, remainingDays: 0 });
});

it('accepts one of several simultaneous requests for the same dates', async () => {
  const { staff } = await createLeaveTeam(server);

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => postLeave(staff, { type: 'sick' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
});

it("records an admin's entry for a member as approved", async () => {
  const { admin, staff } = await createLeaveTeam(server);

  expect(await recordTestLeave(admin, staff)).toMatchObject({
    userId: staff.userId,
    status: 'approved',
    decidedBy: admin.userId,
  });
});

it('returns 422 when leave is recorded for a removed member', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await removeTestMember(server, staff);

  const response = await admin.post(`/leave/members/${staff.userId}/requests`, buildLeaveInput());

  expect(response).toMatchObject({ status: 422, body: { code: 'member_not_active' } });
});

it('previews the days and the balance of each leave year', async () => {
  const { staff } = await createLeaveTeam(server);
  await createTestLeave(staff);

  const { body } = await staff.get(
    '/leave/preview?type=annual&start=2026-12-28&end=2027-01-05&endsAtMidday=true',
  );

  expect(body).toEqual({
    days: 6.5,
    holidays: [],
    hasOverlap: false,
    years: [
      { year: 2026, days: 4, remainingDays: 14 },
      { year: 2027, days: 2.5, remainingDays: 9 },
    ],
  });
});
