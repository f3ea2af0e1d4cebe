import { expect, it } from 'vitest';
import { addTestMember } from '../../../test/factories/company.ts';
import {
  createLeaveTeam,
  createTestLeave,
  postLeaveAction,
  recordTestLeave,
} from '../../../test/factories/leave.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

/** Requests 18, 19 and 20 January, out of order, and records 15 January as approved. */
async function createHistory() {
  const { admin, staff } = await createLeaveTeam(server);
  for (const date of ['2027-01-19', '2027-01-18', '2027-01-20']) {
    await createTestLeave(staff, { start: date, end: date });
  }
  await recordTestLeave(admin, staff, { start: '2027-01-15', end: '2027-01-15' });
  return admin;
}

it.each([
  ['/leave/requests?limit=2', ['20', '19', '18', '15']],
  ['/leave/requests?status=approved', ['15']],
  ['/leave/approvals?limit=2', ['18', '19', '20']],
])('%s lists the days %j to an admin', async (path, expectedDays) => {
  const requests = await fetchAllPages(await createHistory(), path);

  expect(requests.map(({ start }) => start.slice(8))).toEqual(expectedDays);
});

it("leaves approved requests out of Home's pending leave", async () => {
  const admin = await createHistory();

  expect((await admin.get('/home')).body).toMatchObject({
    pendingLeaveCount: 3,
    nextPendingLeaveStart: '2027-01-18',
  });
});

it.each(['staff', 'finance'])('lists only their own requests to %s', async role => {
  const { admin, staff } = await createLeaveTeam(server);
  const caller = await addTestMember(server, admin, role);
  await createTestLeave(staff);
  const ownRequest = await createTestLeave(caller);

  expect((await caller.get('/leave/requests')).body.items).toEqual([ownRequest]);
});

it.each([
  '/leave/requests?',
  '/leave/balance?',
  '/leave/preview?type=sick&start=2027-01-18&end=2027-01-18&',
])("returns 403 to staff for %s with another member's userId", async path => {
  const { admin, staff } = await createLeaveTeam(server);

  expect((await staff.get(`${path}userId=${admin.userId}`)).status).toBe(403);
});

it("returns 404 to staff who read or cancel another member's request", async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const request = await createTestLeave(admin);

  expect((await staff.get(`/leave/requests/${request.id}`)).status).toBe(404);
  expect((await postLeaveAction(staff, request, 'cancel')).status).toBe(404);
});

it("gives an approval the member's balance and the overlapping absences", async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const { id } = await recordTestLeave(admin, admin, { start: '2027-01-21', end: '2027-01-25' });
  await recordTestLeave(admin, admin, { start: '2027-01-26', end: '2027-01-26' });
  await createTestLeave(staff);

  expect((await admin.get('/leave/approvals')).body).toMatchObject({
    totalCount: 1,
    items: [
      {
        balances: [{ userId: staff.userId, remainingDays: 9 }],
        otherAbsences: [{ id, userId: admin.userId }],
      },
    ],
  });
});

it('gives each approval of a page only the absences on its own dates', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const expectedItems = [];
  for (const date of ['2027-01-18', '2027-01-20']) {
    const { id } = await recordTestLeave(admin, admin, { start: date, end: date });
    await createTestLeave(staff, { start: date, end: date });
    expectedItems.push({ start: date, otherAbsences: [{ id }] });
  }

  expect((await admin.get('/leave/approvals')).body.items).toMatchObject(expectedItems);
});

it("keeps others' absences out of a staff member's own request", async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(admin);
  const { id } = await createTestLeave(staff);

  expect((await staff.get(`/leave/requests/${id}`)).body.otherAbsences).toEqual([]);
});
