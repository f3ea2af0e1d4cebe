import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateLeaveRequestMutation } from '../../state/api/generated/endpoints';
import { useCurrentUser } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { LeaveFields } from './components/LeaveFields';
import { useLeaveForm } from './hooks/useLeaveForm';

export function LeaveRequestFormScreen({
  navigation,
}: ScreenProps<'LeaveRequestForm'>): ReactElement {
  const [createLeaveRequest] = useCreateLeaveRequestMutation();
  const { form, submit, preview } = useLeaveForm({
    defaultValues: { userId: useCurrentUser().id, type: 'annual', start: '', end: '' },
    failureTitle: 'Couldn’t send the request.',
    async save(createLeaveRequestInput) {
      await createLeaveRequest({ createLeaveRequestInput }).unwrap();
      navigation.goBack();
      presentSuccess('Request sent');
    },
  });

  return (
    <FormScreen
      title="Request leave"
      submitLabel="Send request"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Requesting leave" />
      <LeaveFields form={form} preview={preview} />
    </FormScreen>
  );
}
