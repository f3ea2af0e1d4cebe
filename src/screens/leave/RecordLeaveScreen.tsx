import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { SearchSelectField } from '../../components/forms/SearchSelectField';
import { Avatar } from '../../components/ui/Avatar';
import { useRecordLeaveMutation } from '../../state/api/generated/endpoints';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import { selectActiveMembers } from '../../state/workingSet/members';
import type { ScreenProps } from '../../types/navigation';
import { LeaveFields } from './components/LeaveFields';
import { useLeaveForm } from './hooks/useLeaveForm';

export function RecordLeaveScreen({ navigation, route }: ScreenProps<'RecordLeave'>): ReactElement {
  const { today } = useCurrentMember();
  const members = useAppSelector(selectActiveMembers);
  const [recordLeave] = useRecordLeaveMutation();
  const { form, submit, preview } = useLeaveForm({
    defaultValues: { userId: route.params?.userId ?? '', type: 'sick', start: today, end: today },
    failureTitle: 'Couldn’t record the leave.',
    async save(createLeaveRequestInput, userId) {
      await recordLeave({ userId, createLeaveRequestInput }).unwrap();
      navigation.goBack();
      presentSuccess('Leave recorded');
    },
  });

  return (
    <FormScreen
      title="Record leave"
      subtitle="Can’t be cancelled once started"
      submitLabel="Record as approved"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Recording leave" />
      <LeaveFields form={form} preview={preview}>
        <SearchSelectField
          control={form.control}
          name="userId"
          label="Member"
          rules={{ required: 'Choose a member', deps: 'end' }}
          options={members.map(member => ({ value: member.userId, label: member.displayName }))}
          renderLeading={option => <Avatar name={option.label} size={36} />}
        />
      </LeaveFields>
    </FormScreen>
  );
}
