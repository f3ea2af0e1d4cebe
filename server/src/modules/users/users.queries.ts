import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Users } from '../../db/generated/schema.ts';
import type { User } from './users.schemas.ts';

export type Account = Pick<Selectable<Users>, 'id' | 'email' | 'passwordHash'>;
type AccountKey = { id: string } | { email: string };

export function findProfile(
  db: Database,
  userId: string,
): Promise<Omit<User, 'memberships' | 'hasPendingInvite'> | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'phone', 'createdAt'])
    .select(eb => [
      eb('passwordHash', 'is not', null).$castTo<boolean>().as('hasPassword'),
      eb
        .exists(eb.selectFrom('passkeys').select('passkeys.id').where('userId', '=', userId))
        .$castTo<boolean>()
        .as('hasPasskey'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function findActiveMemberships(
  db: Database,
  userId: string,
): Promise<User['memberships']> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select('role')
    .selectAll('companies')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('companies.createdAt')
    .execute();
  return rows.map(({ role, ...company }) => ({ companyId: company.id, role, company }));
}

function selectAccount(db: Database, key: AccountKey) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'passwordHash'])
    .where(eb => eb.and(key));
}

export function findAccount(db: Database, key: AccountKey): Promise<Account | undefined> {
  return selectAccount(db, key).executeTakeFirst();
}

export function lockAccount(db: Database, key: AccountKey): Promise<Account | undefined> {
  return selectAccount(db, key).forNoKeyUpdate().executeTakeFirst();
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Returns undefined if the e-mail address is taken. */
export function insertUser(
  db: Database,
  row: Insertable<Users>,
): Promise<{ id: string } | undefined> {
  return db
    .insertInto('users')
    .values(row)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
}
