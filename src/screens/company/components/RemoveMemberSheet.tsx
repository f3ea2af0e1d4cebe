import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../../components/feedback/toasts';
import { SearchSelectField } from '../../../components/forms/SearchSelectField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useRemoveMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { memberSet } from '../../../state/workingSet/members';
import { selectOpenTasksOfAssignee, taskSet } from '../../../state/workingSet/tasks';
import type { Option } from '../../../types/options';
import { formatCount } from '../../../utils/text';
import { useReassignmentOptions } from '../hooks/useReassignmentOptions';
import type { MemberModalProps } from './memberModalProps';

function renderAvatar({ value, label }: Option<string | null>): ReactElement {
  return value ? (
    <Avatar name={label} size={36} />
  ) : (
    <IconDisc icon="close" tone="neutral" size={36} />
  );
}

export function RemoveMemberSheet({ member, onClose }: MemberModalProps): ReactElement {
  const { userId, displayName } = member;
  const dispatch = useAppDispatch();
  const sheet = useSheet(onClose);
  const [removeMember] = useRemoveMemberMutation();
  const openTaskCount = useAppSelector(state => selectOpenTasksOfAssignee(state, userId).length);
  const assigneeOptions = useReassignmentOptions(userId);
  const form = useForm<{ reassignTasksTo: string | null }>({
    defaultValues: { reassignTasksTo: null },
  });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t remove the member.',
    async save({ reassignTasksTo }) {
      await removeMember({ userId, reassignTasksTo: reassignTasksTo ?? undefined }).unwrap();
      if (reassignTasksTo) {
        await dispatch(taskSet.refresh());
      }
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
          renderLeading={renderAvatar}
        />
      )}
    </Sheet>
  );
}
