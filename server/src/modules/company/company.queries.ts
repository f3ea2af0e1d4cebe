import type { CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Company } from './company.schemas.ts';

export function findCompany({ db, companyId }: CompanyScope): Promise<Company | undefined> {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
}

export function insertCompany(db: Database, company: Company): Promise<Company> {
  return db.insertInto('companies').values(company).returningAll().executeTakeFirstOrThrow();
}

/** Also waits for every transaction that is adding records to the company, and blocks new ones. */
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

/** Invitations go first: that waits for an acceptance in progress, whose membership then goes too. */
export async function deleteInvitesAndMemberships({ db, companyId }: CompanyScope): Promise<void> {
  await db.deleteFrom('invites').where('companyId', '=', companyId).execute();
  await db.deleteFrom('memberships').where('companyId', '=', companyId).execute();
}

/** Every company table cascades from this row. */
export async function deleteCompanyRow({ db, companyId }: CompanyScope): Promise<void> {
  await db.deleteFrom('companies').where('id', '=', companyId).execute();
}
