import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { EmailField } from '../../components/forms/EmailField';
import { useSubmit } from '../../components/forms/useSubmit';
import { Button } from '../../components/ui/Button';
import { useRequestPasswordResetMutation } from '../../state/api/generated/endpoints';
import type { ScreenProps } from '../../types/navigation';
import { StepHeader } from './components/AuthHeaders';
import { AuthLayout } from './components/AuthLayout';
import { LinkPrompt } from './components/LinkPrompt';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });

  function openCodeStep({ email }: { email: string }) {
    navigation.navigate('ResetPassword', { email: email.trim() });
  }

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t send the code.',
    fieldByCode: { rate_limited: 'email' },
    async save(values) {
      await requestReset({ requestPasswordResetInput: values }).unwrap();
      openCodeStep(values);
    },
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title="Forgot your password?"
          subtitle="Or lost your passkey? An e-mailed code gets you back in."
        />
      }
    >
      <ConnectionNotice subject="Sending a code" />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        autoFocus={!route.params.email}
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <Button label="Send code" isLoading={submit.isRunning} onPress={submit.run} />
      <LinkPrompt
        question="Already have a code?"
        label="Enter it"
        onPress={form.handleSubmit(openCodeStep)}
      />
    </AuthLayout>
  );
}
