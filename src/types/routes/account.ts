export type AccountRoutes = {
  SignIn: undefined;
  SignUp: { email: string; hasInviteCode?: boolean };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Profile: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: { email: string };
  Security: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
