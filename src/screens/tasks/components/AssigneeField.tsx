import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { SearchSelectField } from '../../../components/forms/SearchSelectField';
import { Avatar } from '../../../components/ui/Avatar';
import { IconDisc } from '../../../components/ui/IconDisc';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { selectActiveMembers, useMemberNames } from '../../../state/workingSet/members';
import type { Option } from '../../../types/options';
import type { TaskFormValues } from '../hooks/useTaskForm';

function renderAvatar({ value, label }: Option<string | null>): ReactElement {
  return value ? (
    <Avatar name={label} size={36} />
  ) : (
    <IconDisc icon="person-outline" tone="neutral" size={36} />
  );
}

export function AssigneeField({ form }: { form: UseFormReturn<TaskFormValues> }): ReactElement {
  const user = useCurrentUser();
  const getMemberName = useMemberNames();
  const colleagues = useAppSelector(selectActiveMembers).filter(({ userId }) => userId !== user.id);
  const options: Option<string | null>[] = [
    { value: null, label: 'Unassigned' },
    { value: user.id, label: user.displayName, detail: 'You' },
    ...colleagues.map(member => ({ value: member.userId, label: member.displayName })),
  ];

  const initialId = form.formState.defaultValues?.assigneeId;
  if (initialId && !options.some(option => option.value === initialId)) {
    options.push({
      value: initialId,
      label: getMemberName(initialId),
      detail: 'No longer a member',
    });
  }

  return (
    <SearchSelectField
      control={form.control}
      name="assigneeId"
      label="Assignee"
      options={options}
      renderLeading={renderAvatar}
    />
  );
}
