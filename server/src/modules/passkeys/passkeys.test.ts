import { expect, it } from 'vitest';
import { createTestUser, TEST_PASSWORD } from '../../../test/factories/company.ts';
import {
  addTestPasskey,
  buildAddPasskeyInput,
  buildPasskeyReauthentication,
  buildPasskeySignInInput,
  createPasskeyUser,
} from '../../../test/factories/passkeys.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MAX_PASSKEY_COUNT } from './passkeys.schemas.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = setUpTestServer({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

async function listPasskeys(user) {
  return (await user.get('/me/passkeys')).body.items;
}

async function signIn({ authenticator }) {
  return server.anonymous.post(
    '/auth/passkey/assert',
    await buildPasskeySignInInput(server, authenticator),
  );
}

it('lists an added passkey with its provider and last use', async () => {
  const user = await createTestUser(server);

  await signIn(await addTestPasskey(user));

  expect(await listPasskeys(user)).toMatchObject([
    { providerName: 'Apple Passwords', lastUsedAt: expect.any(String) },
  ]);
});

it('issues no challenge for adding a passkey after a wrong password', async () => {
  const user = await createTestUser(server);

  expect((await user.post('/me/passkeys/options', { password: 'wrong' })).status).toBe(403);
});

it('rejects a registration whose challenge was issued to another user', async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

  const response = await user.post('/me/passkeys', await buildAddPasskeyInput(otherUser));

  expect(response.body.code).toBe('invalid_passkey');
});

it('rejects a passkey beyond the limit', async () => {
  const user = await createPasskeyUser(server);
  for (let count = 1; count < MAX_PASSKEY_COUNT; count += 1) {
    await addTestPasskey(user);
  }

  expect((await user.post('/me/passkeys', await buildAddPasskeyInput(user))).status).toBe(422);
});

it('no longer signs in with a removed passkey', async () => {
  const user = await createTestUser(server);
  const passkey = await addTestPasskey(user);

  await user.delete(`/me/passkeys/${passkey.id}`, { password: TEST_PASSWORD });

  expect((await signIn(passkey)).body.code).toBe('invalid_passkey');
});

it('removes no passkey after a wrong password', async () => {
  const user = await createTestUser(server);
  const { id } = await addTestPasskey(user);

  expect((await user.delete(`/me/passkeys/${id}`, { password: 'wrong' })).status).toBe(403);
});

it("returns 404 for another user's passkey", async () => {
  const { id } = await addTestPasskey(await createTestUser(server));
  const otherUser = await createTestUser(server);

  expect((await otherUser.delete(`/me/passkeys/${id}`, { password: TEST_PASSWORD })).status).toBe(
    404,
  );
});

it('rejects removing the last credential', async () => {
  const user = await createPasskeyUser(server);
  const [{ id }] = await listPasskeys(user);

  const response = await user.delete(
    `/me/passkeys/${id}`,
    await buildPasskeyReauthentication(user),
  );

  expect(response.body.code).toBe('last_credential');
});

it('keeps one of two passkeys that are removed at once', async () => {
  const user = await createPasskeyUser(server);
  const { authenticator } = await addTestPasskey(user);
  const passkeys = await listPasskeys(user);
  const reauthentications = [
    await buildPasskeyReauthentication(user),
    await buildPasskeyReauthentication(user, authenticator),
  ];

  await Promise.all(
    passkeys.map(({ id }, index) => user.delete(`/me/passkeys/${id}`, reauthentications[index])),
  );

  expect(await listPasskeys(user)).toHaveLength(1);
});

it("associates the domain's passkeys and links with the iOS app", async () => {
  const appIds = ['TEAM123456.com.firmhand.app'];

  expect((await server.anonymous.get('/.well-known/apple-app-site-association')).body).toEqual({
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/links/*' }] }] },
    webcredentials: { apps: appIds },
  });
});

it("associates the domain's passkeys and links with the Android app", async () => {
  expect((await server.anonymous.get('/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'com.firmhand.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
