import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Users } from '../../db/generated/schema.ts';
import type { User } from './users.schemas.ts';

export function findProfile(
  db: Database,
  userId: string,
): Promise<Omit<User, 'memberships'> | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'phone', 'createdAt'])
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

export function findUserByEmail(
  db: Database,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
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
