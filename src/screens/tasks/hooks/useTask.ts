import { useCallback, useEffect, useState } from 'react';
import { convertToFailure, type Failure } from '../../../state/api/failure';
import { generatedApi } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../../state/hooks';
import {
  receiveCachedTask,
  selectTask,
  taskSet,
  type LocalTask,
} from '../../../state/workingSet/tasks';

/** Returns a task of the working set. A task outside the set is fetched and received into it. */
export function useTask(taskId: string): { task?: LocalTask; state: LoadState } {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [fetchTask] = generatedApi.useLazyGetTaskQuery();
  const [failure, setFailure] = useState<Failure>();
  const currentTask = useAppSelector(state => selectTask(state, taskId));
  const isOutsideSet = currentTask === undefined;

  // A refresh drops closed tasks from the set. The screen and its input stay during the refetch.
  const [lastTask, setLastTask] = useState(currentTask);
  if (currentTask && currentTask !== lastTask) {
    setLastTask(currentTask);
  }

  const refresh = useCallback(async () => {
    try {
      dispatch(taskSet.receive([await fetchTask({ id: taskId }).unwrap()]));
      setFailure(undefined);
    } catch (error) {
      const fetchFailure = convertToFailure(error);
      setFailure(fetchFailure);
      return fetchFailure;
    }
  }, [dispatch, fetchTask, taskId]);

  useEffect(() => {
    if (isOutsideSet) {
      dispatch(receiveCachedTask(taskId));
      void refresh();
    }
  }, [isOutsideSet, isOnline, dispatch, taskId, refresh]);

  const task = currentTask ?? (failure?.status === 404 ? undefined : lastTask);
  return { task, state: { isLoaded: task !== undefined, failure, refresh } };
}
