import { useState, type ReactNode } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import {
  useApproveLeaveRequestMutation,
  type LeaveRequest,
} from '../../../state/api/generated/endpoints';
import { RejectionSheet } from '../components/RejectionSheet';

export interface LeaveDecisions {
  approve(request: LeaveRequest): void;
  startRejection(request: LeaveRequest): void;
  /** The id of the request whose approval is being sent. */
  approvingId?: string;
  rejectionSheet: ReactNode;
}

/** Belongs above a request's buttons, so that a failure stays visible when a refetch removes them. */
export function useLeaveDecisions(): LeaveDecisions {
  const [approveLeaveRequest, { originalArgs }] = useApproveLeaveRequestMutation();
  const [requestToReject, setRequestToReject] = useState<LeaveRequest>();
  const approval = useAction('Couldn’t approve the leave.', async ({ id }: LeaveRequest) => {
    await approveLeaveRequest({ id }).unwrap();
    presentSuccess('Leave approved');
  });
  return {
    approve: approval.run,
    startRejection: setRequestToReject,
    approvingId: approval.isRunning ? originalArgs?.id : undefined,
    rejectionSheet: requestToReject && (
      <RejectionSheet request={requestToReject} onClose={() => setRequestToReject(undefined)} />
    ),
  };
}
