export type CompanyRoutes = {
  CreateCompany: undefined;
  JoinCompany: undefined;
  Settings: undefined;
  EditCompany: undefined;
  Members: undefined;
  Invites: undefined;
  DeleteCompany: undefined;
};
