import { describe, expect, it, onTestFinished } from 'vitest';
import { generateEmail } from '../../../test/factories/account.ts';
import { createTestCompany, createTestUser } from '../../../test/factories/company.ts';
import { createTestInvite } from '../../../test/factories/invites.ts';
import {
  buildPasskeyReauthentication,
  buildPasskeySignInInput,
  buildPasskeySignUpInput,
  createAuthenticator,
  createPasskeyUser,
} from '../../../test/factories/passkeys.ts';
import { setUpTestServer, startTestServer } from '../../../test/testServer.ts';
import { CHALLENGE_TTL_MS } from '../passkeys/ceremonies.service.ts';

const server = setUpTestServer({
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('FB').join(':'),
});

describe('signing up', () => {
  const requestOptions = values =>
    server.anonymous.post('/auth/passkey/register/options', {
      email: generateEmail(),
      displayName: 'Ada',
      ...values,
    });
  const signUp = input => server.anonymous.post('/auth/passkey/register', input);

  it('creates an account without a password', async () => {
    const response = await signUp(await buildPasskeySignUpInput(server));

    expect(response.body.user).toMatchObject({ hasPassword: false, hasPasskey: true });
  });

  it('joins the company of the invitation code', async () => {
    const admin = await createTestCompany(server);
    const { email, code } = await createTestInvite(admin);

    const user = await createPasskeyUser(server, { email, inviteCode: code });

    expect((await user.get('/company')).body.id).toBe(admin.companyId);
  });

  it('rejects a taken address before a passkey is created', async () => {
    const { email } = await createTestUser(server);

    expect((await requestOptions({ email })).body.code).toBe('email_taken');
  });

  it('rejects a wrong invitation code before a passkey is created', async () => {
    expect((await requestOptions({ inviteCode: 'AAAAA-AAAAA' })).body.code).toBe('invalid_code');
  });

  it("rejects another account's credential", async () => {
    const { authenticator } = await createPasskeyUser(server);

    expect((await signUp(await buildPasskeySignUpInput(server, authenticator))).body.code).toBe(
      'invalid_passkey',
    );
  });

  it.each(['clientDataJSON', 'attestationObject'])('rejects a malformed %s', async field => {
    const input = await buildPasskeySignUpInput(server);
    input.credential.response[field] = 'AAAA';

    expect((await signUp(input)).body.code).toBe('invalid_passkey');
  });
});

describe('signing in', () => {
  const signIn = (input, { anonymous } = server) => anonymous.post('/auth/passkey/assert', input);

  async function buildInput(overrides?) {
    const { authenticator } = await createPasskeyUser(server);
    return buildPasskeySignInInput(server, authenticator, overrides);
  }

  it('signs in the owner of the passkey', async () => {
    const user = await createPasskeyUser(server);

    const response = await signIn(await buildPasskeySignInInput(server, user.authenticator));

    expect(response.body.user.id).toBe(user.userId);
  });

  it('accepts a challenge that another server process issued', async () => {
    const secondServer = await startTestServer(server.context.config);
    onTestFinished(secondServer.stop);

    expect((await signIn(await buildInput(), secondServer)).status).toBe(200);
  });

  it('accepts an assertion once, also from simultaneous requests', async () => {
    const input = await buildInput();

    const responses = await Promise.all([signIn(input), signIn(input), signIn(input)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
  });

  it("accepts the origin of the Android app's certificate", async () => {
    const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

    expect((await signIn(await buildInput({ origin }))).status).toBe(200);
  });

  it.each([{ origin: 'https://other.example' }, { isUserVerified: false }])(
    'rejects an assertion with %j',
    async overrides => {
      expect((await signIn(await buildInput(overrides))).body.code).toBe('invalid_passkey');
    },
  );

  it('rejects an expired challenge', async () => {
    const input = await buildInput();
    server.clock.advance(CHALLENGE_TTL_MS);

    expect((await signIn(input)).body.code).toBe('invalid_passkey');
  });

  it('rejects a signature by another key', async () => {
    const { credential } = await buildInput();
    const otherInput = await buildPasskeySignInInput(server, createAuthenticator());

    const response = await signIn({
      credential: { ...credential, response: otherInput.credential.response },
    });

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('rejects a challenge that was issued for a reauthentication', async () => {
    const { passkey } = await buildPasskeyReauthentication(await createPasskeyUser(server));

    expect((await signIn({ credential: passkey })).body.code).toBe('invalid_passkey');
  });
});
