import {
  buildCrashReport,
  generateEmail,
  requestEmailChangeCode,
  requestResetCode,
} from '../factories/account.ts';
import { TEST_PASSWORD } from '../factories/company.ts';
import {
  addTestPasskey,
  buildAddPasskeyInput,
  buildPasskeySignInInput,
  buildPasskeySignUpInput,
} from '../factories/passkeys.ts';

const reauthentication = { password: TEST_PASSWORD };

export default {
  signUp: {
    allowed: 'anyone',
    prepare: () => ({
      body: { email: generateEmail(), password: TEST_PASSWORD, displayName: 'Ada' },
    }),
  },
  signIn: {
    allowed: 'anyone',
    prepare: ({ caller }) => ({ body: { email: caller.email, password: TEST_PASSWORD } }),
  },
  refreshSession: {
    allowed: 'anyone',
    prepare: ({ caller }) => ({ body: { refreshToken: caller.refreshToken } }),
  },
  signOut: { allowed: 'user' },

  createSignUpOptions: {
    allowed: 'anyone',
    prepare: () => ({ body: { email: generateEmail(), displayName: 'Ada' } }),
  },
  signUpWithPasskey: {
    allowed: 'anyone',
    prepare: async ({ server }) => ({ body: await buildPasskeySignUpInput(server) }),
  },
  createSignInOptions: { allowed: 'anyone' },
  signInWithPasskey: {
    allowed: 'anyone',
    async prepare({ server, caller }) {
      const { authenticator } = await addTestPasskey(caller);
      return { body: await buildPasskeySignInInput(server, authenticator) };
    },
  },
  getAppleAssociation: { allowed: 'anyone' },
  getAssetLinks: { allowed: 'anyone' },

  requestPasswordReset: {
    allowed: 'anyone',
    prepare: ({ caller }) => ({ body: { email: caller.email } }),
  },
  confirmPasswordReset: {
    allowed: 'anyone',
    prepare: async ({ server, caller: { email } }) => ({
      body: { email, code: await requestResetCode(server, email), password: TEST_PASSWORD },
    }),
  },

  getCurrentUser: { allowed: 'user' },
  updateProfile: { allowed: 'user', prepare: () => ({ body: { displayName: 'Ada' } }) },
  deleteAccount: { allowed: 'user', prepare: () => ({ body: reauthentication }) },
  changePassword: {
    allowed: 'user',
    prepare: () => ({ body: { newPassword: 'another password', reauthentication } }),
  },
  requestEmailChange: {
    allowed: 'user',
    prepare: () => ({ body: { email: generateEmail(), reauthentication } }),
  },
  confirmEmailChange: {
    allowed: 'user',
    prepare: async ({ server, caller }) => ({
      body: { code: await requestEmailChangeCode(server, caller) },
    }),
  },

  createReauthenticationOptions: { allowed: 'user' },
  listPasskeys: { allowed: 'user' },
  createAddPasskeyOptions: { allowed: 'user', prepare: () => ({ body: reauthentication }) },
  addPasskey: {
    allowed: 'user',
    prepare: async ({ caller }) => ({ body: await buildAddPasskeyInput(caller) }),
  },
  removePasskey: {
    allowed: 'user',
    prepare: async ({ caller }) => ({
      params: await addTestPasskey(caller),
      body: reauthentication,
    }),
  },

  createCrashReport: { allowed: 'anyone', prepare: () => ({ body: buildCrashReport() }) },
};
