import type { CompanyScope, MemberContext } from '../../context.ts';
import { getMonthRange, getYearRange } from './leave.rules.ts';
import { findAbsences } from './leaveAbsences.queries.ts';
import { emitLeaveSettingsChanged } from './leaveEvents.ts';
import {
  deleteHoliday,
  findWorkingCalendar,
  upsertHoliday,
  upsertWorkingWeek,
} from './leaveCalendar.queries.ts';
import type { Holiday, WorkingCalendar } from './leaveCalendar.schemas.ts';
import type { LeaveMonth } from './leaveRequests.schemas.ts';

export function getWorkingCalendar(scope: CompanyScope, year: number): Promise<WorkingCalendar> {
  return findWorkingCalendar(scope, getYearRange(year, 1));
}

export async function getLeaveMonth(scope: CompanyScope, month: string): Promise<LeaveMonth> {
  const range = getMonthRange(month);
  const [calendar, absences] = await Promise.all([
    findWorkingCalendar(scope, range),
    findAbsences(scope, [range]),
  ]);
  return { ...calendar, absences };
}

export async function setWorkingWeek(context: MemberContext, weekdays: number[]): Promise<void> {
  await upsertWorkingWeek(context, weekdays);
  emitLeaveSettingsChanged(context);
}

export async function setHoliday(context: MemberContext, holiday: Holiday): Promise<void> {
  await upsertHoliday(context, holiday);
  emitLeaveSettingsChanged(context);
}

export async function removeHoliday(context: MemberContext, date: string): Promise<void> {
  await deleteHoliday(context, date);
  emitLeaveSettingsChanged(context);
}
