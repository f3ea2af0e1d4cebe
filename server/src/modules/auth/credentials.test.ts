import { describe, expect, it } from 'vitest';
import { createApiClient, requireSuccess } from '../../../scripts/apiClient.ts';
import {
  generateEmail,
  requestEmailChangeCode,
  requestResetCode,
  signIn,
} from '../../../test/factories/account.ts';
import { createTestUser, TEST_PASSWORD } from '../../../test/factories/company.ts';
import {
  buildPasskeyReauthentication,
  createPasskeyUser,
} from '../../../test/factories/passkeys.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

describe('changing the password', () => {
  const newPassword = 'a new password';

  function changePassword(user, reauthentication = { password: TEST_PASSWORD }) {
    return user.post('/me/password', { newPassword, reauthentication });
  }

  it('ends every session except the caller’s', async () => {
    const user = await createTestUser(server);
    const otherSession = createApiClient(
      server.url,
      await requireSuccess(signIn(server, user.email)),
    );

    await changePassword(user);

    expect((await user.get('/me')).status).toBe(200);
    expect((await otherSession.get('/me')).status).toBe(401);
  });

  it('rejects a wrong current password', async () => {
    const response = await changePassword(await createTestUser(server), { password: 'wrong' });

    expect(response.body.code).toBe('reauthentication_failed');
  });

  it('rejects a request without a password or passkey', async () => {
    expect((await changePassword(await createPasskeyUser(server), {})).status).toBe(422);
  });

  it('sets a first password after a passkey assertion', async () => {
    const user = await createPasskeyUser(server);

    await changePassword(user, await buildPasskeyReauthentication(user));

    expect((await signIn(server, user.email, newPassword)).status).toBe(200);
  });

  it("rejects an assertion by another user's passkey", async () => {
    const [user, otherUser] = [await createPasskeyUser(server), await createPasskeyUser(server)];

    const response = await changePassword(
      user,
      await buildPasskeyReauthentication(user, otherUser.authenticator),
    );

    expect(response.body.code).toBe('reauthentication_failed');
  });
});

describe('changing the address', () => {
  function confirmChange(user, code) {
    return user.post('/me/email-change/confirm', { code });
  }

  it('keeps the old address until the code is entered', async () => {
    const user = await createTestUser(server);

    await requestEmailChangeCode(server, user);

    expect((await user.get('/me')).body.email).toBe(user.email);
  });

  it('applies the address to which the entered code was sent', async () => {
    const user = await createTestUser(server);
    const newEmail = generateEmail();
    const code = await requestEmailChangeCode(server, user, newEmail);
    await requestEmailChangeCode(server, user);

    expect((await confirmChange(user, code)).body.email).toBe(newEmail);
  });

  it('notifies the old address', async () => {
    const user = await createTestUser(server);
    const newEmail = generateEmail();

    await confirmChange(user, await requestEmailChangeCode(server, user, newEmail));
    await server.runJobs();

    expect(server.sentMails.find(mail => mail.to === user.email).text).toContain(newEmail);
  });

  it('rejects a wrong password', async () => {
    const user = await createTestUser(server);

    const response = await user.post('/me/email-change', {
      email: generateEmail(),
      reauthentication: { password: 'wrong' },
    });

    expect(response.body.code).toBe('reauthentication_failed');
  });

  it('rejects an address that was taken after the code was sent', async () => {
    const user = await createTestUser(server);
    const email = generateEmail();
    const code = await requestEmailChangeCode(server, user, email);
    await createTestUser(server, { email });

    expect((await confirmChange(user, code)).body.code).toBe('email_taken');
  });

  it('rejects a password reset code', async () => {
    const user = await createTestUser(server);

    expect((await confirmChange(user, await requestResetCode(server, user.email))).body.code).toBe(
      'invalid_code',
    );
  });
});
