import { v4 as generateUuid } from 'uuid';
import { ApiError, createFieldError, requireFound } from '../../../server/src/http/apiError.ts';
import { requireNoSoleAdminRole } from '../../../server/src/modules/members/members.rules.ts';
import type {
  AuthResult,
  Reauthentication,
  User,
} from '../../../src/state/api/generated/endpoints';
import { callHandler } from '../callHandler';
import { getCompany, getTimestamp } from '../fakeRecords';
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

export function createAccountHandlers(
  database: FakeDatabase,
  handlers: FakeHandlers,
): FakeHandlers {
  const { users, memberships } = database;
  const getStoredUser = (userId: string) => requireFound(users.get(userId), `userId ${userId}`);

  function getUser(userId: string): User {
    const { password, ...profile } = getStoredUser(userId);
    return {
      ...profile,
      hasPassword: !!password,
      hasPasskey: false,
      hasPendingInvite: false,
      memberships: memberships
        .filter(membership => membership.userId === userId && membership.status === 'active')
        .map(({ companyId, role }) => ({
          companyId,
          role,
          company: getCompany(database, companyId),
        })),
    };
  }

  function buildAuthResult(userId: string): AuthResult {
    return { accessToken: generateUuid(), refreshToken: generateUuid(), user: getUser(userId) };
  }

  function findUserByEmail(email: string) {
    return [...users.values()].find(user => user.email === email.toLowerCase());
  }

  function findSoleAdminCompanyIds(userId: string) {
    const admins = memberships.filter(
      ({ role, status }) => role === 'admin' && status === 'active',
    );
    return admins
      .filter(admin => admin.userId === userId)
      .map(({ companyId }) => companyId)
      .filter(companyId => admins.filter(admin => admin.companyId === companyId).length === 1);
  }

  return {
    signUp({ signUpInput: { inviteCode, ...values } }, caller) {
      if (findUserByEmail(values.email)) {
        throw createFieldError('email_taken', 'email', 'email belongs to another account');
      }
      const id = generateUuid();
      users.set(id, {
        ...values,
        id,
        email: values.email.toLowerCase(),
        phone: null,
        createdAt: getTimestamp(),
      });
      try {
        if (inviteCode) {
          callHandler(
            handlers,
            'acceptInvite',
            { acceptInviteInput: { code: inviteCode } },
            { ...caller, userId: id },
          );
        }
      } catch (error) {
        users.delete(id);
        throw error;
      }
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
    updateProfile({ updateProfileInput }, { userId }) {
      const user = { ...getStoredUser(userId), ...updateProfileInput };
      users.set(userId, { ...user, phone: user.phone || null });
      return getUser(userId);
    },
    changePassword({ changePasswordInput: { newPassword, reauthentication } }, { userId }) {
      requireReauthentication(database, userId, reauthentication);
      getStoredUser(userId).password = newPassword;
    },
    deleteAccount({ reauthentication }, { userId }) {
      requireReauthentication(database, userId, reauthentication);
      requireNoSoleAdminRole(findSoleAdminCompanyIds(userId));
      memberships.splice(0, Infinity, ...memberships.filter(row => row.userId !== userId));
      users.delete(userId);
    },
  };
}
