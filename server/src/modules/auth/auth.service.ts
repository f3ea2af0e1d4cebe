import { hash, verify } from '@node-rs/argon2';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { createSession } from '../sessions/sessions.service.ts';
import { createUser, findUserByEmail, getUser } from '../users/users.service.ts';
import type { AuthResult, SignInInput, SignUpInput } from './auth.schemas.ts';

const SIGN_UP_LIMIT: RateLimit = { name: 'sign_up', maxCount: 1000, windowSeconds: 3600 };
const SIGN_IN_LIMIT: RateLimit = { name: 'sign_in', maxCount: 10, windowSeconds: 900 };

async function buildAuthResult(context: AppContext, userId: string): Promise<AuthResult> {
  return { ...(await createSession(context, userId)), user: await getUser(context, userId) };
}

export async function signUp(
  context: AppContext,
  { password, ...profile }: SignUpInput,
  clientAddress: string,
): Promise<AuthResult> {
  await context.rateLimiter.consume(SIGN_UP_LIMIT, clientAddress);
  const passwordHash = await hash(password);
  return runInTransaction(context, async transaction =>
    buildAuthResult(transaction, await createUser(transaction, { ...profile, passwordHash })),
  );
}

export async function signIn(context: AppContext, input: SignInInput): Promise<AuthResult> {
  await context.rateLimiter.consume(SIGN_IN_LIMIT, input.email);
  const user = await findUserByEmail(context.db, input.email);
  if (!user?.passwordHash || !(await verify(user.passwordHash, input.password))) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  await context.rateLimiter.refund(SIGN_IN_LIMIT, input.email);
  return buildAuthResult(context, user.id);
}
