import { getTimestamp } from '../../clock.ts';
import type { AppContext, UserContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/databaseErrors.ts';
import { createFieldError, requireFound, type ApiError } from '../../http/apiError.ts';
import { hasPendingInvite } from '../invites/invites.service.ts';
import { emitMembersChanged } from '../members/members.service.ts';
import {
  findAccount,
  findActiveMemberships,
  findProfile,
  insertUser,
  updateUser,
} from './users.queries.ts';
import type { UpdateProfileInput, User } from './users.schemas.ts';

export { findAccount, lockAccount, updateUser, type Account } from './users.queries.ts';

function createEmailTakenError(): ApiError {
  return createFieldError('email_taken', 'email', 'email belongs to another account');
}

export async function getUser(context: AppContext, userId: string): Promise<User> {
  const profile = requireFound(await findProfile(context.db, userId), `userId ${userId}`);
  return {
    ...profile,
    hasPendingInvite: await hasPendingInvite(context, profile.email),
    memberships: await findActiveMemberships(context.db, userId),
  };
}

export async function requireUnusedEmail({ db }: AppContext, email: string): Promise<void> {
  if (await findAccount(db, { email })) {
    throw createEmailTakenError();
  }
}

/** Returns the new user's id. */
export async function createUser(
  { db, clock }: AppContext,
  values: { id?: string; email: string; displayName: string; passwordHash?: string },
): Promise<string> {
  const user = await insertUser(db, { ...values, createdAt: getTimestamp(clock) });
  if (!user) {
    throw createEmailTakenError();
  }
  return user.id;
}

export async function updateProfile(
  context: UserContext,
  changes: UpdateProfileInput & { email?: string },
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await updateUser(context.db, context.userId, changes).catch((error: unknown) => {
      throw isConstraintViolation(error, 'users_email_unique') ? createEmailTakenError() : error;
    });
  }
  const user = await getUser(context, context.userId);
  user.memberships.forEach(({ companyId }) => emitMembersChanged({ ...context, companyId }));
  return user;
}
