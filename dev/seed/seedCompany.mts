import { randomUUID } from 'node:crypto';
import { runQuery } from '../../server/scripts/databases.ts';
import { seedArchive } from './archive.mts';
import { seedFinance } from './finance.mts';
import { seedForms } from './forms.mts';
import { seedInvites } from './invites.mts';
import { backdateLeaveRequests, seedLeave } from './leave.mts';
import { backdateNotifications, markOldNotificationsRead } from './notifications.mts';
import { seedStock } from './stock.mts';
import { seedTasks } from './tasks.mts';
import { activateTestLogins, createTeam, deletePartialSeed } from './team.mts';

/**
 * Creates Harbor Supply, an invented company with a year of history, in an empty database or in
 * place of an interrupted seed.
 */
export async function seedCompanyOnce(apiUrl: string, databaseUrl: string): Promise<void> {
  const wasInterrupted = await deletePartialSeed(apiUrl, databaseUrl);
  if (!wasInterrupted && (await runQuery(databaseUrl, 'select from users limit 1')).rowCount) {
    return;
  }
  console.log('Seeding Harbor Supply.');
  const companyId = randomUUID();
  const team = await createTeam(apiUrl, databaseUrl, companyId);
  await Promise.all(
    [seedStock, seedTasks, seedFinance, seedForms, seedLeave, seedInvites].map(seed => seed(team)),
  );
  // Documents are attached to the records above.
  await seedArchive(team);
  await backdateLeaveRequests(databaseUrl, companyId);
  await backdateNotifications(databaseUrl, companyId);
  await markOldNotificationsRead(team);
  await activateTestLogins(databaseUrl);
}
