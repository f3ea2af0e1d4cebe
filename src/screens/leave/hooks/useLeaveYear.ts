import dayjs from 'dayjs';
import { useState } from 'react';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { DATE_PATTERN, formatFullDate, formatShortDate } from '../../../utils/dates';
import { shiftMonth } from '../calendarDates';
import type { PeriodStepperProps } from '../components/PeriodStepper';
import { formatLeaveYear } from '../leaveLabels';

export interface LeaveYear {
  year: number;
  /** "1 Jan – 31 Dec 2027" */
  rangeLabel: string;
  stepperProps: PeriodStepperProps;
}

/** Holds the leave year that a screen shows, which is the current one unless `initialYear` is set. */
export function useLeaveYear(initialYear?: number): LeaveYear {
  const { company, today } = useCurrentMember();
  const [selectedYear, setSelectedYear] = useState(initialYear);
  const monthOffset = company.leaveYearStartMonth - 1;
  const year = selectedYear ?? dayjs(today).subtract(monthOffset, 'month').year();
  const start = `${shiftMonth(`${year}-01`, monthOffset)}-01`;
  const end = dayjs(start).add(1, 'year').subtract(1, 'day').format(DATE_PATTERN);
  return {
    year,
    rangeLabel: `${formatShortDate(start, end)} – ${formatFullDate(end)}`,
    stepperProps: {
      unit: 'year',
      label: formatLeaveYear(year, company),
      onStep: offset => setSelectedYear(year + offset),
    },
  };
}
