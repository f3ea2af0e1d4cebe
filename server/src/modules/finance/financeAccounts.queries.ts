import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import { PREPARED, prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { matchSearch } from '../../db/search.ts';
import { buildPage, decodeCursor, TextCursorSchema, type Page } from '../../http/pagination.ts';
import { buildSearchText } from '../../text/searchText.ts';
import {
  CurrentAccountSchema,
  type CurrentAccount,
  type CurrentAccountDetail,
  type CurrentAccountQuery,
} from './finance.schemas.ts';

export const ACCOUNT_COLUMNS = CurrentAccountSchema.keyof().options;

type AccountValues = Omit<CurrentAccount, 'id' | 'companyId' | 'balanceMinor'>;

export function buildAccountSearchText({ name, taxId, phone }: AccountValues): string {
  return buildSearchText(name, taxId, phone, phone?.replace(/\D/g, ''));
}

function selectAccounts({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('financeAccounts')
    .select(ACCOUNT_COLUMNS)
    .where('companyId', '=', companyId);
}

/** The part of an account's balance that its debts due from `today` on do not cover. */
function buildOverdueAmount(today: string) {
  return sql<number>`greatest(0, balance_minor - (
    select coalesce(sum(change_minor), 0)::bigint from finance_entries
    where account_id = finance_accounts.id and change_minor > 0 and effective_due_date >= ${today}
  ))`;
}

export async function findAccountPage(
  scope: CompanyScope,
  query: Omit<CurrentAccountQuery, 'overdue'> & { overdueOn?: string },
): Promise<Page<CurrentAccount>> {
  const lastKey = decodeCursor(query.cursor, TextCursorSchema);
  let select = selectAccounts(scope)
    .where('archived', '=', query.archived ?? false)
    .where(matchSearch('searchText', query.search))
    .orderBy('searchText')
    .orderBy('id')
    .limit(query.limit + 1)
    .$if(!query.search, builder => builder.modifyEnd(PREPARED));
  if (query.kind) {
    select = select.where('kind', 'in', [query.kind, 'both']);
  }
  if (query.overdueOn) {
    select = select
      .where('balanceMinor', '>', 0)
      .where(buildOverdueAmount(query.overdueOn), '>', 0);
  }
  if (lastKey) {
    select = select.where(sql<boolean>`(search_text, id) > (${sql.join(lastKey)})`);
  }
  const getSortKey = (account: CurrentAccount) => [buildAccountSearchText(account), account.id];
  return buildPage(await select.execute(), query.limit, getSortKey);
}

export function findTopDebtors(scope: CompanyScope, limit: number): Promise<CurrentAccount[]> {
  return selectAccounts(scope)
    .where('balanceMinor', '>', 0)
    .orderBy('balanceMinor', 'desc')
    .orderBy('searchText')
    .limit(limit)
    .execute();
}

export function findAccount(
  scope: CompanyScope,
  accountId: string,
): Promise<CurrentAccount | undefined> {
  return selectAccounts(scope).where('id', '=', accountId).executeTakeFirst();
}

export function findAccountDetail(
  scope: CompanyScope,
  accountId: string,
  today: string,
): Promise<CurrentAccountDetail | undefined> {
  return selectAccounts(scope)
    .select([
      buildOverdueAmount(today).as('overdueMinor'),
      sql<boolean>`exists (select from finance_monthly_totals where account_id = ${accountId})`.as(
        'hasEntries',
      ),
      sql<boolean>`exists (
        select from finance_entries where account_id = ${accountId} and type = 'opening' and not voided
      )`.as('hasOpeningBalance'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirst();
}

const runAccountLock = prepareStatement(
  (db, key: Placeholders<Pick<CurrentAccount, 'companyId' | 'id'>>) =>
    db
      .selectFrom('financeAccounts')
      .select(ACCOUNT_COLUMNS)
      .where(eb => eb.and(key))
      .forNoKeyUpdate()
      .compile(),
);

export async function lockAccount(
  { db, companyId }: CompanyScope,
  accountId: string,
): Promise<CurrentAccount | undefined> {
  const [account] = await runAccountLock(db, { companyId, id: accountId });
  return account;
}

export function insertAccount(
  { db, companyId }: CompanyScope,
  id: string,
  values: AccountValues,
): Promise<CurrentAccount> {
  return db
    .insertInto('financeAccounts')
    .values({ id, companyId, ...values, searchText: buildAccountSearchText(values) })
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateAccount(
  { db, companyId }: CompanyScope,
  accountId: string,
  values: AccountValues,
): Promise<CurrentAccount> {
  return db
    .updateTable('financeAccounts')
    .set({ ...values, searchText: buildAccountSearchText(values) })
    .where('companyId', '=', companyId)
    .where('id', '=', accountId)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteAccount(
  { db, companyId }: CompanyScope,
  accountId: string,
): Promise<void> {
  await db
    .deleteFrom('financeAccounts')
    .where('companyId', '=', companyId)
    .where('id', '=', accountId)
    .execute();
}
