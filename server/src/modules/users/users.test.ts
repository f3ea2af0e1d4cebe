import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { signIn } from '../../../test/factories/account.ts';
import {
  addTestMember,
  createTestCompany,
  createTestUser,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import {
  buildPasskeyReauthentication,
  buildPasskeySignInInput,
  createPasskeyUser,
} from '../../../test/factories/passkeys.ts';
import { createTestTask } from '../../../test/factories/tasks.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

describe('updating the profile', () => {
  it('changes only the fields that it names', async () => {
    const user = await createTestUser(server, { displayName: 'Ada' });

    const response = await user.patch('/me', { phone: '+46 70 123 45 67' });

    expect(response.body).toMatchObject({ displayName: 'Ada', phone: '+46 70 123 45 67' });
  });

  it('clears the phone with blank text', async () => {
    const user = await createTestUser(server);
    await user.patch('/me', { phone: '123' });

    expect((await user.patch('/me', { phone: ' ' })).body.phone).toBeNull();
  });

  it('does not change the address', async () => {
    const user = await createTestUser(server);

    expect((await user.patch('/me', { email: 'other@example.com' })).body.email).toBe(user.email);
  });

  it('emits refetch to colleagues', async () => {
    const admin = await createTestCompany(server);
    const staff = await addTestMember(server, admin, 'staff');
    const { getEvents } = await connectSocket(server, admin);

    await staff.patch('/me', { displayName: 'Ben' });

    expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Members' } }]);
  });
});

describe('deleting the account', () => {
  const deleteAccount = user => user.delete('/me', { password: TEST_PASSWORD });

  it('ends the session', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('erases the password', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    expect((await signIn(server, user.email)).status).toBe(401);
  });

  it('erases the passkey that confirmed it', async () => {
    const user = await createPasskeyUser(server);

    await user.delete('/me', await buildPasskeyReauthentication(user));

    const input = await buildPasskeySignInInput(server, user.authenticator);
    expect((await server.anonymous.post('/auth/passkey/assert', input)).status).toBe(422);
  });

  it("keeps the user's records", async () => {
    const admin = await createTestCompany(server);
    const staff = await addTestMember(server, admin, 'staff');
    const task = await createTestTask(staff);

    await requireSuccess(deleteAccount(staff));

    expect((await admin.get(`/tasks/${task.id}`)).body.createdBy).toBe(staff.userId);
  });

  it('removes the user from the member list', async () => {
    const admin = await createTestCompany(server);

    await deleteAccount(await addTestMember(server, admin, 'staff'));

    expect((await admin.get('/members')).body.items).toMatchObject([{ userId: admin.userId }]);
  });

  it('names the company of a sole admin and deletes nothing', async () => {
    const admin = await createTestCompany(server);

    const response = await deleteAccount(admin);

    expect(response.body).toMatchObject({ code: 'last_admin', companyIds: [admin.companyId] });
    expect((await admin.get('/company')).status).toBe(200);
  });

  it('keeps one of two admins who delete their accounts at once', async () => {
    const admin = await createTestCompany(server);
    const otherAdmin = await addTestMember(server, admin, 'admin');

    const responses = await Promise.all([admin, otherAdmin].map(deleteAccount));

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});
