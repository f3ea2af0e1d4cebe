import { once } from 'node:events';
import { expect, it } from 'vitest';
import {
  generateEmail,
  requestEmailChangeCode,
  requestResetCode,
  signIn,
} from '../../../test/factories/account.ts';
import { createTestCompany, createTestUser } from '../../../test/factories/company.ts';
import { createPasskeyUser } from '../../../test/factories/passkeys.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { ACCOUNT_CODE_TTL_MS } from './auth.jobs.ts';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();

function confirmReset(email, code) {
  return server.anonymous.post('/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

async function resetPassword({ email }) {
  return confirmReset(email, await requestResetCode(server, email));
}

it('replaces the password', async () => {
  const user = await createTestUser(server);

  await resetPassword(user);

  expect((await signIn(server, user.email)).status).toBe(401);
  expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
});

it('returns 204 for an unknown address and mails nothing', async () => {
  const email = generateEmail();

  const response = await server.anonymous.post('/auth/password-reset', { email });
  await server.runJobs();

  expect(response.status).toBe(204);
  expect(server.sentMails.map(mail => mail.to)).not.toContain(email);
});

it('ends the other sessions', async () => {
  const user = await createTestUser(server);

  await resetPassword(user);

  expect((await user.get('/me')).status).toBe(401);
});

it("closes the other sessions' sockets", async () => {
  const admin = await createTestCompany(server);
  const { socket } = await connectSocket(server, admin);

  const [[reason]] = await Promise.all([once(socket, 'disconnect'), resetPassword(admin)]);

  expect(reason).toBe('io server disconnect');
});

it('removes the passkeys', async () => {
  const response = await resetPassword(await createPasskeyUser(server));

  expect(response.body.user).toMatchObject({ hasPassword: true, hasPasskey: false });
});

it('accepts the code in lower case and without its hyphen', async () => {
  const { email } = await createTestUser(server);
  const code = await requestResetCode(server, email);

  expect((await confirmReset(email, code.toLowerCase().replace('-', ''))).status).toBe(200);
});

it('accepts a code once, also from simultaneous requests', async () => {
  const { email } = await createTestUser(server);
  const code = await requestResetCode(server, email);

  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

it('keeps a code valid when someone requests another', async () => {
  const { email } = await createTestUser(server);
  const firstCode = await requestResetCode(server, email);
  await requestResetCode(server, email);

  expect((await confirmReset(email, firstCode)).status).toBe(200);
});

it('rejects an expired code', async () => {
  const { email } = await createTestUser(server);
  const code = await requestResetCode(server, email);
  server.clock.advance(ACCOUNT_CODE_TTL_MS);

  expect((await confirmReset(email, code)).body.code).toBe('invalid_code');
});

it("rejects another account's code", async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  const code = await requestResetCode(server, otherUser.email);

  expect((await confirmReset(user.email, code)).body.code).toBe('invalid_code');
});

it('rejects a code that was sent before the address changed', async () => {
  const user = await createTestUser(server);
  const newEmail = generateEmail();
  const resetCode = await requestResetCode(server, user.email);
  await user.post('/me/email-change/confirm', {
    code: await requestEmailChangeCode(server, user, newEmail),
  });

  expect((await confirmReset(newEmail, resetCode)).body.code).toBe('invalid_code');
});
