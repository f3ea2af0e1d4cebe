import { union } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import type { DB } from '../../db/generated/schema.ts';
import { COMPANY_TABLES, type TableSelection } from './companyTables.ts';
import { PAGE_SIZE } from './exportPages.ts';

export type CompanyTableName = keyof typeof COMPANY_TABLES;

type CompanyRow<Name extends CompanyTableName> = Pick<
  Selectable<DB[Name]>,
  (typeof COMPANY_TABLES)[Name]['columns'][number] & keyof Selectable<DB[Name]>
>;

function joinColumns(columns: string[]) {
  return sql.join(columns.map(column => sql.ref(column)));
}

/** Reads the company's rows of a table in keyset pages, and holds no connection between them. */
export async function* readCompanyRows<Name extends CompanyTableName>(
  { db, companyId }: CompanyScope,
  tableName: Name,
): AsyncGenerator<CompanyRow<Name>[]> {
  const { sortKey, columns, pageSize = PAGE_SIZE }: TableSelection = COMPANY_TABLES[tableName];
  let isAfterLastRow = sql`true`;
  for (;;) {
    const { rows } = await sql<CompanyRow<Name>>`
      select ${joinColumns(union(columns, sortKey))} from ${sql.table(tableName)}
      where company_id = ${companyId} and ${isAfterLastRow}
      order by ${joinColumns(sortKey)} limit ${pageSize}
    `.execute(db);
    yield rows;
    const lastRow: Record<string, unknown> | undefined = rows[pageSize - 1];
    if (!lastRow) {
      return;
    }
    isAfterLastRow = sql`(${joinColumns(sortKey)}) > (${sql.join(sortKey.map(column => lastRow[column]))})`;
  }
}
