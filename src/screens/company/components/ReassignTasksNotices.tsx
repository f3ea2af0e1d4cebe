import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { useState, type ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { SearchSheet } from '../../../components/modals/SearchSheet';
import { Avatar } from '../../../components/ui/Avatar';
import { Notice } from '../../../components/ui/Notice';
import { useRemoveMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/store';
import { findRecord } from '../../../state/workingSet/indexedRecords';
import { useMemberNames } from '../../../state/workingSet/members';
import { selectOpenTasks, taskSet } from '../../../state/workingSet/tasks';
import { formatCount } from '../../../utils/text';
import { useReassignmentOptions } from '../hooks/useReassignmentOptions';

interface FormerAssignee {
  userId: string;
  taskCount: number;
}

/** The assignees of open tasks who are no longer active members. */
const selectFormerAssignees = createSelector(
  [selectOpenTasks, (state: RootState) => state.members],
  (tasks, members) => {
    const orphanedTasks = tasks.filter(
      ({ assigneeId }) =>
        members.isLoaded && assigneeId && findRecord(members, assigneeId)?.status !== 'active',
    );
    return Object.entries(countBy(orphanedTasks, task => task.assigneeId)).map(
      ([userId, taskCount]): FormerAssignee => ({ userId, taskCount }),
    );
  },
);

/** Offers an admin to reassign the open tasks of those who have left or deleted their account. */
export function ReassignTasksNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const getMemberName = useMemberNames();
  const formerAssignees = useAppSelector(selectFormerAssignees);
  const [selectedAssignee, setSelectedAssignee] = useState<FormerAssignee>();
  const options = useReassignmentOptions(selectedAssignee?.userId);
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
      {formerAssignees.map(({ userId, taskCount }) => (
        <Notice
          key={userId}
          tone="warning"
          icon="person-remove-outline"
          message={`${getMemberName(userId)} has left, with ${formatCount(taskCount, 'task')} still open.`}
          action={{ label: 'Reassign', onPress: () => setSelectedAssignee({ userId, taskCount }) }}
        />
      ))}
      {selectedAssignee && (
        <SearchSheet<string>
          title={`Reassign ${formatCount(selectedAssignee.taskCount, 'open task')} to`}
          options={options}
          renderLeading={({ label }) => <Avatar name={label} size={36} />}
          value={selectedAssignee.userId}
          onChange={userId => reassign.run(selectedAssignee.userId, userId)}
          onClose={() => setSelectedAssignee(undefined)}
        />
      )}
    </>
  );
}
