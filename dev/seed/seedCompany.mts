import { randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess } from '../../server/scripts/apiClient.ts';
import { runQuery } from '../../server/scripts/databases.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';
import { seedArchive } from './archive.mts';
import { seedFinance } from './finance.mts';
import { seedForms } from './forms.mts';
import { seedInvites } from './invites.mts';
import { seedLeave } from './leave.mts';
import { seedNotifications } from './notifications.mts';
import type { SeedTeam } from './seedContext.mts';
import { seedStock } from './stock.mts';
import { seedTasks } from './tasks.mts';

async function createTeam(apiUrl: string, databaseUrl: string): Promise<SeedTeam> {
  const companyId = randomUUID();
  const members = [];
  for (const [key, { role, ...profile }] of Object.entries(TEST_LOGINS)) {
    const { accessToken, user } = await requireSuccess(
      createApiClient(apiUrl).post('/auth/signup', { ...profile, password: TEST_PASSWORD }),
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

/** Creates Harbor Supply, an invented company with a year of history, in an empty database. */
export async function seedCompanyOnce(apiUrl: string, databaseUrl: string): Promise<void> {
  if ((await runQuery(databaseUrl, 'select from users limit 1')).rowCount) {
    return;
  }
  console.log('Seeding Harbor Supply. If this is interrupted, drop the database and start again.');
  const team = await createTeam(apiUrl, databaseUrl);
  await Promise.all(
    [seedStock, seedTasks, seedFinance, seedForms, seedLeave, seedInvites].map(seed => seed(team)),
  );
  // Documents are attached to the records above.
  await seedArchive(team);
  await seedNotifications(team);
}
