import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { useAction } from '../../components/feedback/useAction';
import { CodeField } from '../../components/forms/CodeField';
import { useSubmit } from '../../components/forms/useSubmit';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../state/api/generated/endpoints';
import { useSessionActions } from '../../state/session/useSessionActions';
import type { ScreenProps } from '../../types/navigation';
import { StepHeader } from './components/AuthHeaders';
import { AuthLayout } from './components/AuthLayout';
import { LinkPrompt } from './components/LinkPrompt';
import { PasswordField } from './components/PasswordField';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { completeSignIn } = useSessionActions();
  const [requestReset] = useRequestPasswordResetMutation();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t reset your password.',
    async save(values) {
      await completeSignIn(
        await confirmReset({ confirmPasswordResetInput: { ...values, email } }).unwrap(),
      );
      presentSuccess('Password changed');
    },
  });
  const resendCode = useAction('Couldn’t send the code.', async () => {
    await requestReset({ requestPasswordResetInput: { email } }).unwrap();
    presentSuccess('Code sent again');
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title="Check your e-mail"
          subtitle={`If ${email} has an account, a code is on its way.`}
        />
      }
    >
      <ConnectionNotice subject="Resetting your password" />
      <CodeField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => submit.run()}
      />
      <Notice message="This signs you out on other phones and removes your passkeys." />
      <Button label="Reset password" isLoading={submit.isRunning} onPress={submit.run} />
      <LinkPrompt question="No e-mail?" label="Send it again" onPress={resendCode.run} />
    </AuthLayout>
  );
}
