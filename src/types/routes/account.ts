export type AccountRoutes = {
  SignIn: undefined;
  Profile: undefined;
  Security: undefined;
  DeleteAccount: undefined;
};
