export type LeaveRoutes = {
  Leave: { view?: 'mine' | 'approvals' } | undefined;
  LeaveRequest: { requestId: string };
  LeaveRequestForm: undefined;
};
