import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { AccountCodePurpose, AccountCodes } from '../../db/generated/schema.ts';

export async function insertAccountCode(
  db: Database,
  row: Insertable<AccountCodes>,
): Promise<void> {
  await db.insertInto('accountCodes').values(row).execute();
}

export function findAccountCode(
  db: Database,
  key: { userId: string; purpose: AccountCodePurpose; codeHash: Buffer },
  now: string,
): Promise<{ email: string } | undefined> {
  return db
    .selectFrom('accountCodes')
    .select('email')
    .where('userId', '=', key.userId)
    .where('codeHash', '=', key.codeHash)
    .where('purpose', '=', key.purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteAccountCodes(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('accountCodes').where('userId', '=', userId).execute();
}

export async function deleteExpiredAccountCodes(db: Database, now: string): Promise<void> {
  await db.deleteFrom('accountCodes').where('expiresAt', '<=', now).execute();
}
