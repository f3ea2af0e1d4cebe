import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { useState, type ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { SearchSheet } from '../../../components/modals/SearchSheet';
import { Notice } from '../../../components/ui/Notice';
import { useRemoveMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/store';
import { selectActiveMembers, useMemberNames } from '../../../state/workingSet/members';
import { selectOpenTasks, taskSet } from '../../../state/workingSet/tasks';
import { formatCount } from '../../../utils/text';

/** The number of open tasks of each assignee who is no longer an active member. */
const selectOrphanedTaskCounts = createSelector(
  [selectOpenTasks, (state: RootState) => state.members],
  (tasks, { entities, isLoaded }) => {
    const orphanedTasks = tasks.filter(
      ({ assigneeId }) => isLoaded && assigneeId && entities[assigneeId]?.status !== 'active',
    );
    return Object.entries(countBy(orphanedTasks, task => task.assigneeId));
  },
);

/** Offers an admin to reassign the open tasks of those who have left or deleted their account. */
export function ReassignTasksNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const getMemberName = useMemberNames();
  const members = useAppSelector(selectActiveMembers);
  const taskCounts = useAppSelector(selectOrphanedTaskCounts);
  const [formerUserId, setFormerUserId] = useState<string>();
  const [removeMember] = useRemoveMemberMutation();
  const reassign = useAction(
    'Couldn’t reassign the tasks.',
    async (userId: string, reassignTasksTo: string) => {
      await removeMember({ userId, reassignTasksTo }).unwrap();
      await dispatch(taskSet.refresh());
      presentSuccess(`Reassigned to ${getMemberName(reassignTasksTo)}`);
    },
  );

  return (
    <>
      {taskCounts.map(([userId, taskCount]) => (
        <Notice
          key={userId}
          tone="warning"
          icon="person-remove-outline"
          message={`${getMemberName(userId)} left ${formatCount(taskCount, 'open task')}.`}
          action={{ label: 'Reassign', onPress: () => setFormerUserId(userId) }}
        />
      ))}
      {formerUserId !== undefined && (
        <SearchSheet<string>
          title="Reassign to"
          options={members.map(member => ({ value: member.userId, label: member.displayName }))}
          value={formerUserId}
          onChange={userId => reassign.run(formerUserId, userId)}
          onClose={() => setFormerUserId(undefined)}
        />
      )}
    </>
  );
}
