import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { useCurrentMember } from '../../../state/session/sessionContext';
import {
  getTaskSearchText,
  isOpenTask,
  taskSet,
  type LocalTask,
} from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import { filterBySearch } from '../../../utils/search';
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

/** Groups the `openTasks` that have `status` and match `search`. A closed `status` lists its own tasks. */
export function useTaskSections(
  openTasks: LocalTask[],
  status: TaskStatus | undefined,
  search: string,
): { state: LoadState; sections: ListSection<LocalTask>[] } {
  const { today } = useCurrentMember();
  const isClosedStatus = status !== undefined && !isOpenTask({ status });
  const openState = useRecordSetState(taskSet);
  const closed = useClosedTasks(isClosedStatus ? status : undefined, search);

  const sections = useMemo(() => {
    if (isClosedStatus) {
      return [{ items: closed.tasks }];
    }
    const tasks = status ? openTasks.filter(task => task.status === status) : openTasks;
    return groupByDueDate(filterBySearch(tasks, search, getTaskSearchText), today);
  }, [isClosedStatus, closed.tasks, openTasks, status, search, today]);

  return { state: isClosedStatus ? closed.state : openState, sections };
}
