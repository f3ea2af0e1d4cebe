import type { BadgeProps } from '../../components/ui/Badge';
import type { IconName } from '../../components/ui/Icon';
import type {
  Company,
  LeaveRequest,
  LeaveStatus,
  LeaveType,
} from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';
import { formatDateParts, formatShortDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

export const LEAVE_TYPES: Record<LeaveType, { label: string; icon: IconName; tone: Tone }> = {
  annual: { label: 'Annual', icon: 'sunny', tone: 'secondary' },
  sick: { label: 'Sick', icon: 'medkit', tone: 'info' },
  unpaid: { label: 'Unpaid', icon: 'pause', tone: 'neutral' },
};

export const STATUS_BADGES: Record<LeaveStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function formatDays(days: number): string {
  return formatCount(days, 'day');
}

/** "2027", or "2026/27" for a leave year that spans two calendar years. */
export function formatLeaveYear(year: number, { leaveYearStartMonth }: Company): string {
  return leaveYearStartMonth === 1 ? String(year) : `${year}/${String(year + 1).slice(2)}`;
}

/** "15 Jan", "18 – 22 Jan" or "28 Jan – 2 Feb". Hermes lacks `formatRange`. */
export function formatPeriod(
  { start, end }: Pick<LeaveRequest, 'start' | 'end'>,
  today: string,
): string {
  const endText = formatShortDate(end, today);
  if (start === end) {
    return endText;
  }
  const formatDay = (date: string) => formatDateParts(date, { day: 'numeric' });
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const isDayFirst = endText.startsWith(`${formatDay(end)} `);
  return `${isSameMonth && isDayFirst ? formatDay(start) : formatShortDate(start, today)} – ${endText}`;
}

export function describeLength({ start, end, days, startsAtMidday }: LeaveRequest): string {
  if (start === end && days < 1) {
    return startsAtMidday ? 'Afternoon' : 'Morning';
  }
  return formatDays(days);
}

/** "Annual · 5 days" */
export function describeLeave(request: LeaveRequest): string {
  return joinDetails(LEAVE_TYPES[request.type].label, describeLength(request));
}

/** "9 days left" or "2 days over". */
export function describeRemainingDays(remainingDays: number): string {
  return `${formatDays(Math.abs(remainingDays))} ${remainingDays < 0 ? 'over' : 'left'}`;
}
