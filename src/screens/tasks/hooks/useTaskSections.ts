import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { isOpenTask, taskSet, type LocalTask } from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import { useClosedTasks } from './useClosedTasks';

const DUE_GROUPS = ['Overdue', 'Today', 'Upcoming', 'No due date'] as const;

function getDueGroup({ dueDate }: LocalTask, today: string): (typeof DUE_GROUPS)[number] {
  if (dueDate === null) {
    return 'No due date';
  }
  if (dueDate === today) {
    return 'Today';
  }
  return dueDate < today ? 'Overdue' : 'Upcoming';
}

function groupByDueDate(tasks: LocalTask[], today: string): ListSection<LocalTask>[] {
  const tasksByGroup = groupBy(tasks, task => getDueGroup(task, today));
  return DUE_GROUPS.map(title => ({
    title,
    color: title === 'Overdue' ? 'error' : undefined,
    items: tasksByGroup[title] ?? [],
  }));
}

/**
 * Groups the `openTasks` that have `status`. For a closed `status`, it lists the tasks that match
 * `closedTaskSearch` instead.
 */
export function useTaskSections(
  openTasks: LocalTask[],
  status: TaskStatus | undefined,
  closedTaskSearch: string,
): { state: LoadState; sections: ListSection<LocalTask>[] } {
  const { today } = useCurrentMember();
  const isClosedStatus = status !== undefined && !isOpenTask({ status });
  const openState = useRecordSetState(taskSet);
  const closed = useClosedTasks(isClosedStatus ? status : undefined, closedTaskSearch);

  const sections = useMemo(() => {
    if (isClosedStatus) {
      return [{ items: closed.tasks }];
    }
    const tasks = status ? openTasks.filter(task => task.status === status) : openTasks;
    return groupByDueDate(tasks, today);
  }, [isClosedStatus, closed.tasks, openTasks, status, today]);

  return { state: isClosedStatus ? closed.state : openState, sections };
}
