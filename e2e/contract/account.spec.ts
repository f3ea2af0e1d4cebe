import { TEST_PASSWORD } from '../../dev/testLogins';
import { generateEmail } from '../support/backend';
import { expect, test } from './fixtures';

async function signUp(connect) {
  const anonymous = await connect();
  const credentials = { email: generateEmail(), password: TEST_PASSWORD };
  const user = await connect(
    await anonymous.post('/auth/signup', { ...credentials, displayName: 'Ada' }),
  );
  return { anonymous, credentials, user };
}

test('rejects a second sign-up with one address', async ({ connect }) => {
  const { anonymous, credentials } = await signUp(connect);

  const failure = await anonymous.post('/auth/signup', { ...credentials, displayName: 'Ben' });

  expect(failure).toMatchObject({
    status: 409,
    code: 'email_taken',
    fieldErrors: { email: expect.any(String) },
  });
});

test('updates the named fields of the profile and stores a blank phone as null', async ({
  admin,
}) => {
  expect(await admin.patch('/me', { phone: '' })).toMatchObject({
    displayName: 'Ada',
    phone: null,
    hasPassword: true,
  });
});

test('signs in with a changed password', async ({ connect }) => {
  const { anonymous, credentials, user } = await signUp(connect);

  await user.post('/me/password', {
    newPassword: 'a new password',
    reauthentication: { password: TEST_PASSWORD },
  });

  expect(
    await anonymous.post('/auth/signin', { ...credentials, password: 'a new password' }),
  ).toHaveProperty('accessToken');
});

test('rejects a sign-in to a deleted account', async ({ connect }) => {
  const { anonymous, credentials, user } = await signUp(connect);

  await user.delete('/me', { password: TEST_PASSWORD });

  expect(await anonymous.post('/auth/signin', credentials)).toMatchObject({
    status: 401,
    code: 'invalid_credentials',
  });
});

test('rejects a deletion with a wrong password', async ({ admin }) => {
  expect(await admin.delete('/me', { password: 'wrong' })).toMatchObject({
    status: 403,
    code: 'reauthentication_failed',
  });
});

test("rejects a sole admin's deletion and names the company", async ({ admin }) => {
  expect(await admin.delete('/me', { password: TEST_PASSWORD })).toMatchObject({
    code: 'last_admin',
    companyIds: [admin.companyId],
  });
});
