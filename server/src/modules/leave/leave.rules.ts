import dayjs from 'dayjs';
import { ApiError } from '../../http/apiError.ts';
import type { LeaveBalance } from './leaveBalances.schemas.ts';
import type { WorkingCalendar } from './leaveCalendar.schemas.ts';
import type {
  LeaveAbsence,
  LeavePreview,
  LeaveRequest,
  LeaveRequestDetail,
} from './leaveRequests.schemas.ts';

const DATE_PATTERN = 'YYYY-MM-DD';

export const DEFAULT_WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
/** The statuses in which a request holds its dates. */
export const BOOKED_STATUSES: readonly LeaveRequest['status'][] = ['pending', 'approved'];

/** Both dates are included. */
export interface DateRange {
  start: string;
  end: string;
}

export interface LeavePeriod extends DateRange {
  startsAtMidday?: boolean;
  endsAtMidday?: boolean;
}

export interface LeaveDay {
  date: string;
  /** 1 or 0.5. */
  days: number;
}

/** What decides whether a member can book a period. */
export interface BookingState {
  calendar: WorkingCalendar;
  bookedPeriods: LeavePeriod[];
  balances: LeaveBalance[];
}

/** A leave year is named by the calendar year in which it starts. */
export function getLeaveYear(date: string, startMonth: number): number {
  return Number(date.slice(0, 4)) - (Number(date.slice(5, 7)) < startMonth ? 1 : 0);
}

export function getYearRange(year: number, startMonth: number): DateRange {
  const start = `${year}-${String(startMonth).padStart(2, '0')}-01`;
  return { start, end: dayjs(start).add(11, 'month').endOf('month').format(DATE_PATTERN) };
}

export function getMonthRange(month: string): DateRange {
  const start = `${month}-01`;
  return { start, end: dayjs(start).endOf('month').format(DATE_PATTERN) };
}

export function countCalendarDays({ start, end }: DateRange): number {
  return Math.round(dayjs(end).diff(start, 'day', true)) + 1;
}

/** Lists the working days of `period`. */
export function listLeaveDays(period: LeavePeriod, calendar: WorkingCalendar): LeaveDay[] {
  const holidayDates = new Set(calendar.holidays.map(holiday => holiday.date));
  const isHalfDay = (date: string) =>
    (date === period.start && period.startsAtMidday) ||
    (date === period.end && period.endsAtMidday);
  return Array.from({ length: countCalendarDays(period) }, (_, index) =>
    dayjs(period.start).add(index, 'day'),
  )
    .filter(day => calendar.workingWeekdays.includes(day.day() || 7))
    .map(day => day.format(DATE_PATTERN))
    .filter(date => !holidayDates.has(date))
    .map(date => ({ date, days: isHalfDay(date) ? 0.5 : 1 }));
}

function sumDays(leaveDays: LeaveDay[]): number {
  return leaveDays.reduce((total, { days }) => total + days, 0);
}

function isInRange(date: string, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

export function sumDaysInRange(leaveDays: LeaveDay[], range: DateRange): number {
  return sumDays(leaveDays.filter(({ date }) => isInRange(date, range)));
}

/** Lists the other members' `absences` that count a date from the start to the end of `request`. */
export function listOtherAbsences(
  request: LeaveRequest,
  absences: LeaveAbsence[],
): LeaveRequestDetail['otherAbsences'] {
  return absences
    .filter(({ userId }) => userId !== request.userId)
    .filter(({ dates }) => dates.some(date => isInRange(date, request)))
    .map(({ id, userId, start, end, status }) => ({ id, userId, start, end, status }));
}

/** Lists the leave years that annual leave touches: at most two, given the limit on its length. */
export function listBalanceYears(
  request: DateRange & Pick<LeaveRequest, 'type'>,
  startMonth: number,
): number[] {
  const dates = request.type === 'annual' ? [request.start, request.end] : [];
  return [...new Set(dates.map(date => getLeaveYear(date, startMonth)))];
}

/** A period that ends at midday does not overlap one that starts at that midday. */
function arePeriodsOverlapping(left: LeavePeriod, right: LeavePeriod): boolean {
  const isBefore = (first: LeavePeriod, second: LeavePeriod) =>
    first.end < second.start ||
    (first.end === second.start && first.endsAtMidday && second.startsAtMidday);
  return !isBefore(left, right) && !isBefore(right, left);
}

export function buildPreview(
  period: LeavePeriod,
  { calendar, bookedPeriods, balances }: BookingState,
): LeavePreview {
  const leaveDays = listLeaveDays(period, calendar);
  return {
    days: sumDays(leaveDays),
    holidays: calendar.holidays,
    hasOverlap: bookedPeriods.some(bookedPeriod => arePeriodsOverlapping(bookedPeriod, period)),
    years: balances
      .map(({ year, start, end, remainingDays }) => ({
        year,
        remainingDays,
        days: sumDaysInRange(leaveDays, { start, end }),
      }))
      .filter(({ days }) => days > 0),
  };
}

export function requireBookable({ days, hasOverlap, years }: LeavePreview): void {
  if (days === 0) {
    throw new ApiError('no_working_days', 'the dates from start to end hold no working day');
  }
  if (hasOverlap) {
    throw new ApiError('leave_overlap', 'start and end overlap pending or approved leave');
  }
  const exceededYear = years.find(year => year.days > year.remainingDays);
  if (exceededYear) {
    const remainingDays = Math.max(0, exceededYear.remainingDays);
    throw new ApiError(
      'not_enough_leave',
      `days ${exceededYear.days} exceeds remainingDays ${remainingDays} in leave year ${exceededYear.year}`,
      { remainingDays, leaveYear: exceededYear.year },
    );
  }
}

export function requirePending({ id, status }: LeaveRequest): void {
  if (status !== 'pending') {
    throw new ApiError('leave_already_decided', `leave request ${id} has status ${status}`);
  }
}

export function isCancellable({ status, start }: LeaveRequest, today: string): boolean {
  return status === 'pending' || (status === 'approved' && start > today);
}

export function requireCancellable(request: LeaveRequest, today: string): void {
  if (!isCancellable(request, today)) {
    const { id, status, start } = request;
    throw new ApiError(
      'leave_not_cancellable',
      `leave request ${id} has status ${status} and start ${start}`,
    );
  }
}
