import type { IconName } from '../../components/ui/Icon';
import type { TaskStatus } from '../../state/api/generated/endpoints';
import { isOpenTask } from '../../state/workingSet/tasks';

interface TaskStep {
  status: TaskStatus;
  label: string;
  icon: IconName;
}

/** The step that follows each status. A cancelled task has none. */
export const NEXT_STEPS: Partial<Record<TaskStatus, TaskStep>> = {
  todo: { status: 'in_progress', label: 'Start', icon: 'play' },
  in_progress: { status: 'done', label: 'Mark done', icon: 'checkmark' },
  done: { status: 'todo', label: 'Reopen', icon: 'refresh' },
};

/** Returns `status` and the statuses that it can change to. */
export function getReachableStatuses(status: TaskStatus): TaskStatus[] {
  const statuses = [
    status,
    NEXT_STEPS[status]?.status,
    isOpenTask({ status }) && 'cancelled',
  ] as const;
  return statuses.filter(reachableStatus => !!reachableStatus);
}
