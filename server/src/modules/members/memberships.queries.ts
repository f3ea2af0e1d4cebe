import type { CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Company } from '../company/company.schemas.ts';
import type { Member } from './members.schemas.ts';
import type { Role } from './roles.ts';

/** Serialises the membership changes of one company, until the transaction ends. */
export async function lockMemberships({ db, companyId }: CompanyScope): Promise<void> {
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

/** Blocks new memberships of `userId`, and takes `lockMemberships` in each of their companies. */
export async function lockCompaniesOfUser(
  db: Database,
  userId: string,
): Promise<(Company & { role: Role })[]> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  return db
    .selectFrom('companies')
    .innerJoin('memberships', 'companyId', 'companies.id')
    .selectAll('companies')
    .select('role')
    .where(eb => eb.and({ userId, status: 'active' }))
    .orderBy('companies.id')
    .forNoKeyUpdate('companies')
    .execute();
}

export async function findSoleAdminCompanyIds(db: Database, userId: string): Promise<string[]> {
  const admins = db
    .selectFrom('memberships')
    .select('companyId')
    .where(eb => eb.and({ role: 'admin', status: 'active' }));
  const rows = await admins
    .where('companyId', 'in', admins.where('userId', '=', userId))
    .groupBy('companyId')
    .having(eb => eb.fn.countAll(), '=', 1)
    .execute();
  return rows.map(row => row.companyId);
}

/** Adds a member, or makes a removed one active again. */
export async function upsertMembership(
  { db, companyId }: CompanyScope,
  userId: string,
  role: Role,
): Promise<void> {
  await db
    .insertInto('memberships')
    .values({ companyId, userId, role })
    .onConflict(conflict =>
      conflict.columns(['companyId', 'userId']).doUpdateSet({ role, status: 'active' }),
    )
    .execute();
}

export async function updateMembership(
  { db, companyId }: CompanyScope,
  userId: string,
  changes: Partial<Pick<Member, 'role' | 'status'>>,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set(changes)
    .where(eb => eb.and({ companyId, userId }))
    .execute();
}
