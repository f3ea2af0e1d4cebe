import { skipToken } from '@reduxjs/toolkit/query';
import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';
import type { TaskComment } from '../../../state/api/generated/endpoints';
import { useListTaskCommentsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { LOCAL_STATE, usePagedList, type LoadState } from '../../../state/api/loadState';
import { useRefetchOnChange } from '../../../state/api/useRefetchOnChange';
import { useAppSelector } from '../../../state/hooks';
import { selectRecordWrites } from '../../../state/offlineQueue/queueSlice';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { getSyncStatus, type WithSyncStatus } from '../../../state/workingSet/mergeQueuedWrites';
import type { LocalTask } from '../../../state/workingSet/tasks';

export type ListedComment = WithSyncStatus<Omit<TaskComment, 'taskId' | 'position'>>;

/** Lists a task's queued comments, then its stored ones, newest first. */
export function useCommentList(task: LocalTask): { state: LoadState; comments: ListedComment[] } {
  const userId = useCurrentUser().id;
  const writes = useAppSelector(state => selectRecordWrites(state, task.id));
  const isOnServer = task.revision > 0;
  const query = useListTaskCommentsPagesInfiniteQuery(isOnServer ? { id: task.id } : skipToken);
  const { items: storedComments, ...state } = usePagedList(query);
  useRefetchOnChange(query, isOnServer ? task.revision : undefined);

  const comments = useMemo(() => {
    const queuedComments = writes
      .filter(write => write.kind === 'createTaskComment')
      .map(write => ({
        ...write.payload,
        userId,
        at: write.createdAt,
        syncStatus: getSyncStatus([write]),
      }));
    return [...differenceBy(queuedComments, storedComments, 'id').reverse(), ...storedComments];
  }, [writes, storedComments, userId]);

  // A thread that is known to be empty needs no response, so it also shows offline.
  const isLoaded = state.isLoaded || task.commentCount <= comments.length;
  return { state: isOnServer ? { ...state, isLoaded } : LOCAL_STATE, comments };
}
