import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import type { FinanceMonth } from './finance.schemas.ts';
import type { AccountPosition } from './financeInsights.rules.ts';

/** Voided entries count: a month's totals row stays once it has had an entry. */
export async function hasFinanceEntries({ db, companyId }: CompanyScope): Promise<boolean> {
  const { month } = await db
    .selectFrom('financeMonthlyTotals')
    .select(({ fn }) => fn.min<string | null>('month').as('month'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return month !== null;
}

/** Returns the sum of all balances in minor units, archived accounts included. */
export async function getNetBalance({ db, companyId }: CompanyScope): Promise<number> {
  const { balanceMinor } = await db
    .selectFrom('financeAccounts')
    .select(sql<number>`coalesce(sum(balance_minor), 0)::bigint`.as('balanceMinor'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return balanceMinor;
}

/** Returns one row for each `YYYY-MM` of `months`, in ascending order. */
export async function findMonthTotals(
  { db, companyId }: CompanyScope,
  months: string[],
): Promise<FinanceMonth[]> {
  const { rows } = await sql<FinanceMonth>`
    select requested.month, totals.*
    from unnest(${months}::text[]) as requested (month), lateral (
      select
        coalesce(sum(collections_minor), 0)::bigint as collections_minor,
        coalesce(sum(payments_minor), 0)::bigint as payments_minor
      from finance_monthly_totals
      where company_id = ${companyId} and month = to_date(requested.month, 'YYYY-MM')
    ) as totals
    order by requested.month`.execute(db);
  return rows;
}

/** Returns the position of every account with a balance. `startDates` is in descending order. */
export async function findAccountPositions(
  { db, companyId }: CompanyScope,
  startDates: string[],
): Promise<AccountPosition[]> {
  const sums = startDates.map(
    date => sql`coalesce(sum(change_minor) filter (where effective_due_date >= ${date}), 0)`,
  );
  const { rows } = await sql<AccountPosition>`
    select balance_minor, (
      select json_build_array(${sql.join(sums)}) from finance_entries
      where balance_minor > 0 and account_id = finance_accounts.id
        and change_minor > 0 and effective_due_date >= ${startDates.at(-1)}
    ) as recent_debts_minor
    from finance_accounts
    where company_id = ${companyId} and balance_minor <> 0`.execute(db);
  return rows;
}
