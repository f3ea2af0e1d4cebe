import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';

/** Makes a company's imports run one after another, so that each sees what the last one stored. */
export async function lockImports({ db, companyId }: CompanyScope): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports:${companyId}`}, 0))`.execute(
    db,
  );
}
