import { TEST_PASSWORD } from '../../dev/testLogins';
import { generateEmail } from '../support/backend';
import { expect, test } from './fixtures';

async function inviteUser(admin, connect) {
  const email = generateEmail();
  const authResult = await (
    await connect()
  ).post('/auth/signup', { email, password: TEST_PASSWORD, displayName: 'Ben' });
  const invite = await admin.create('/invites', { email, role: 'finance' });
  const { code } = await admin.post(`/invites/${invite.id}/code`);
  const user = await connect(authResult, admin.companyId);
  return {
    user,
    invite,
    memberPath: `/members/${authResult.user.id}`,
    acceptInvite: () => user.post('/invites/accept', { code }),
  };
}

test('joins with the invited role', async ({ admin, connect }) => {
  const { acceptInvite } = await inviteUser(admin, connect);

  expect(await acceptInvite()).toEqual({ companyId: admin.companyId, role: 'finance' });
  expect(await admin.get('/invites')).toMatchObject({ items: [{ status: 'accepted' }] });
});

test('rejects the code of a revoked invitation', async ({ admin, connect }) => {
  const { invite, acceptInvite } = await inviteUser(admin, connect);

  await admin.post(`/invites/${invite.id}/revoke`);

  expect(await acceptInvite()).toMatchObject({ status: 422, code: 'invalid_code' });
});

test('rejects a second invitation of an address', async ({ admin }) => {
  const input = { email: generateEmail(), role: 'staff' };
  await admin.create('/invites', input);

  expect(await admin.create('/invites', input)).toMatchObject({
    status: 409,
    code: 'invite_already_pending',
  });
});

test('keeps the last admin', async ({ admin }) => {
  expect(await admin.delete(`/members/${admin.userId}`)).toMatchObject({
    code: 'last_admin',
    companyIds: [admin.companyId],
  });
});

test('makes the caller staff on a transfer of admin', async ({ admin, connect }) => {
  const { acceptInvite, memberPath } = await inviteUser(admin, connect);
  await acceptInvite();

  expect(await admin.post(`${memberPath}/transfer-admin`)).toMatchObject({ role: 'admin' });
  expect(await admin.get('/me')).toMatchObject({ memberships: [{ role: 'staff' }] });
});

test('rejects a removed member', async ({ admin, connect }) => {
  const { user, acceptInvite, memberPath } = await inviteUser(admin, connect);
  await acceptInvite();

  await admin.delete(memberPath);

  expect(await user.get('/company')).toMatchObject({ status: 403, code: 'not_a_member' });
});

test('changes the exponent with the currency', async ({ admin }) => {
  expect(await admin.patch('/company', { currency: 'KWD' })).toMatchObject({
    name: 'Test Ltd',
    currencyExponent: 3,
  });
});

test('locks the currency once an entry exists', async ({ admin }) => {
  await admin.create('/finance/accounts', {
    name: 'Cedar',
    kind: 'customer',
    openingBalanceMinor: 100,
  });

  expect(await admin.patch('/company', { currency: 'USD' })).toMatchObject({
    status: 409,
    code: 'currency_locked',
  });
});

test('ends the memberships of a deleted company', async ({ admin }) => {
  await admin.delete('/company', { password: TEST_PASSWORD });

  expect(await admin.get('/me')).toMatchObject({ memberships: [] });
});
