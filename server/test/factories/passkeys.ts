import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createApiClient, requireSuccess } from '../../scripts/apiClient.ts';
import { generateEmail } from './account.ts';
import { TEST_PASSWORD } from './company.ts';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
const APPLE_AAGUID = Buffer.from('fbfc3007154e4ecc8c0b6e020557d7bd', 'hex');

const encodeBase64Url = bytes => Buffer.from(bytes).toString('base64url');

/** Encodes an ES256 key as RFC 9053 defines it. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const decodeCoordinate = text => new Uint8Array(Buffer.from(text, 'base64url'));
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, decodeCoordinate(x)],
      [-3, decodeCoordinate(y)],
    ]),
  );
}

/** A software authenticator with one passkey. Like a synced passkey, its counter stays 0. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBase64Url(credentialId);

  const buildCredential = response => ({ id, rawId: id, type: 'public-key', response });
  const buildClientData = (type, challenge, origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const buildAuthenticatorData = (rpId, flags, ...credentialData) =>
    Buffer.concat([
      hash('sha256', rpId, 'buffer'),
      Buffer.from([flags, 0, 0, 0, 0]),
      ...credentialData,
    ]);

  return {
    createRegistration({ rp, challenge }) {
      const flags = USER_PRESENT_FLAG + USER_VERIFIED_FLAG + CREDENTIAL_DATA_FLAG;
      const authData = buildAuthenticatorData(
        rp.id,
        flags,
        APPLE_AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(publicKey),
      );
      const attestation = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
      return buildCredential({
        clientDataJSON: encodeBase64Url(
          buildClientData('webauthn.create', challenge, `https://${rp.id}`),
        ),
        attestationObject: encodeBase64Url(isoCBOR.encode(new Map(Object.entries(attestation)))),
      });
    },
    createAssertion(
      { rpId, challenge },
      { origin = `https://${rpId}`, isUserVerified = true } = {},
    ) {
      const clientData = buildClientData('webauthn.get', challenge, origin);
      const authenticatorData = buildAuthenticatorData(
        rpId,
        USER_PRESENT_FLAG + (isUserVerified ? USER_VERIFIED_FLAG : 0),
      );
      const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
      return buildCredential({
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedData, privateKey)),
      });
    },
  };
}

export async function buildPasskeySignUpInput(
  server,
  authenticator = createAuthenticator(),
  values = {},
) {
  const profile = { email: generateEmail(), displayName: 'Test User', ...values };
  const options = await requireSuccess(
    server.anonymous.post('/auth/passkey/register/options', profile),
  );
  return { ...profile, credential: authenticator.createRegistration(options) };
}

/** Signs up a user who has a passkey and no password. */
export async function createPasskeyUser(server, values = {}) {
  const authenticator = createAuthenticator();
  const input = await buildPasskeySignUpInput(server, authenticator, values);
  const { user, ...tokens } = await requireSuccess(
    server.anonymous.post('/auth/passkey/register', input),
  );
  return {
    ...createApiClient(server.url, tokens),
    userId: user.id,
    email: user.email,
    authenticator,
  };
}

export async function buildPasskeySignInInput(server, authenticator, overrides?) {
  const options = await requireSuccess(server.anonymous.post('/auth/passkey/assert/options'));
  return { credential: authenticator.createAssertion(options, overrides) };
}

export async function buildPasskeyReauthentication(user, authenticator = user.authenticator) {
  const options = await requireSuccess(user.post('/me/reauthentication/options'));
  return { passkey: authenticator.createAssertion(options) };
}

export async function buildAddPasskeyInput(user, authenticator = createAuthenticator()) {
  const reauthentication = user.authenticator
    ? await buildPasskeyReauthentication(user)
    : { password: TEST_PASSWORD };
  const options = await requireSuccess(user.post('/me/passkeys/options', reauthentication));
  return { credential: authenticator.createRegistration(options) };
}

export async function addTestPasskey(user) {
  const authenticator = createAuthenticator();
  const passkey = await requireSuccess(
    user.post('/me/passkeys', await buildAddPasskeyInput(user, authenticator)),
  );
  return { ...passkey, authenticator };
}
