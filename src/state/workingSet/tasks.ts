import { createSelector } from '@reduxjs/toolkit';
import { createSearchTextGetter } from '../../utils/search';
import { compareText } from '../../utils/text';
import type { ListTasksApiArg, Task } from '../api/generated/endpoints';
import { createCachedItemsSelector } from '../api/createCachedItemsSelector';
import type { QueuedWrite } from '../offlineQueue/queuedWrite';
import { selectWritesByRecordId } from '../offlineQueue/queueSlice';
import type { AppThunk, RootState } from '../store';
import { createRecordSet } from './createRecordSet';
import { findRecord } from './indexedRecords';
import { createWriteMerger, type WithSyncStatus } from './mergeQueuedWrites';

/** A task with its queued writes applied. */
export type LocalTask = WithSyncStatus<Omit<Task, 'companyId' | 'sequence'>>;

/** Every open task. A closed task stays from the time it is received until the next refresh. */
export const taskSet = createRecordSet({
  name: 'tasks',
  tag: 'Tasks',
  request: { url: '/tasks', params: { status: 'open' } satisfies ListTasksApiArg },
  getId: (task: Task) => task.id,
  isNewer: (received, stored) => received.revision > stored.revision,
  isExcluded: task => !isOpenTask(task),
});

const NEW_TASK_DEFAULTS = {
  description: null,
  assigneeId: null,
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  commentCount: 0,
  revision: 0,
} as const;

function applyWrite(task: LocalTask | undefined, write: QueuedWrite): LocalTask | undefined {
  switch (write.kind) {
    case 'createTask': {
      const { input, createdBy } = write.payload;
      const timestamps = { createdAt: write.createdAt, updatedAt: write.createdAt };
      return task ?? { ...NEW_TASK_DEFAULTS, ...input, ...timestamps, createdBy };
    }
    case 'updateTask':
      return task && { ...task, ...write.payload, updatedAt: write.createdAt };
    case 'createTaskComment':
      return (
        task && { ...task, commentCount: write.payload.resultingCount ?? task.commentCount + 1 }
      );
    default:
      return task;
  }
}

const { mergeOne, mergeAll } = createWriteMerger(applyWrite);

export function isOpenTask({ status }: Pick<Task, 'status'>): boolean {
  return status === 'todo' || status === 'in_progress';
}

export function isOverdueTask(task: LocalTask, today: string): boolean {
  return isOpenTask(task) && task.dueDate !== null && task.dueDate < today;
}

export const getTaskSearchText = createSearchTextGetter((task: LocalTask) => [
  task.title,
  task.description,
]);

const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };
const MAX_DATE = '9999-12-31';

function compareByUrgency(left: LocalTask, right: LocalTask): number {
  return (
    compareText(left.dueDate ?? MAX_DATE, right.dueDate ?? MAX_DATE) ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    compareText(right.createdAt, left.createdAt)
  );
}

export const selectTasks = createSelector(
  [(state: RootState) => state.tasks, selectWritesByRecordId],
  mergeAll,
);

/** Ordered by due date, then priority, then newest first. */
export const selectOpenTasks = createSelector([selectTasks], tasks =>
  tasks.filter(isOpenTask).sort(compareByUrgency),
);

export const selectOpenTasksOfAssignee = createSelector(
  [selectOpenTasks, (_: RootState, assigneeId: string) => assigneeId],
  (tasks, assigneeId) => tasks.filter(task => task.assigneeId === assigneeId),
);

/** The done and cancelled tasks of the list pages that the phone has cached. */
export const selectCachedClosedTasks = createSelector(
  [createCachedItemsSelector('listTasksPages')],
  tasks => tasks.filter(task => !isOpenTask(task)),
);

/** Receives a closed task from the cached pages, so that it opens and takes writes offline. */
export function receiveCachedTask(taskId: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(
      taskSet.receive(selectCachedClosedTasks(getState()).filter(({ id }) => id === taskId)),
    );
  };
}

export function selectTask(state: RootState, taskId: string): LocalTask | undefined {
  return mergeOne(findRecord(state.tasks, taskId), selectWritesByRecordId(state)[taskId]);
}
