import { expect, it } from 'vitest';
import { generateEmail, signIn } from '../../../test/factories/account.ts';
import {
  createTestCompany,
  createTestUser,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import { createTestInvite } from '../../../test/factories/invites.ts';
import { createPasskeyUser } from '../../../test/factories/passkeys.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

function signUp(values) {
  return server.anonymous.post('/auth/signup', {
    email: generateEmail(),
    password: TEST_PASSWORD,
    displayName: 'Ada',
    ...values,
  });
}

it('signs in whatever the letter case of the address and the spaces around it', async () => {
  const user = await createTestUser(server);

  const response = await signIn(server, ` ${user.email.toUpperCase()} `);

  expect(response.body.user).toMatchObject({
    id: user.userId,
    hasPassword: true,
    hasPasskey: false,
  });
});

it('accepts a password whose accents are encoded differently', async () => {
  const user = await createTestUser(server, { password: 'crème brûlée'.normalize('NFC') });

  expect((await signIn(server, user.email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
});

it('stores the password as an Argon2id hash', async () => {
  const { userId } = await createTestUser(server);

  const row = await server.context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

it('rejects a taken address in another letter case', async () => {
  const user = await createTestUser(server);

  expect((await signUp({ email: user.email.toUpperCase() })).body.code).toBe('email_taken');
});

it.each([7, 257])('rejects a password of %i characters', async length => {
  const response = await signUp({ password: 'x'.repeat(length) });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['password']);
});

it('returns the same error for a wrong password, an unknown address and an account without a password', async () => {
  const emails = [
    (await createTestUser(server)).email,
    generateEmail(),
    (await createPasskeyUser(server)).email,
  ];

  const responses = await Promise.all(emails.map(email => signIn(server, email, 'wrong password')));

  const expectedBody = {
    ...responses[0].body,
    code: 'invalid_credentials',
    requestId: expect.any(String),
  };
  expect(responses.map(({ status, body }) => [status, body])).toEqual(
    Array(3).fill([401, expectedBody]),
  );
});

it('joins the inviting company with the invited role when the sign-up has the code', async () => {
  const admin = await createTestCompany(server);
  const { email, code } = await createTestInvite(admin, { role: 'finance' });

  const { body } = await signUp({ email, inviteCode: code });

  expect(body.user).toMatchObject({
    hasPendingInvite: false,
    memberships: [{ companyId: admin.companyId, role: 'finance' }],
  });
});

it('reports the invitation without joining when the sign-up has no code', async () => {
  const { email } = await createTestInvite(await createTestCompany(server));

  expect((await signUp({ email })).body.user).toMatchObject({
    hasPendingInvite: true,
    memberships: [],
  });
});

it('creates no account when the invitation code is wrong', async () => {
  const email = generateEmail();

  const response = await signUp({ email, inviteCode: 'AAAAA-AAAAA' });

  expect(response.body.code).toBe('invalid_code');
  expect((await signIn(server, email)).status).toBe(401);
});
