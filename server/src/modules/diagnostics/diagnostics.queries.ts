import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { CrashReports } from '../../db/generated/schema.ts';

export async function insertCrashReport(
  db: Database,
  row: Insertable<CrashReports>,
): Promise<void> {
  await db.insertInto('crashReports').values(row).execute();
}

export async function deleteCrashReportsBefore(db: Database, date: string): Promise<void> {
  await db.deleteFrom('crashReports').where('receivedOn', '<', date).execute();
}
