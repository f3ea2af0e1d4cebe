import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { EmailField } from '../../components/forms/EmailField';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { useDeviceSelector } from '../../state/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { WelcomeHeader } from './components/AuthHeaders';
import { AuthLayout } from './components/AuthLayout';
import { CredentialButtons } from './components/CredentialButtons';
import { LinkPrompt } from './components/LinkPrompt';
import { PasswordField } from './components/PasswordField';
import { useSignInForm } from './hooks/useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const expiredEmail = useDeviceSelector(state => state.session.expiredEmail);
  const linkedInviteCode = useDeviceSelector(state => state.links.invite);
  const { form, method, submit } = useSignInForm(expiredEmail ?? '');
  const getEmail = () => form.getValues('email');

  useEffect(() => {
    if (linkedInviteCode && !expiredEmail) {
      navigation.navigate('SignUp', { email: '' });
    }
  }, [linkedInviteCode, expiredEmail, navigation]);

  return (
    <AuthLayout
      header={<WelcomeHeader />}
      footer={
        <LinkPrompt
          question="Invited by your company?"
          label="Enter your code"
          onPress={() => navigation.navigate('SignUp', { email: getEmail(), hasInviteCode: true })}
        />
      }
    >
      <ConnectionNotice subject="Signing in" />
      {!!expiredEmail && (
        <Notice message="Your sign-in has ended. Sign in again; any unsent changes are kept." />
      )}
      {!!linkedInviteCode && (
        <Notice icon="mail-open" message="Sign in to accept your invitation." />
      )}
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="username"
        enterKeyHint={method.usesPasskey ? 'go' : 'next'}
        onSubmitEditing={() => (method.usesPasskey ? submit.run() : form.setFocus('password'))}
      />
      {!method.usesPasskey && (
        <View>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            hint={
              method.hasPromptFailed
                ? 'No passkey was used. Enter your password instead.'
                : undefined
            }
            autoFocus={getEmail() !== ''}
            onSubmitEditing={() => submit.run()}
          />
          <View style={styles.resetLink}>
            <TextButton
              label="Forgot password?"
              onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
            />
          </View>
        </View>
      )}
      <CredentialButtons
        method={method}
        submit={submit}
        submitLabel={method.usesPasskey ? 'Sign in with a passkey' : 'Sign in'}
      />
      <LinkPrompt
        question="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: getEmail() })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginBottom: -spacing.md },
});
