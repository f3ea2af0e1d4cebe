import { skipToken } from '@reduxjs/toolkit/query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import { useListTasksPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { usePagedList, type LoadState } from '../../../state/api/loadState';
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
  const { items: pagedTasks, ...state } = usePagedList(
    useListTasksPagesInfiniteQuery(status ? { status, search: serverSearch } : skipToken),
  );
  const localTasks = useAppSelector(selectTasks);

  const tasks = useMemo(() => {
    if (!status) {
      return [];
    }
    const closedTasks = uniqBy([...localTasks, ...pagedTasks], 'id')
      .filter(task => task.status === status)
      .sort((left, right) => compareText(right.updatedAt, left.updatedAt));
    return filterBySearch(closedTasks, search, getTaskSearchText);
  }, [localTasks, pagedTasks, status, search]);

  return { state, tasks };
}
