import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { CodeField } from '../../components/forms/CodeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { Card } from '../../components/ui/Card';
import { useConfirmEmailChangeMutation } from '../../state/api/generated/endpoints';
import type { ScreenProps } from '../../types/navigation';
import { FormIntro } from './components/FormIntro';
import { LinkPrompt } from './components/LinkPrompt';
import { useUserUpdate } from './hooks/useUserUpdate';

export function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmEmail'>): ReactElement {
  const updateUser = useUserUpdate();
  const [confirmChange] = useConfirmEmailChangeMutation();
  const form = useForm({ defaultValues: { code: '' } });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t change your e-mail.',
    async save(confirmEmailChangeInput) {
      updateUser(await confirmChange({ confirmEmailChangeInput }).unwrap());
      presentSuccess('E-mail changed');
      navigation.popTo('Profile');
    },
  });

  return (
    <FormScreen
      title="Check your e-mail"
      submitLabel="Confirm e-mail"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Changing your e-mail" />
      <FormIntro
        icon="mail-unread-outline"
        tone="info"
        title={route.params.email}
        message="A code is on its way to this address. It works for one hour."
      />
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label="Code"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      <LinkPrompt question="No e-mail?" label="Check the address" onPress={navigation.goBack} />
    </FormScreen>
  );
}
