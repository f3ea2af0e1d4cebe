import { skipToken } from '@reduxjs/toolkit/query';
import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import { useListTasksPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { useSearchedList, type LoadState } from '../../../state/api/loadState';
import { useAppSelector, useIsOnline } from '../../../state/hooks';
import { getTaskSearchText, selectTasks, type LocalTask } from '../../../state/workingSet/tasks';
import { filterBySearch } from '../../../utils/search';
import { compareText } from '../../../utils/text';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';

/**
 * Lists the done or cancelled tasks, last changed first. The working set overrides the server's
 * pages, because it holds the queued writes and live events. Offline, the cached pages are searched.
 */
export function useClosedTasks(
  status: TaskStatus | undefined,
  search: string,
): { state: LoadState; tasks: LocalTask[] } {
  const isOnline = useIsOnline();
  const debouncedSearch = useDebouncedValue(search);
  const serverSearch = isOnline && debouncedSearch ? debouncedSearch : undefined;
  const query = useListTasksPagesInfiniteQuery(
    status ? { status, search: serverSearch } : skipToken,
  );
  const { items: pagedTasks, ...state } = useSearchedList(query, status);
  const localTasks = useAppSelector(selectTasks);

  const tasks = useMemo(() => {
    const localTasksOfStatus = localTasks.filter(task => task.status === status);
    const otherTasks = differenceBy(pagedTasks, localTasks, 'id');
    return [
      ...filterBySearch(localTasksOfStatus, search, getTaskSearchText),
      ...(isOnline ? otherTasks : filterBySearch(otherTasks, search, getTaskSearchText)),
    ].sort((left, right) => compareText(right.updatedAt, left.updatedAt));
  }, [localTasks, pagedTasks, status, search, isOnline]);

  return { state, tasks };
}
