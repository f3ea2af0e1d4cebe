import { minBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { CompanyScope, MemberContext } from '../../context.ts';
import type { Member } from '../members/members.schemas.ts';
import { getYearRange } from './leave.rules.ts';
import type { BalanceKey, LeaveBalance } from './leaveBalances.schemas.ts';

interface BalanceRow
  extends BalanceKey, Pick<LeaveBalance, 'defaultDays' | 'usedDays' | 'pendingDays'> {
  ownDays: number | null;
}

/** Returns the balances in the order of `keys`. A user without a membership has none. */
export async function findBalances(
  { db, companyId, company }: Pick<MemberContext, 'db' | 'companyId' | 'company'>,
  keys: BalanceKey[],
): Promise<LeaveBalance[]> {
  const { rows } = await sql<BalanceRow>`
    select key.user_id, key.year, entitlement.days as own_days, booked.*,
      coalesce((
        select days from leave_past_defaults
        where company_id = ${companyId} and last_year >= key.year
        order by last_year limit 1
      ), ${company.defaultLeaveDays}) as default_days
    from unnest(${keys.map(key => key.userId)}::uuid[], ${keys.map(key => key.year)}::int[])
      with ordinality as key (user_id, year, index)
    join memberships on memberships.company_id = ${companyId} and memberships.user_id = key.user_id
    cross join make_date(key.year, ${company.leaveYearStartMonth}, 1) as year_start
    cross join make_date(key.year + 1, ${company.leaveYearStartMonth}, 1) as next_year_start
    left join leave_entitlements as entitlement
      on entitlement.company_id = ${companyId}
      and (entitlement.user_id, entitlement.year) = (key.user_id, key.year)
    cross join lateral (
      select
        coalesce(sum(leave_days.days) filter (where status = 'approved'), 0) as used_days,
        coalesce(sum(leave_days.days) filter (where status = 'pending'), 0) as pending_days
      from leave_requests as request
      join leave_days on leave_days.request_id = request.id
      where request.company_id = ${companyId}
        and request.user_id = key.user_id
        and request.type = 'annual'
        and request.start < next_year_start and request.end >= year_start
        and leave_days.date >= year_start and leave_days.date < next_year_start
    ) as booked
    order by key.index
  `.execute(db);

  return rows.map(({ ownDays, ...row }) => {
    const entitledDays = ownDays ?? row.defaultDays;
    return {
      ...row,
      ...getYearRange(row.year, company.leaveYearStartMonth),
      entitledDays,
      hasOwnEntitlement: ownDays !== null,
      remainingDays: entitledDays - row.usedDays - row.pendingDays,
    };
  });
}

/** Serialises the writes that check a member's balance or dates, and the member's removal. */
export function lockMembership(
  { db, companyId }: CompanyScope,
  userId: string,
): Promise<Pick<Member, 'status'> | undefined> {
  return db
    .selectFrom('memberships')
    .select('status')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function upsertEntitlement(
  { db, companyId }: CompanyScope,
  key: BalanceKey,
  days: number,
): Promise<void> {
  await db
    .insertInto('leaveEntitlements')
    .values({ companyId, ...key, days })
    .onConflict(conflict => conflict.columns(['companyId', 'userId', 'year']).doUpdateSet({ days }))
    .execute();
}

export async function deleteEntitlement(
  { db, companyId }: CompanyScope,
  key: BalanceKey,
): Promise<void> {
  await db
    .deleteFrom('leaveEntitlements')
    .where(eb => eb.and({ companyId, ...key }))
    .execute();
}

/**
 * Fixes the default of every leave year up to `lastYear` at what it is while the company's value
 * is `companyDays`, and makes later years follow the company's value.
 */
export async function freezePastDefaults(
  { db, companyId }: CompanyScope,
  lastYear: number,
  companyDays: number,
): Promise<void> {
  const deletedRows = await db
    .deleteFrom('leavePastDefaults')
    .where('companyId', '=', companyId)
    .where('lastYear', '>=', lastYear)
    .returning(['lastYear', 'days'])
    .execute();
  const days = minBy(deletedRows, row => row.lastYear)?.days ?? companyDays;
  await db.insertInto('leavePastDefaults').values({ companyId, lastYear, days }).execute();
}
