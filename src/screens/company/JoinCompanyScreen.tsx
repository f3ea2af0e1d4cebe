import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { CodeField } from '../../components/forms/CodeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { Column } from '../../components/layout/Stacks';
import { Card } from '../../components/ui/Card';
import { IconDisc } from '../../components/ui/IconDisc';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useAcceptInviteMutation } from '../../state/api/generated/endpoints';
import { useDeviceDispatch, useDeviceSelector, useWorkspace } from '../../state/hooks';
import { useCurrentUser } from '../../state/session/sessionContext';
import { linkHandled } from '../../state/slices/linksSlice';
import type { ScreenProps } from '../../types/navigation';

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
      <Card>
        <Column gap="sm" align="center">
          <IconDisc icon="mail-open-outline" tone="primary" size={64} />
          <Text role="heading" variant="title" align="center">
            {hasPendingInvite ? 'You’ve been invited' : 'Have an invitation?'}
          </Text>
          <Text variant="rowTitle" weight="regular" color="textSecondary" align="center">
            Use the code from the invitation sent to <Text variant="rowTitle">{email}</Text>.
          </Text>
        </Column>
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
