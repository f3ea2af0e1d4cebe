import type { BadgeProps } from '../../components/ui/Badge';
import type { TaskPriority, TaskStatus } from '../../state/api/generated/endpoints';
import { addDays, formatShortDate, formatWeekdayDate } from '../../utils/dates';

export const STATUS_BADGES: Record<TaskStatus, Required<BadgeProps>> = {
  todo: { label: 'To do', icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { label: 'In progress', icon: 'contrast', tone: 'info' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'primary' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
};

export const PRIORITY_LABELS: Record<TaskPriority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

/** "Due today", "Due Thu 14 Jan" within the coming week, and otherwise "Due 8 Jan". */
export function describeDueDate(dueDate: string, today: string): string {
  if (dueDate === today) {
    return 'Due today';
  }
  const isWithinWeek = dueDate > today && dueDate <= addDays(today, 7);
  return `Due ${isWithinWeek ? formatWeekdayDate(dueDate) : formatShortDate(dueDate, today)}`;
}
