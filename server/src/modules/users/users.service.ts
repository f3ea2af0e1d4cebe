import { getTimestamp } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import { findActiveMemberships, findProfile, insertUser } from './users.queries.ts';
import type { User } from './users.schemas.ts';

export { findUserByEmail } from './users.queries.ts';

export async function getUser({ db }: AppContext, userId: string): Promise<User> {
  const profile = requireFound(await findProfile(db, userId), `userId ${userId}`);
  return { ...profile, memberships: await findActiveMemberships(db, userId) };
}

/** Returns the new user's id. */
export async function createUser(
  { db, clock }: AppContext,
  values: { email: string; displayName: string; passwordHash: string | null },
): Promise<string> {
  const user = await insertUser(db, { ...values, createdAt: getTimestamp(clock) });
  if (!user) {
    throw createFieldError('email_taken', 'email', 'email belongs to another account');
  }
  return user.id;
}
