import { v4 as generateUuid } from 'uuid';
import { ApiError, createFieldError, requireFound } from '../../../server/src/http/apiError.ts';
import type {
  AuthResult,
  Reauthentication,
  User,
} from '../../../src/state/api/generated/endpoints';
import { getTimestamp } from '../fakeRecords';
import type { FakeDatabase, FakeHandlers } from '../fakeTypes';

export function requireReauthentication(
  database: FakeDatabase,
  userId: string,
  { password }: Reauthentication,
): void {
  if (!password || database.users.get(userId)?.password !== password) {
    throw new ApiError('reauthentication_failed', `the credential does not match userId ${userId}`);
  }
}

export function createAccountHandlers(database: FakeDatabase): FakeHandlers {
  function getUser(userId: string): User {
    const { password, ...profile } = requireFound(database.users.get(userId), `userId ${userId}`);
    const memberships = database.memberships
      .filter(membership => membership.userId === userId && membership.status === 'active')
      .map(({ companyId, role }) => ({
        companyId,
        role,
        company: requireFound(database.companies.get(companyId), `companyId ${companyId}`),
      }));
    return {
      ...profile,
      hasPassword: !!password,
      hasPasskey: false,
      hasPendingInvite: false,
      memberships,
    };
  }

  function buildAuthResult(userId: string): AuthResult {
    return { accessToken: generateUuid(), refreshToken: generateUuid(), user: getUser(userId) };
  }

  function findUserByEmail(email: string) {
    return [...database.users.values()].find(user => user.email === email.toLowerCase());
  }

  return {
    signUp({ signUpInput }) {
      if (findUserByEmail(signUpInput.email)) {
        throw createFieldError('email_taken', 'email', 'email belongs to another account');
      }
      const id = generateUuid();
      database.users.set(id, {
        ...signUpInput,
        id,
        email: signUpInput.email.toLowerCase(),
        phone: null,
        createdAt: getTimestamp(),
      });
      return buildAuthResult(id);
    },
    signIn({ signInInput }) {
      const user = findUserByEmail(signInInput.email);
      if (!user || user.password !== signInInput.password) {
        throw new ApiError('invalid_credentials', 'email and password do not match an account');
      }
      return buildAuthResult(user.id);
    },
    signOut: () => null,
    getCurrentUser: (_, { userId }) => getUser(userId),
  };
}
