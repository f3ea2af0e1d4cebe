import dayjs from 'dayjs';
import { DATE_PATTERN } from './dates';

/** Both bounds are inclusive. */
export interface Period {
  label: string;
  from?: string;
  to?: string;
}

export const ALL_DATES: Period = { label: 'All dates' };

export function listPresetPeriods(today: string): Period[] {
  const buildPeriod = (
    label: string,
    unit: 'month' | 'year',
    firstOffset: number,
    lastOffset = firstOffset,
  ) => ({
    label,
    from: dayjs(today).add(firstOffset, unit).startOf(unit).format(DATE_PATTERN),
    to: dayjs(today).add(lastOffset, unit).endOf(unit).format(DATE_PATTERN),
  });
  return [
    ALL_DATES,
    buildPeriod('This month', 'month', 0),
    buildPeriod('Last month', 'month', -1),
    buildPeriod('Last 3 months', 'month', -2, 0),
    buildPeriod('This year', 'year', 0),
    buildPeriod('Last year', 'year', -1),
  ];
}
