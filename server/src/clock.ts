import { memoize } from 'es-toolkit';

export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO 8601 timestamp `offsetMs` from now. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTime().getTime() + offsetMs).toISOString();
}

/** Returns the time at which a queued record was made, capped at the server's clock. */
export function capTimestamp(clock: Clock, clientTimestamp: string | undefined): string {
  const clientTime = clientTimestamp ? Date.parse(clientTimestamp) : Infinity;
  return new Date(Math.min(clientTime, clock.getTime().getTime())).toISOString();
}

// The Swedish locale formats dates as YYYY-MM-DD.
const getDateFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('sv', { timeZone }));

/** Returns the current `YYYY-MM-DD` date in `timeZone`. */
export function getToday(clock: Clock, timeZone: string): string {
  return getDateFormat(timeZone).format(clock.getTime());
}

export function getCompanyToday(context: { clock: Clock; company: { timeZone: string } }): string {
  return getToday(context.clock, context.company.timeZone);
}
