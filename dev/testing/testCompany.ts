import { v4 as generateUuid } from 'uuid';
import { createFakeBackend } from '../fakeApi/fakeBackend';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

/**
 * Creates a fake backend with a company that has a member of each role. `call(operationId, args)`
 * runs an operation as that member.
 */
export function createTestCompany(values = {}) {
  const backend = createFakeBackend();
  const companyId = generateUuid();

  function signUpMember({ email, displayName }) {
    const credentials = { email, password: TEST_PASSWORD };
    const { user } = backend.call({}, 'signUp', { signUpInput: { ...credentials, displayName } });
    const identity = { userId: user.id, companyId };
    return {
      ...identity,
      backend,
      call: (operationId, args = {}, file?) => backend.call(identity, operationId, args, file),
      signIn: () => backend.call({}, 'signIn', { signInInput: credentials }),
    };
  }

  const [admin, finance, staff] = [TEST_LOGINS.admin, TEST_LOGINS.finance, TEST_LOGINS.staff].map(
    signUpMember,
  );
  admin.call('createCompany', {
    createCompanyInput: {
      id: companyId,
      name: 'Test Ltd',
      currency: 'EUR',
      leaveYearStartMonth: 1,
      timeZone: 'UTC',
      ...values,
    },
  });
  backend.database.memberships.push(
    { companyId, userId: finance.userId, role: 'finance', status: 'active' },
    { companyId, userId: staff.userId, role: 'staff', status: 'active' },
  );
  return { backend, companyId, admin, finance, staff };
}
