import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { acceptInvite } from '../invites/invites.service.ts';
import { createSession } from '../sessions/sessions.service.ts';
import { createUser, findAccount, getUser, lockAccount } from '../users/users.service.ts';
import type { AuthResult, SignInInput, SignUpInput, SignUpProfile } from './auth.schemas.ts';
import { consumeAddressLimit, limitGuesses } from './authLimits.ts';
import { hashPassword, verifyPassword } from './passwordHashes.ts';

export async function startSession(context: AppContext, userId: string): Promise<AuthResult> {
  return { ...(await createSession(context, userId)), user: await getUser(context, userId) };
}

/** Creates the user, joins the company of `inviteCode`, and returns the user's id. */
export async function registerUser(
  transaction: AppContext,
  { inviteCode, ...values }: SignUpProfile & { id?: string; passwordHash?: string },
): Promise<string> {
  const userId = await createUser(transaction, values);
  if (inviteCode) {
    await acceptInvite(transaction, userId, inviteCode);
  }
  return userId;
}

export async function signUp(
  context: AppContext,
  { password, ...profile }: SignUpInput,
  clientAddress: string,
): Promise<AuthResult> {
  await consumeAddressLimit(context, 'signUp', clientAddress);
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async transaction =>
    startSession(transaction, await registerUser(transaction, { ...profile, passwordHash })),
  );
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password do not match an account');
}

export async function signIn(
  context: AppContext,
  { email, password }: SignInInput,
  clientAddress: string,
): Promise<AuthResult> {
  const { id, passwordHash } = await limitGuesses(
    context,
    { secret: 'password', email, clientAddress },
    async () => {
      const account = await findAccount(context.db, { email });
      if (!(await verifyPassword(account?.passwordHash, password)) || !account) {
        throw createCredentialsError();
      }
      return account;
    },
  );
  return runInTransaction(context, async transaction => {
    // A reset may have replaced the password while it was being verified.
    if ((await lockAccount(transaction.db, { id }))?.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    return startSession(transaction, id);
  });
}
