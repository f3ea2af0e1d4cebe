import type { CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Company } from './company.schemas.ts';

export function findCompany({ db, companyId }: CompanyScope): Promise<Company | undefined> {
  return db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirst();
}

export function insertCompany(db: Database, company: Company): Promise<Company> {
  return db.insertInto('companies').values(company).returningAll().executeTakeFirstOrThrow();
}
