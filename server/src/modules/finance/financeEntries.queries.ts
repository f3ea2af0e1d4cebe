import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import { isConstraintViolation } from '../../db/databaseErrors.ts';
import { prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { ApiError } from '../../http/apiError.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { DateSchema } from '../../http/schemas.ts';
import type { EntryValues } from './finance.rules.ts';
import {
  FinanceEntrySchema,
  type FinanceEntry,
  type StatementEntry,
  type StatementQuery,
} from './finance.schemas.ts';

const ENTRY_COLUMNS = FinanceEntrySchema.keyof().options;
const StatementCursorSchema = z.tuple([DateSchema, z.int()]);

function selectEntries({ db, companyId }: CompanyScope) {
  return db.selectFrom('financeEntries').select(ENTRY_COLUMNS).where('companyId', '=', companyId);
}

function selectStatementRows(scope: CompanyScope, accountId: string, query: StatementQuery) {
  const lastKey = decodeCursor(query.cursor, StatementCursorSchema);
  let select = selectEntries(scope)
    .select(['sequence', 'changeMinor'])
    .where('accountId', '=', accountId)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(query.limit + 1);
  if (query.from) {
    select = select.where('date', '>=', query.from);
  }
  // A cursor is always the tighter upper bound, and the index scan must start from it.
  if (lastKey) {
    select = select.where(sql<boolean>`(date, sequence) < (${sql.join(lastKey)})`);
  } else if (query.to) {
    select = select.where('date', '<=', query.to);
  }
  return select;
}

/**
 * Lists an account's entries, newest first. The balance after the page's newest entry is the total
 * of the earlier months plus its own month up to that entry; the other rows count back from it.
 */
export async function findStatementPage(
  scope: CompanyScope,
  accountId: string,
  query: StatementQuery,
): Promise<Page<StatementEntry>> {
  const closingBalance = sql`(
    select (
      select coalesce(sum(change_minor), 0) from finance_monthly_totals
      where account_id = ${accountId} and month < newest.month
    ) + (
      select sum(change_minor) from finance_entries
      where company_id = ${scope.companyId} and account_id = ${accountId}
        and date between newest.month and newest.date
        and (date < newest.date or sequence <= newest.sequence)
    )
    from (
      select date, sequence, date_trunc('month', date::timestamp)::date as month
      from page order by date desc, sequence desc limit 1
    ) as newest
  )`;
  const laterChanges = sql`(sum(change_minor) over (order by date desc, sequence desc) - change_minor)`;
  const rows = await scope.db
    .with('page', () => selectStatementRows(scope, accountId, query))
    .selectFrom('page')
    .select([...ENTRY_COLUMNS, 'sequence'])
    .select(sql<number>`(${closingBalance} - ${laterChanges})::bigint`.as('runningBalanceMinor'))
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  const { items, nextCursor } = buildPage(rows, query.limit, row => [row.date, row.sequence]);
  return { items: items.map(({ sequence, ...entry }) => entry), nextCursor };
}

export function findEntry(scope: CompanyScope, entryId: string): Promise<FinanceEntry | undefined> {
  return selectEntries(scope).where('id', '=', entryId).executeTakeFirst();
}

const runCurrencyLock = prepareStatement((db, { companyId }: Placeholders<{ companyId: string }>) =>
  db.selectFrom('companies').select('currency').where('id', '=', companyId).forKeyShare().compile(),
);

/** Returns the company's currency, which then cannot change until the transaction ends. */
export async function lockCurrency({ db, companyId }: CompanyScope): Promise<string | undefined> {
  const [company] = await runCurrencyLock(db, { companyId });
  return company?.currency;
}

type NewEntry = EntryValues & Pick<FinanceEntry, 'userId' | 'createdAt'>;

const runEntryInsert = prepareStatement((db, row: Placeholders<NewEntry & { companyId: string }>) =>
  db.insertInto('financeEntries').values(row).returning(ENTRY_COLUMNS).compile(),
);

export async function insertEntry(
  { db, companyId }: CompanyScope,
  values: NewEntry,
): Promise<FinanceEntry> {
  const [entry] = await runEntryInsert(db, { companyId, ...values }).catch((error: unknown) => {
    if (isConstraintViolation(error, 'finance_entries_opening_unique')) {
      throw new ApiError(
        'opening_balance_exists',
        `accountId ${values.accountId} already has an opening entry`,
      );
    }
    throw error;
  });
  return entry as FinanceEntry;
}

/** Leaves an entry that is already voided as it is. */
export async function markEntryVoided(
  { db, companyId }: CompanyScope,
  entryId: string,
  values: Pick<FinanceEntry, 'voidedBy' | 'voidedAt' | 'voidReason'>,
): Promise<void> {
  await db
    .updateTable('financeEntries')
    .set(values)
    .where('companyId', '=', companyId)
    .where('id', '=', entryId)
    .where('voided', '=', false)
    .execute();
}
