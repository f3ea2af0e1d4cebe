import { expect, it } from 'vitest';
import { addTestMember } from '../../../test/factories/company.ts';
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
const REFETCH_EVENT = { name: 'refetch', payload: { tag: 'Leave' } };

async function listNotifications(member) {
  return (await member.get('/notifications')).body.items;
}

it.each([
  ['approve', { usedDays: 5, pendingDays: 0, remainingDays: 9 }],
  ['reject', { usedDays: 0, pendingDays: 0, remainingDays: 14 }],
  ['cancel', { usedDays: 0, pendingDays: 0, remainingDays: 14 }],
])('%s of 5 pending days gives %o', async (action, expectedBalance) => {
  const { admin, staff } = await createLeaveTeam(server);

  await postLeaveAction(admin, await createTestLeave(staff), action);

  expect(await fetchBalance(staff)).toMatchObject(expectedBalance);
});

it('returns 422 for a rejection with a blank reason', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const { id } = await createTestLeave(staff);

  const { status } = await admin.post(`/leave/requests/${id}/reject`, { decisionReason: ' ' });

  expect(status).toBe(422);
});

it('lets an admin decide their own request', async () => {
  const { admin } = await createLeaveTeam(server);

  const { body } = await postLeaveAction(admin, await createTestLeave(admin), 'approve');

  expect(body).toMatchObject({ status: 'approved', decidedBy: admin.userId });
});

it('keeps one decision when two admins decide at once', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const otherAdmin = await addTestMember(server, admin, 'admin');
  const request = await createTestLeave(staff);

  const responses = await Promise.all([
    postLeaveAction(admin, request, 'approve'),
    postLeaveAction(otherAdmin, request, 'reject'),
  ]);

  const [success, conflict] = responses.toSorted((left, right) => left.status - right.status);
  expect(conflict).toMatchObject({ status: 409, body: { code: 'leave_already_decided' } });
  expect((await staff.get(`/leave/requests/${request.id}`)).body).toMatchObject(success.body);
});

it.each([
  ['UTC', 200],
  ['Pacific/Auckland', 409],
])(
  'at noon UTC on 11 January, cancelling approved leave from 12 January in %s returns %i',
  async (timeZone, expectedStatus) => {
    const { admin, staff } = await createLeaveTeam(server, { timeZone });
    const request = await recordTestLeave(admin, staff, { start: '2027-01-12' });

    expect((await postLeaveAction(staff, request, 'cancel')).status).toBe(expectedStatus);
  },
);

it('cancels a pending request whose dates have passed', async () => {
  const { staff } = await createLeaveTeam(server, { today: '2027-03-01' });

  const { body } = await postLeaveAction(staff, await createTestLeave(staff), 'cancel');

  expect(body).toMatchObject({ status: 'cancelled', cancelledBy: staff.userId });
});

it('returns 409 when a rejected request is cancelled', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const request = await createTestLeave(staff);
  await postLeaveAction(admin, request, 'reject');

  expect((await postLeaveAction(staff, request, 'cancel')).body.code).toBe('leave_not_cancellable');
});

it("cancels only a removed member's pending requests", async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(admin);
  await createTestLeave(staff);
  await recordTestLeave(admin, staff, { start: '2027-02-01', end: '2027-02-02' });

  await admin.delete(`/members/${staff.userId}`);

  const { body: balance } = await admin.get(`/leave/balance?userId=${staff.userId}`);
  expect(balance).toMatchObject({ pendingDays: 0, usedDays: 2 });
  expect((await fetchBalance(admin)).pendingDays).toBe(5);
});

it('notifies the admins of a request', async () => {
  const { admin, staff } = await createLeaveTeam(server);

  const { id } = await createTestLeave(staff);

  expect(await listNotifications(admin)).toMatchObject([
    {
      type: 'leave_requested',
      recordId: id,
      title: '2027-01-18/2027-01-22',
      actorId: staff.userId,
    },
  ]);
});

it.each([
  ['approve', 'leave_approved'],
  ['reject', 'leave_rejected'],
  ['cancel', 'leave_cancelled'],
])('%s notifies the member with %s', async (action, type) => {
  const { admin, staff } = await createLeaveTeam(server);

  await postLeaveAction(admin, await createTestLeave(staff), action);

  expect(await listNotifications(staff)).toMatchObject([{ type, actorId: admin.userId }]);
});

it('emits a change only to the admins and the member concerned', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const adminSocket = await connectSocket(server, admin);
  const staffSocket = await connectSocket(server, staff);
  const colleagueSocket = await connectSocket(server, await addTestMember(server, admin, 'staff'));

  await createTestLeave(staff);

  expect(await adminSocket.getEvents()).toContainEqual(REFETCH_EVENT);
  expect(await staffSocket.getEvents()).toEqual([REFETCH_EVENT]);
  expect(await colleagueSocket.getEvents()).toEqual([]);
});
