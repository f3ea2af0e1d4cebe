import type { AppContext, UserContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/apiError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import type { Reauthentication } from '../auth/auth.schemas.ts';
import { requireReauthentication } from '../auth/reauthentication.service.ts';
import { changeAccount } from '../sessions/sessions.service.ts';
import { getUser } from '../users/users.service.ts';
import {
  createAssertionOptions,
  createPasskeyError,
  createRegistrationOptions,
  verifyRegistration,
} from './ceremonies.service.ts';
import {
  deletePasskeys,
  findPasskeys,
  insertPasskey,
  type NewPasskey,
} from './passkeys.queries.ts';
import {
  MAX_PASSKEY_COUNT,
  type Passkey,
  type PasskeyOptions,
  type PasskeyRegistration,
} from './passkeys.schemas.ts';

export { deleteExpiredChallenges, deletePasskeys, findPasskeys } from './passkeys.queries.ts';

const CHALLENGE_LIMIT: RateLimit = { name: 'user_challenge', maxCount: 60, windowSeconds: 900 };

export async function storePasskey({ db }: AppContext, values: NewPasskey): Promise<Passkey> {
  if ((await findPasskeys(db, values.userId)).length >= MAX_PASSKEY_COUNT) {
    throw new ApiError(
      'invalid_passkey',
      `userId ${values.userId} already has ${MAX_PASSKEY_COUNT} passkeys`,
    );
  }
  const passkey = await insertPasskey(db, values);
  if (!passkey) {
    throw new ApiError('invalid_passkey', 'credential is already registered');
  }
  return passkey;
}

export async function createReauthenticationOptions(context: UserContext): Promise<PasskeyOptions> {
  await context.rateLimiter.consume(CHALLENGE_LIMIT, context.userId);
  return createAssertionOptions(context, 'reauthentication', context.userId);
}

/** The challenge in the options carries the reauthentication over to `addPasskey`. */
export async function createAddPasskeyOptions(
  context: UserContext,
  reauthentication: Reauthentication,
): Promise<PasskeyOptions> {
  await context.rateLimiter.consume(CHALLENGE_LIMIT, context.userId);
  await requireReauthentication(context, reauthentication);
  return createRegistrationOptions(context, 'add_passkey', await getUser(context, context.userId));
}

export async function addPasskey(
  context: UserContext,
  registration: PasskeyRegistration,
): Promise<Passkey> {
  const passkey = await verifyRegistration(context, 'add_passkey', registration);
  if (passkey.userId !== context.userId) {
    throw createPasskeyError();
  }
  return changeAccount(context, transaction => storePasskey(transaction, passkey));
}

export async function removePasskey(
  context: UserContext,
  id: string,
  reauthentication: Reauthentication,
): Promise<void> {
  await requireReauthentication(context, reauthentication);
  await changeAccount(context, async ({ db, userId }, account) => {
    const passkeys = await findPasskeys(db, userId);
    requireFound(
      passkeys.find(passkey => passkey.id === id),
      `passkeyId ${id}`,
    );
    if (passkeys.length === 1 && !account.passwordHash) {
      throw new ApiError('last_credential', `passkeyId ${id} is the account's only credential`);
    }
    await deletePasskeys(db, { userId, id });
  });
}
