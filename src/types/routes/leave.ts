export type LeaveRoutes = {
  Leave: { view?: 'mine' | 'approvals' | 'team' } | undefined;
  LeaveRequest: { requestId: string };
  LeaveRequestForm: undefined;
  RecordLeave: { userId: string } | undefined;
  MemberLeave: { userId: string; year?: number };
  LeaveCalendar: undefined;
  WorkingCalendar: undefined;
};
