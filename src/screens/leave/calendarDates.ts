import dayjs from 'dayjs';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { addDays, formatDateParts } from '../../utils/dates';

/** ISO 8601 weekdays, from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatWeekday(weekday: number, width: 'short' | 'long'): string {
  // 1 January 2024 was a Monday.
  return formatDateParts(`2024-01-0${weekday}`, { weekday: width });
}

/** "Monday 18 January" */
export function formatLongDate(date: string): string {
  return formatDateParts(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** `month` is `YYYY-MM` text. */
export function shiftMonth(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the weeks of `month` from Monday on. The dates before its first are undefined. */
export function listMonthWeeks(month: string): (string | undefined)[][] {
  const firstDay = dayjs(`${month}-01`);
  const leadingCount = (firstDay.day() + 6) % 7;
  const dates = range(-leadingCount, firstDay.daysInMonth()).map(offset =>
    offset < 0 ? undefined : addDays(`${month}-01`, offset),
  );
  return chunk(dates, WEEKDAYS.length);
}
