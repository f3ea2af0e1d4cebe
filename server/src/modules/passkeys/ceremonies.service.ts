// WebAuthn's two ceremonies, registration and assertion, around challenges kept in PostgreSQL.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  COSEALG,
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import { attempt } from 'es-toolkit';
import { getTimestamp, MINUTE_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import type { ChallengePurpose } from '../../db/generated/schema.ts';
import { ApiError } from '../../http/apiError.ts';
import { hashToken } from '../../text/secrets.ts';
import {
  deleteChallenge,
  findCredentialDescriptors,
  findPasskeyByCredentialId,
  insertChallenge,
  updatePasskey,
  type NewPasskey,
  type StoredPasskey,
} from './passkeys.queries.ts';
import type { PasskeyAssertion, PasskeyOptions, PasskeyRegistration } from './passkeys.schemas.ts';
import { PROVIDER_NAMES } from './providerNames.ts';
import { getExpectedOrigins, getRelyingPartyId } from './relyingParty.ts';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

const ALGORITHM_IDS = [COSEALG.ES256, COSEALG.EdDSA, COSEALG.RS256];
/** Verifying the other formats can fetch revocation lists from URLs in the caller's certificates. */
const ATTESTATION_FORMATS = new Set<unknown>(['none', 'packed']);

export function createPasskeyError(): ApiError {
  return new ApiError(
    'invalid_passkey',
    'credential is not a valid response to an unused challenge',
  );
}

function storeChallenge(
  { db, clock }: AppContext,
  purpose: ChallengePurpose,
  userId: string | null,
  challenge: string,
): Promise<void> {
  return insertChallenge(db, {
    challengeHash: hashToken(challenge),
    purpose,
    userId,
    expiresAt: getTimestamp(clock, CHALLENGE_TTL_MS),
  });
}

/** Deletes the challenge that `credential` answers, and returns what it must be verified against. */
async function consumeChallenge(
  { db, clock, config }: AppContext,
  purpose: ChallengePurpose,
  credential: PasskeyRegistration | PasskeyAssertion,
) {
  const [, challenge] = attempt(
    () => decodeClientDataJSON(credential.response.clientDataJSON).challenge,
  );
  if (typeof challenge !== 'string') {
    return undefined;
  }
  const row = await deleteChallenge(
    db,
    { challengeHash: hashToken(challenge), purpose },
    getTimestamp(clock),
  );
  const expectations = {
    expectedChallenge: challenge,
    expectedOrigin: getExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
  };
  return row && { ...row, expectations };
}

export async function createRegistrationOptions(
  context: AppContext,
  purpose: 'sign_up' | 'add_passkey',
  user: { id: string; email: string; displayName: string },
): Promise<PasskeyOptions> {
  const options = await generateRegistrationOptions({
    rpName: 'Firmhand',
    rpID: getRelyingPartyId(context.config),
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_TTL_MS,
    excludeCredentials: await findCredentialDescriptors(context.db, user.id),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  await storeChallenge(context, purpose, user.id, options.challenge);
  return options;
}

/** Returns the passkey to store for the user to whom the challenge was issued, or throws 422. */
export async function verifyRegistration(
  context: AppContext,
  purpose: 'sign_up' | 'add_passkey',
  registration: PasskeyRegistration,
): Promise<NewPasskey> {
  const challenge = await consumeChallenge(context, purpose, registration);
  const [, format] = attempt(() =>
    decodeAttestationObject(isoBase64URL.toBuffer(registration.response.attestationObject)).get(
      'fmt',
    ),
  );
  if (!challenge?.userId || !ATTESTATION_FORMATS.has(format)) {
    throw createPasskeyError();
  }
  const result = await verifyRegistrationResponse({
    ...challenge.expectations,
    response: { ...registration, clientExtensionResults: {} },
    supportedAlgorithmIDs: ALGORITHM_IDS,
  }).catch(() => undefined);
  if (!result?.verified || result.registrationInfo.credential.id !== registration.id) {
    throw createPasskeyError();
  }
  const { credential, aaguid } = result.registrationInfo;
  return {
    userId: challenge.userId,
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey),
    counter: credential.counter,
    providerName: PROVIDER_NAMES[aaguid] ?? null,
    createdAt: getTimestamp(context.clock),
  };
}

export async function createAssertionOptions(
  context: AppContext,
  purpose: 'sign_in' | 'reauthentication',
  userId: string | null,
): Promise<PasskeyOptions> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    timeout: CHALLENGE_TTL_MS,
    userVerification: 'required',
    allowCredentials: userId ? await findCredentialDescriptors(context.db, userId) : [],
  });
  await storeChallenge(context, purpose, userId, options.challenge);
  return options;
}

/** Returns the passkey that made `assertion`, or undefined if the assertion is not valid. */
export async function verifyAssertion(
  context: AppContext,
  purpose: 'sign_in' | 'reauthentication',
  assertion: PasskeyAssertion,
): Promise<StoredPasskey | undefined> {
  const challenge = await consumeChallenge(context, purpose, assertion);
  const passkey = challenge && (await findPasskeyByCredentialId(context.db, assertion.id));
  if (!challenge || !passkey) {
    return undefined;
  }
  const result = await verifyAuthenticationResponse({
    ...challenge.expectations,
    response: { ...assertion, clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(() => undefined);
  if (!result?.verified) {
    return undefined;
  }
  await updatePasskey(context.db, passkey.id, {
    counter: result.authenticationInfo.newCounter,
    lastUsedAt: getTimestamp(context.clock),
  });
  return passkey;
}
