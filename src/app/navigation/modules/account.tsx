import { ChangeEmailScreen } from '../../../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../../screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../../screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../../../screens/account/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../../../screens/account/ForgotPasswordScreen';
import { ProfileScreen } from '../../../screens/account/ProfileScreen';
import { ResetPasswordScreen } from '../../../screens/account/ResetPasswordScreen';
import { SecurityScreen } from '../../../screens/account/SecurityScreen';
import { SignInScreen } from '../../../screens/account/SignInScreen';
import { SignUpScreen } from '../../../screens/account/SignUpScreen';
import { FORM_OPTIONS, Stack, type ModuleScreens } from '../navigators';

export const accountScreens: ModuleScreens = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  user: (
    <>
      <Stack.Screen name="Profile" component={ProfileScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
