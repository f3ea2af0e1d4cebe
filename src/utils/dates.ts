import dayjs from 'dayjs';
import memoize from 'lodash/memoize';
import { resolveTimeZone } from './timeZones';

// A date is `YYYY-MM-DD` text, and a timestamp is ISO 8601 text.
export const DATE_PATTERN = 'YYYY-MM-DD';

const getDateFormat = memoize(
  (options: Intl.DateTimeFormatOptions, locale?: string) =>
    new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: options.timeZone && resolveTimeZone(options.timeZone),
    }),
  (options, locale) => JSON.stringify([options, locale]),
);

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getDateInTimeZone(time: Date, timeZone: string): string {
  const format = getDateFormat(
    { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' },
    'en-US',
  );
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_PATTERN);
}

/** Formats `date` in the phone's locale. No time zone can move it to another day. */
export function formatDateParts(date: string, options: Intl.DateTimeFormatOptions): string {
  return getDateFormat({ ...options, timeZone: 'UTC' }).format(new Date(`${date}T12:00:00Z`));
}

/** "8 Jan 2027" */
export function formatFullDate(date: string): string {
  return formatDateParts(date, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "8 Jan", with the year if it is not the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear
    ? formatDateParts(date, { day: 'numeric', month: 'short' })
    : formatFullDate(date);
}

/** "Fri 8 Jan" */
export function formatWeekdayDate(date: string): string {
  return formatDateParts(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** Formats `YYYY-MM` as "January 2027". */
export function formatMonth(month: string): string {
  return formatDateParts(`${month}-01`, { month: 'long', year: 'numeric' });
}

function formatClockTime(timestamp: string, timeZone: string): string {
  return getDateFormat({ timeZone, timeStyle: 'short' }).format(new Date(timestamp));
}

/** "09:12" for a timestamp of today in `timeZone`, otherwise its short date. */
export function formatShortTimestamp(timestamp: string, timeZone: string): string {
  const date = getDateInTimeZone(new Date(timestamp), timeZone);
  const today = getDateInTimeZone(new Date(), timeZone);
  return date === today ? formatClockTime(timestamp, timeZone) : formatShortDate(date, today);
}

/** "8 Jan 2027, 09:12" */
export function formatFullTimestamp(timestamp: string, timeZone: string): string {
  const date = getDateInTimeZone(new Date(timestamp), timeZone);
  return `${formatFullDate(date)}, ${formatClockTime(timestamp, timeZone)}`;
}
