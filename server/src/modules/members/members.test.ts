import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { requestEmailChangeCode } from '../../../test/factories/account.ts';
import {
  addTestMember,
  createTestCompany,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import { createTestInvite, getInviteStatus } from '../../../test/factories/invites.ts';
import { createLeaveTeam, createTestLeave } from '../../../test/factories/leave.ts';
import { createTestTask } from '../../../test/factories/tasks.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function createTeam(role = 'staff') {
  const admin = await createTestCompany(server);
  const member = await addTestMember(server, admin, role);
  return { admin, member, memberPath: `/members/${member.userId}` };
}

it("lists a membership with its user's name and address", async () => {
  const admin = await createTestCompany(server);
  const { companyId, userId, email } = admin;

  expect((await admin.get('/members')).body.items).toEqual([
    { companyId, userId, email, displayName: 'Test User', role: 'admin', status: 'active' },
  ]);
});

it('hides e-mail addresses from members who are not admins', async () => {
  const { member } = await createTeam('finance');

  expect((await member.get('/members')).body.items).toMatchObject([
    { email: null },
    { email: null },
  ]);
});

describe.each([
  ['demotion', ({ admin, memberPath }) => admin.patch(memberPath, { role: 'finance' })],
  ['removal', ({ admin, memberPath }) => admin.delete(memberPath)],
  ['leaving', ({ member, memberPath }) => member.delete(memberPath)],
  ['transfer', ({ admin, member }) => member.post(`/members/${admin.userId}/transfer-admin`)],
])('losing the admin role by %s', (_, applyChange) => {
  it('applies to the next request', async () => {
    const team = await createTeam('admin');

    await applyChange(team);

    expect((await team.member.get('/invites')).status).toBe(403);
  });

  it("closes the member's socket", async () => {
    const team = await createTeam('admin');
    const { socket } = await connectSocket(server, team.member);

    const [[reason]] = await Promise.all([once(socket, 'disconnect'), applyChange(team)]);

    expect(reason).toBe('io server disconnect');
  });

  it('emits refetch to the other members', async () => {
    const team = await createTeam('admin');
    const { getEvents } = await connectSocket(server, team.admin);

    await applyChange(team);

    expect(await getEvents()).toContainEqual({ name: 'refetch', payload: { tag: 'Members' } });
  });

  it('revokes only the invitations that the member sent or shared', async () => {
    const team = await createTeam('admin');
    const sentInvite = await createTestInvite(team.member);
    const sharedInvite = await createTestInvite(team.admin);
    const otherInvite = await createTestInvite(team.admin);
    await team.member.post(`/invites/${sharedInvite.id}/code`);

    await applyChange(team);

    expect(await getInviteStatus(team.admin, sentInvite)).toBe('revoked');
    expect(await getInviteStatus(team.admin, sharedInvite)).toBe('revoked');
    expect(await getInviteStatus(team.admin, otherInvite)).toBe('pending');
  });
});

it('swaps the roles on a transfer of admin', async () => {
  const { admin, member, memberPath } = await createTeam();

  await admin.post(`${memberPath}/transfer-admin`);

  expect((await member.get('/me')).body.memberships).toMatchObject([{ role: 'admin' }]);
  expect((await admin.get('/me')).body.memberships).toMatchObject([{ role: 'staff' }]);
});

it('returns 404 for a role change of a removed member', async () => {
  const { admin, memberPath } = await createTeam();
  await admin.delete(memberPath);

  expect((await admin.patch(memberPath, { role: 'admin' })).status).toBe(404);
});

describe('removal', () => {
  it('lets staff leave', async () => {
    const { member, memberPath } = await createTeam();

    await member.delete(memberPath);

    expect((await member.get('/me')).body.memberships).toEqual([]);
  });

  it("keeps the member's name in the list", async () => {
    const { admin, member, memberPath } = await createTeam();

    await admin.delete(memberPath);

    expect((await admin.get('/members')).body.items).toContainEqual(
      expect.objectContaining({
        userId: member.userId,
        displayName: 'Test User',
        status: 'removed',
      }),
    );
  });

  it('hides from admins the address that the member takes afterwards', async () => {
    const { admin, member, memberPath } = await createTeam();
    await admin.delete(memberPath);

    const code = await requestEmailChangeCode(server, member);
    await requireSuccess(member.post('/me/email-change/confirm', { code }));

    expect((await admin.get('/members')).body.items).toContainEqual(
      expect.objectContaining({ userId: member.userId, email: null }),
    );
  });

  it('succeeds again on a retry', async () => {
    const { admin, memberPath } = await createTeam();
    await admin.delete(memberPath);

    expect((await admin.delete(memberPath)).status).toBe(204);
  });

  it("cancels the member's pending leave", async () => {
    const { admin, staff } = await createLeaveTeam(server);
    const request = await createTestLeave(staff);

    await admin.delete(`/members/${staff.userId}`);

    expect((await admin.get(`/leave/requests/${request.id}`)).body.status).toBe('cancelled');
  });

  it('revokes an invitation of the address to which the member has changed', async () => {
    const { admin, member, memberPath } = await createTeam();
    const invite = await createTestInvite(admin);
    const code = await requestEmailChangeCode(server, member, invite.email);
    await member.post('/me/email-change/confirm', { code });

    await admin.delete(memberPath);

    expect(await getInviteStatus(admin, invite)).toBe('revoked');
  });

  it('reassigns the tasks of a deleted account', async () => {
    const { admin, member, memberPath } = await createTeam();
    const task = await createTestTask(admin, { assigneeId: member.userId });
    await requireSuccess(member.delete('/me', { password: TEST_PASSWORD }));

    await admin.delete(`${memberPath}?reassignTasksTo=${admin.userId}`);

    expect((await admin.get(`/tasks/${task.id}`)).body.assigneeId).toBe(admin.userId);
  });

  it('reassigns only the open tasks', async () => {
    const { admin, member, memberPath } = await createTeam();
    const openTask = await createTestTask(admin, { assigneeId: member.userId });
    const closedTask = await createTestTask(admin, { assigneeId: member.userId });
    await admin.patch(`/tasks/${closedTask.id}`, { status: 'cancelled' });

    await admin.delete(`${memberPath}?reassignTasksTo=${admin.userId}`);

    expect((await admin.get(`/tasks/${openTask.id}`)).body.assigneeId).toBe(admin.userId);
    expect((await admin.get(`/tasks/${closedTask.id}`)).body.assigneeId).toBe(member.userId);
  });

  it.each([
    ['the removed member', member => member],
    ["another company's member", () => createTestCompany(server)],
  ])('removes nobody when the tasks would go to %s', async (_, getAssignee) => {
    const { admin, member, memberPath } = await createTeam();
    const assignee = await getAssignee(member);

    const response = await admin.delete(`${memberPath}?reassignTasksTo=${assignee.userId}`);

    expect(response).toMatchObject({ status: 422, body: { code: 'member_not_active' } });
    expect((await member.get('/company')).status).toBe(200);
  });
});
