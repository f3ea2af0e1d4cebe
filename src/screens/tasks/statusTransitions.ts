import type { IconName } from '../../components/ui/Icon';
import type { TaskStatus } from '../../state/api/generated/endpoints';
import { isOpenTask } from '../../state/workingSet/tasks';

interface StatusTransition {
  status: TaskStatus;
  label: string;
  icon: IconName;
}

/** The transition that follows each status. A cancelled task has none. */
export const NEXT_TRANSITIONS: Partial<Record<TaskStatus, StatusTransition>> = {
  todo: { status: 'in_progress', label: 'Start', icon: 'play' },
  in_progress: { status: 'done', label: 'Mark done', icon: 'checkmark' },
  done: { status: 'todo', label: 'Reopen', icon: 'refresh' },
};

/** Returns `status` and the statuses that it can change to. */
export function getReachableStatuses(status: TaskStatus): TaskStatus[] {
  const statuses = [
    status,
    NEXT_TRANSITIONS[status]?.status,
    isOpenTask({ status }) && 'cancelled',
  ] as const;
  return statuses.filter(reachableStatus => !!reachableStatus);
}
