import type { CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Company } from './company.schemas.ts';

export function findCompany({ db, companyId }: CompanyScope): Promise<Company | undefined> {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
}

export function insertCompany(db: Database, company: Company): Promise<Company> {
  return db.insertInto('companies').values(company).returningAll().executeTakeFirstOrThrow();
}

/** `FOR UPDATE` conflicts with the `FOR KEY SHARE` lock that each new finance entry takes. */
export function lockCompany({ db, companyId }: CompanyScope): Promise<Company> {
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateCompanyRow(db: Database, { id, ...values }: Company): Promise<void> {
  await db.updateTable('companies').set(values).where('id', '=', id).execute();
}

/** The first delete waits for a concurrent `acceptInvite`, so the second sees its membership. */
export async function deleteInvitesAndMemberships({ db, companyId }: CompanyScope): Promise<void> {
  await db.deleteFrom('invites').where('companyId', '=', companyId).execute();
  await db.deleteFrom('memberships').where('companyId', '=', companyId).execute();
}

/** Every company table cascades from this row. */
export async function deleteCompanyRow({ db, companyId }: CompanyScope): Promise<void> {
  await db.deleteFrom('companies').where('id', '=', companyId).execute();
}
