import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import pg from 'pg';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { createApiClient, requireSuccess } from '../../server/scripts/apiClient.ts';

export { requireSuccess };

export function getEnvironment() {
  return JSON.parse(process.env.TEST_ENVIRONMENT);
}

/** Returns an API client that also carries the sign-in, which `openApp` takes. */
async function authenticate(path, credentials) {
  const { apiUrl } = getEnvironment();
  const authResult = await requireSuccess(
    createApiClient(apiUrl).post(path, { password: TEST_PASSWORD, ...credentials }),
  );
  const { id: userId, email, memberships } = authResult.user;
  const companyId = memberships[0]?.companyId;
  return {
    ...createApiClient(apiUrl, { ...authResult, companyId }),
    authResult,
    userId,
    email,
    companyId,
  };
}

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function signUpUser(displayName = 'Ada Lindqvist') {
  return authenticate('/auth/signup', { email: generateEmail(), displayName });
}

export function signInUser({ email }) {
  return authenticate('/auth/signin', { email });
}

/** Signs in to the seeded company, which only the screenshots have. */
export function signInSeededUser(key) {
  return signInUser(TEST_LOGINS[key]);
}

/** Creates an empty company and returns its admin. */
export async function createTestCompany(values = {}) {
  const user = await signUpUser();
  await requireSuccess(
    user.post('/companies', {
      id: randomUUID(),
      name: 'Test Ltd',
      currency: 'EUR',
      leaveYearStartMonth: 1,
      timeZone: 'UTC',
      ...values,
    }),
  );
  return signInUser(user);
}

export async function runQuery(text, values) {
  const pool = new pg.Pool({ connectionString: getEnvironment().databaseUrl });
  return pool.query(text, values).finally(() => pool.end());
}

export async function addTestMember(admin, role, displayName = 'Ben Okafor') {
  const user = await signUpUser(displayName);
  await runQuery('insert into memberships (company_id, user_id, role) values ($1, $2, $3)', [
    admin.companyId,
    user.userId,
    role,
  ]);
  return signInUser(user);
}

/** Creates a record at `path` with a new id, and returns it. */
export function createRecord(member, path, values) {
  return requireSuccess(member.post(path, { id: randomUUID(), ...values }));
}

/** Waits for a mail to `email` to arrive over SMTP, and returns the latest one. */
export async function waitForMail(email) {
  const findMail = () =>
    readFileSync(getEnvironment().mailFile, 'utf8')
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line))
      .findLast(mail => mail.to === email);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}
