import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { requireUsableInvite } from '../invites/invites.service.ts';
import {
  createAssertionOptions,
  createPasskeyError,
  createRegistrationOptions,
  verifyAssertion,
  verifyRegistration,
} from '../passkeys/ceremonies.service.ts';
import type { PasskeyAssertion, PasskeyOptions } from '../passkeys/passkeys.schemas.ts';
import { findPasskeys, storePasskey } from '../passkeys/passkeys.service.ts';
import { lockAccount, requireUnusedEmail } from '../users/users.service.ts';
import type { AuthResult, PasskeySignUpInput, SignUpProfile } from './auth.schemas.ts';
import { registerUser, startSession } from './auth.service.ts';
import { consumeAddressLimit } from './authLimits.ts';

/** Rejects a `profile` that cannot sign up, before the phone stores a passkey for it. */
export async function createSignUpOptions(
  context: AppContext,
  profile: SignUpProfile,
  clientAddress: string,
): Promise<PasskeyOptions> {
  await consumeAddressLimit(context, 'passkeyChallenge', clientAddress);
  await requireUnusedEmail(context, profile.email);
  if (profile.inviteCode) {
    await requireUsableInvite(context, profile.email, profile.inviteCode);
  }
  return createRegistrationOptions(context, 'sign_up', { ...profile, id: randomUUID() });
}

export async function signUpWithPasskey(
  context: AppContext,
  { credential, ...profile }: PasskeySignUpInput,
  clientAddress: string,
): Promise<AuthResult> {
  await consumeAddressLimit(context, 'signUp', clientAddress);
  const passkey = await verifyRegistration(context, 'sign_up', credential);
  return runInTransaction(context, async transaction => {
    await registerUser(transaction, { ...profile, id: passkey.userId });
    await storePasskey(transaction, passkey);
    return startSession(transaction, passkey.userId);
  });
}

/** The options name no account: the phone offers the passkeys that it holds for this server. */
export async function createSignInOptions(
  context: AppContext,
  clientAddress: string,
): Promise<PasskeyOptions> {
  await consumeAddressLimit(context, 'passkeyChallenge', clientAddress);
  return createAssertionOptions(context, 'sign_in', null);
}

export async function signInWithPasskey(
  context: AppContext,
  assertion: PasskeyAssertion,
): Promise<AuthResult> {
  const passkey = await verifyAssertion(context, 'sign_in', assertion);
  if (!passkey) {
    throw createPasskeyError();
  }
  return runInTransaction(context, async transaction => {
    await lockAccount(transaction.db, { id: passkey.userId });
    // A password reset may have removed the passkey while it was being verified.
    const passkeys = await findPasskeys(transaction.db, passkey.userId);
    if (!passkeys.some(({ id }) => id === passkey.id)) {
      throw createPasskeyError();
    }
    return startSession(transaction, passkey.userId);
  });
}
