import { randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess } from '../../scripts/apiClient.ts';

export const TEST_PASSWORD = 'correct horse battery';

/** Signs up a user and returns an API client with that user's details. */
export async function createTestUser(server, values = {}) {
  const email = `${randomUUID()}@example.com`;
  const input = { email, password: TEST_PASSWORD, displayName: 'Test User', ...values };
  const { user, ...tokens } = await requireSuccess(server.anonymous.post('/auth/signup', input));
  return { ...createApiClient(server.url, tokens), ...tokens, userId: user.id, email: user.email };
}

/** Returns `user` as a client that sends `companyId` with every request. */
export function selectCompany(server, user, companyId) {
  const client = createApiClient(server.url, { accessToken: user.accessToken, companyId });
  return { ...user, ...client, companyId };
}

export function buildCompanyInput(values = {}) {
  return {
    id: randomUUID(),
    name: 'Test Ltd',
    currency: 'EUR',
    leaveYearStartMonth: 1,
    timeZone: 'UTC',
    ...values,
  };
}

/** Creates a company and returns its admin's client. */
export async function createTestCompany(server, values = {}) {
  const user = await createTestUser(server);
  const company = await requireSuccess(user.post('/companies', buildCompanyInput(values)));
  return selectCompany(server, user, company.id);
}

/** Adds a member with `role` to the company of `admin` and returns that member's client. */
export async function addTestMember(server, admin, role, values = {}) {
  const user = await createTestUser(server, values);
  await server.context.db
    .insertInto('memberships')
    .values({ companyId: admin.companyId, userId: user.userId, role })
    .execute();
  return selectCompany(server, user, admin.companyId);
}

export async function removeTestMember(server, member) {
  await server.context.db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('companyId', '=', member.companyId)
    .where('userId', '=', member.userId)
    .execute();
}
