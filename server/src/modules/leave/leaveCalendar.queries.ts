import type { CompanyScope } from '../../context.ts';
import { DEFAULT_WORKING_WEEKDAYS, type DateRange } from './leave.rules.ts';
import type { Holiday, WorkingCalendar } from './leaveCalendar.schemas.ts';

/** Returns the working weekdays, and the holidays from `start` to `end`. */
export async function findWorkingCalendar(
  { db, companyId }: CompanyScope,
  { start, end }: DateRange,
): Promise<WorkingCalendar> {
  const week = await db
    .selectFrom('leaveWorkingWeeks')
    .select('weekdays')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  const holidays = await db
    .selectFrom('leaveHolidays')
    .select(['date', 'name'])
    .where('companyId', '=', companyId)
    .where(eb => eb.between('date', start, end))
    .orderBy('date')
    .execute();
  return { workingWeekdays: week?.weekdays ?? DEFAULT_WORKING_WEEKDAYS, holidays };
}

export async function upsertWorkingWeek(
  { db, companyId }: CompanyScope,
  weekdays: number[],
): Promise<void> {
  await db
    .insertInto('leaveWorkingWeeks')
    .values({ companyId, weekdays })
    .onConflict(conflict => conflict.column('companyId').doUpdateSet({ weekdays }))
    .execute();
}

export async function upsertHoliday(
  { db, companyId }: CompanyScope,
  { date, name }: Holiday,
): Promise<void> {
  await db
    .insertInto('leaveHolidays')
    .values({ companyId, date, name })
    .onConflict(conflict => conflict.columns(['companyId', 'date']).doUpdateSet({ name }))
    .execute();
}

export async function deleteHoliday({ db, companyId }: CompanyScope, date: string): Promise<void> {
  await db
    .deleteFrom('leaveHolidays')
    .where('companyId', '=', companyId)
    .where('date', '=', date)
    .execute();
}
