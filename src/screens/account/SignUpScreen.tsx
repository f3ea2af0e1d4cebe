import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { CodeField } from '../../components/forms/CodeField';
import { EmailField } from '../../components/forms/EmailField';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useDeviceSelector } from '../../state/hooks';
import type { ScreenProps } from '../../types/navigation';
import { StepHeader } from './components/AuthHeaders';
import { AuthLayout } from './components/AuthLayout';
import { CredentialButtons } from './components/CredentialButtons';
import { LinkPrompt } from './components/LinkPrompt';
import { NameField } from './components/NameField';
import { PasswordField } from './components/PasswordField';
import { useSignUpForm } from './hooks/useSignUpForm';

const NEW_USER_HEADER = {
  title: 'Create your account',
  subtitle: 'Then set up your company, or join the one you work for.',
};
const INVITED_USER_HEADER = {
  title: 'Join your company',
  subtitle: 'Create your account with the address that was invited.',
};

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const linkedInviteCode = useDeviceSelector(state => state.links.invite);
  const isInvited = route.params.hasInviteCode || !!linkedInviteCode;
  const { form, method, submit } = useSignUpForm(route.params.email, linkedInviteCode);
  const { control, setFocus } = form;

  return (
    <AuthLayout
      header={<StepHeader {...(isInvited ? INVITED_USER_HEADER : NEW_USER_HEADER)} />}
      footer={
        <LinkPrompt
          question="Already have an account?"
          label="Sign in"
          onPress={navigation.popToTop}
        />
      }
    >
      <ConnectionNotice subject="Creating an account" />
      {isInvited && (
        <CodeField
          control={control}
          name="inviteCode"
          label="Invitation code"
          rules={{}}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      )}
      <NameField control={control} name="displayName" onSubmitEditing={() => setFocus('email')} />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        textContentType="username"
        enterKeyHint={method.usesPasskey ? 'go' : 'next'}
        onSubmitEditing={() => (method.usesPasskey ? submit.run() : setFocus('password'))}
      />
      {method.hasPromptFailed && (
        <Notice message="No passkey was created. Choose a password now, and add a passkey later." />
      )}
      {!method.usesPasskey && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          isNew
          onSubmitEditing={() => submit.run()}
        />
      )}
      <CredentialButtons
        method={method}
        submit={submit}
        submitLabel={method.usesPasskey ? 'Sign up with a passkey' : 'Create account'}
      />
      {method.usesPasskey && (
        <Text variant="detail" color="textTertiary" align="center">
          A passkey signs you in with your face, fingerprint or screen lock. There is nothing to
          remember.
        </Text>
      )}
    </AuthLayout>
  );
}
