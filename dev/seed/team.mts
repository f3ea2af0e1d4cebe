// Until the seed is complete, its users have temporary addresses. No test login reaches a partial
// company, so it holds nothing but seed data and can be deleted.
import { createApiClient, requireSuccess } from '../../server/scripts/apiClient.ts';
import { runQuery } from '../../server/scripts/databases.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';
import type { SeedTeam } from './seedContext.mts';

const TEMPORARY_EMAIL_SUFFIX = '.seeding.invalid';
const TEMPORARY_EMAILS = Object.values(TEST_LOGINS).map(
  ({ email }) => email + TEMPORARY_EMAIL_SUFFIX,
);

export async function createTeam(
  apiUrl: string,
  databaseUrl: string,
  companyId: string,
): Promise<SeedTeam> {
  const members = [];
  for (const [key, { role, displayName, email }] of Object.entries(TEST_LOGINS)) {
    const { accessToken, user } = await requireSuccess(
      createApiClient(apiUrl).post('/auth/signup', {
        displayName,
        email: email + TEMPORARY_EMAIL_SUFFIX,
        password: TEST_PASSWORD,
      }),
    );
    const client = createApiClient(apiUrl, { accessToken, companyId });
    if (role === 'admin') {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      await requireSuccess(
        client.post('/companies', {
          id: companyId,
          name: 'Harbor Supply',
          currency: 'EUR',
          leaveYearStartMonth: 1,
          timeZone,
        }),
      );
    } else {
      await runQuery(
        databaseUrl,
        'insert into memberships (company_id, user_id, role) values ($1, $2, $3)',
        [companyId, user.id, role],
      );
    }
    members.push([key, { ...client, userId: user.id }]);
  }
  return Object.fromEntries(members);
}

/** Marks the seed as complete, in one statement. */
export async function activateTestLogins(databaseUrl: string): Promise<void> {
  await runQuery(
    databaseUrl,
    "update users set email = replace(email, $1, '') where email = any($2)",
    [TEMPORARY_EMAIL_SUFFIX, TEMPORARY_EMAILS],
  );
}

/** Deletes the company and users of an interrupted seed. Returns whether there was one. */
export async function deletePartialSeed(apiUrl: string, databaseUrl: string): Promise<boolean> {
  const { rows: admins } = await runQuery(
    databaseUrl,
    `select email, company_id as "companyId"
     from users join memberships on user_id = users.id
     where role = 'admin' and email = any($1)`,
    [TEMPORARY_EMAILS],
  );
  for (const { email, companyId } of admins) {
    // Unlike SQL, the API also removes the uploaded files.
    const password = TEST_PASSWORD;
    const { accessToken } = await requireSuccess(
      createApiClient(apiUrl).post('/auth/signin', { email, password }),
    );
    await requireSuccess(
      createApiClient(apiUrl, { accessToken, companyId }).delete('/company', { password }),
    );
  }
  const { rowCount } = await runQuery(databaseUrl, 'delete from users where email = any($1)', [
    TEMPORARY_EMAILS,
  ]);
  return rowCount !== 0;
}
