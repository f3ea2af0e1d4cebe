export type CompanyRoutes = {
  CreateCompany: undefined;
  JoinCompany: undefined;
  Settings: undefined;
  Members: undefined;
  Invites: undefined;
  DeleteCompany: undefined;
};
