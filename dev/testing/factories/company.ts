import { v4 as generateUuid } from 'uuid';
import { TEST_PASSWORD } from '../../testLogins';

/** Signs up a user who has no company. `renderApp` takes the result. */
export function createTestUser(backend, email = 'nora@example.com') {
  const credentials = { email, password: TEST_PASSWORD };
  const { user } = backend.call({}, 'signUp', {
    signUpInput: { ...credentials, displayName: 'Nora Berg' },
  });
  return {
    backend,
    email,
    userId: user.id,
    signIn: () => backend.call({}, 'signIn', { signInInput: credentials }),
  };
}

export function getMemberships(user) {
  return user.signIn().user.memberships;
}

/** Creates an invitation and returns it with a shared `code`. */
export function createTestInvite(admin, values = {}) {
  const invite = admin.call('createInvite', {
    createInviteInput: { id: generateUuid(), email: 'nora@example.com', role: 'staff', ...values },
  });
  return { ...invite, ...admin.call('createInviteCode', { id: invite.id }) };
}
