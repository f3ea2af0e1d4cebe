import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { CodeField } from '../../components/forms/CodeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { Card } from '../../components/ui/Card';
import { TextButton } from '../../components/ui/TextButton';
import { useAcceptInviteMutation } from '../../state/api/generated/endpoints';
import { useDeviceDispatch, useDeviceSelector, useWorkspace } from '../../state/hooks';
import { useCurrentUser } from '../../state/session/sessionContext';
import { linkHandled } from '../../state/slices/linksSlice';
import type { ScreenProps } from '../../types/navigation';
import { FormIntro } from '../account/components/FormIntro';

export function JoinCompanyScreen({ navigation }: ScreenProps<'JoinCompany'>): ReactElement {
  const { email, hasPendingInvite } = useCurrentUser();
  const { scope, refreshUser } = useWorkspace();
  const dispatch = useDeviceDispatch();
  const linkedCode = useDeviceSelector(state => state.links.invite);
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useForm({ defaultValues: { code: '' } });

  useEffect(() => {
    if (linkedCode) {
      form.reset({ code: linkedCode });
      dispatch(linkHandled('invite'));
    }
  }, [linkedCode, form, dispatch]);

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t join the company.',
    fieldByCode: { invalid_code: 'code', invite_email_mismatch: 'code', invite_expired: 'code' },
    async save(acceptInviteInput) {
      const { companyId } = await acceptInvite({ acceptInviteInput }).unwrap();
      // A link that is opened again names the current company, whose screens stay mounted.
      if (companyId === scope.companyId) {
        navigation.goBack();
      } else {
        await refreshUser(companyId);
      }
    },
  });

  return (
    <FormScreen
      title="Join a company"
      submitLabel="Join company"
      submit={submit}
      hasChanges={false}
    >
      <ConnectionNotice subject="Joining a company" />
      <FormIntro
        icon="mail-open-outline"
        tone="primary"
        title={hasPendingInvite ? 'You’ve been invited' : 'Have an invitation?'}
        message={`Use the code from the invitation sent to ${email}.`}
      />
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label="Invitation code"
          hint="No e-mail? Ask the admin to share a code."
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      {hasPendingInvite && <TextButton label="Skip for now" onPress={navigation.goBack} />}
    </FormScreen>
  );
}
