import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../../components/feedback/toasts';
import { SearchSelectField } from '../../../components/forms/SearchSelectField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useRemoveMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { memberSet, selectActiveMembers } from '../../../state/workingSet/members';
import { selectOpenTasks } from '../../../state/workingSet/tasks';
import { formatCount } from '../../../utils/text';
import type { MemberModalProps } from './memberModalProps';

export function RemoveMemberSheet({ member, onClose }: MemberModalProps): ReactElement {
  const { userId, displayName } = member;
  const dispatch = useAppDispatch();
  const sheet = useSheet(onClose);
  const [removeMember] = useRemoveMemberMutation();
  const openTaskCount = useAppSelector(selectOpenTasks).filter(
    task => task.assigneeId === userId,
  ).length;
  const assigneeOptions = useAppSelector(selectActiveMembers)
    .filter(other => other.userId !== userId)
    .map(other => ({ value: other.userId, label: other.displayName }));
  const form = useForm<{ reassignTasksTo: string | null }>({
    defaultValues: { reassignTasksTo: null },
  });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t remove the member.',
    async save({ reassignTasksTo }) {
      await removeMember({ userId, reassignTasksTo: reassignTasksTo ?? undefined }).unwrap();
      dispatch(memberSet.receive([{ ...member, status: 'removed' }]));
      sheet.close(() => presentSuccess(`${displayName} was removed`));
    },
  });

  return (
    <Sheet
      controller={sheet}
      title={`Remove ${displayName}?`}
      footer={
        <Button
          label="Remove member"
          tone="error"
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <ConnectionNotice subject="Removing a member" />
      <Text variant="rowTitle" weight="regular" color="textSecondary">
        They lose access at once, and their pending leave is cancelled. What they recorded stays.
      </Text>
      {openTaskCount > 0 && (
        <SearchSelectField
          control={form.control}
          name="reassignTasksTo"
          label={`Reassign ${formatCount(openTaskCount, 'open task')} to`}
          options={[{ value: null, label: 'Don’t reassign' }, ...assigneeOptions]}
        />
      )}
    </Sheet>
  );
}
