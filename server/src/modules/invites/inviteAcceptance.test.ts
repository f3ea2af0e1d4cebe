import { expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import {
  addTestMember,
  createTestCompany,
  createTestUser,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import {
  advanceClock,
  createTestInvite,
  getInviteStatus,
} from '../../../test/factories/invites.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../clock.ts';

const server = setUpTestServer();

async function inviteUser(role = 'staff') {
  const admin = await createTestCompany(server);
  const user = await createTestUser(server);
  return { admin, user, invite: await createTestInvite(admin, { email: user.email, role }) };
}

function postCode(user, code) {
  return user.post('/invites/accept', { code });
}

it('joins the company with the invited role', async () => {
  const { admin, user, invite } = await inviteUser('finance');

  await postCode(user, invite.code);

  expect((await user.get('/me')).body.memberships).toMatchObject([
    { companyId: admin.companyId, role: 'finance' },
  ]);
  expect(await getInviteStatus(admin, invite)).toBe('accepted');
});

it('accepts a code typed in lower case with a space', async () => {
  const { user, invite } = await inviteUser();

  expect((await postCode(user, invite.code.toLowerCase().replace('-', ' '))).status).toBe(200);
});

it('rejects the code from another address', async () => {
  const { invite } = await inviteUser();

  const response = await postCode(await createTestUser(server), invite.code);

  expect(response).toMatchObject({ status: 422, body: { code: 'invite_email_mismatch' } });
});

it('rejects the code of a revoked invitation', async () => {
  const { admin, user, invite } = await inviteUser();

  await admin.post(`/invites/${invite.id}/revoke`);

  expect((await postCode(user, invite.code)).body.code).toBe('invalid_code');
});

it('rejects a shared code once a new one is shared', async () => {
  const { admin, user, invite } = await inviteUser();

  await admin.post(`/invites/${invite.id}/code`);

  expect((await postCode(user, invite.code)).body.code).toBe('invalid_code');
});

it('rejects the code after 7 days', async () => {
  const { user, invite } = await inviteUser();

  const laterUser = await advanceClock(server, user, 7 * DAY_MS);

  expect((await postCode(laterUser, invite.code)).body.code).toBe('invite_expired');
});

it('returns the same response for a retry', async () => {
  const { admin, user, invite } = await inviteUser();
  await postCode(user, invite.code);

  expect((await postCode(user, invite.code)).body).toEqual({
    companyId: admin.companyId,
    role: 'staff',
  });
});

it("rejects a removed member's used code", async () => {
  const { admin, user, invite } = await inviteUser();
  await postCode(user, invite.code);

  await admin.delete(`/members/${user.userId}`);

  expect((await postCode(user, invite.code)).body.code).toBe('invalid_code');
});

it('gives a removed member the role of a new invitation', async () => {
  const admin = await createTestCompany(server);
  const member = await addTestMember(server, admin, 'admin');
  await admin.delete(`/members/${member.userId}`);
  const invite = await createTestInvite(admin, { email: member.email, role: 'staff' });

  await postCode(member, invite.code);

  expect((await member.get('/me')).body.memberships).toMatchObject([{ role: 'staff' }]);
});

it("keeps an active member's role", async () => {
  const { admin, user, invite } = await inviteUser('admin');
  await server.context.db
    .insertInto('memberships')
    .values({ companyId: admin.companyId, userId: user.userId, role: 'staff' })
    .execute();

  await requireSuccess(postCode(user, invite.code));

  expect((await user.get('/me')).body.memberships).toMatchObject([{ role: 'staff' }]);
});

it('returns 429 after ten wrong codes, even for the right one', async () => {
  const { user, invite } = await inviteUser();

  await Promise.all(Array.from({ length: 10 }, () => postCode(user, '00000-00000')));

  expect((await postCode(user, invite.code)).status).toBe(429);
});

it('reports a pending invitation of an address until it expires', async () => {
  const { user } = await inviteUser();
  expect((await user.get('/me')).body.hasPendingInvite).toBe(true);

  const laterUser = await advanceClock(server, user, 7 * DAY_MS);

  expect((await laterUser.get('/me')).body.hasPendingInvite).toBe(false);
});

it('erases an accepted invitation with the account of its address', async () => {
  const { admin, user, invite } = await inviteUser();
  await postCode(user, invite.code);

  await user.delete('/me', { password: TEST_PASSWORD });

  expect((await admin.get('/invites')).body.items).toEqual([]);
});
