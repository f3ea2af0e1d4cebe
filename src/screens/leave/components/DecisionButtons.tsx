import type { ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import type { LeaveRequest } from '../../../state/api/generated/endpoints';
import type { LeaveDecisions } from '../hooks/useLeaveDecisions';

interface DecisionButtonsProps {
  request: LeaveRequest;
  decisions: LeaveDecisions;
}

export function DecisionButtons({ request, decisions }: DecisionButtonsProps): ReactElement {
  return (
    <WrappingRow gap="sm">
      <Button
        label="Reject"
        variant="tinted"
        tone="error"
        isFlexible
        onPress={() => decisions.startRejection(request)}
      />
      <Button
        label="Approve"
        isFlexible
        isLoading={decisions.approvingId === request.id}
        onPress={() => decisions.approve(request)}
      />
    </WrappingRow>
  );
}
