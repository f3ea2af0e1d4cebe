import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../factories/company.ts';

export default {
  signUp: {
    allowed: 'anyone',
    prepare: () => ({
      body: { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Ada' },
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
  getCurrentUser: { allowed: 'user' },
};
