import { SignInScreen } from '../../../screens/account/SignInScreen';
import { SignUpScreen } from '../../../screens/account/SignUpScreen';
import { Stack, type ModuleScreens } from '../navigators';

export const accountScreens: ModuleScreens = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
    </>
  ),
};
