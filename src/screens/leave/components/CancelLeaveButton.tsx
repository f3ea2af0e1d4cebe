import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import {
  useCancelLeaveRequestMutation,
  type LeaveRequestDetail,
} from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatDays, formatPeriod } from '../leaveLabels';

/** Stays mounted once `request` can no longer be cancelled, so that a rejection remains visible. */
export function CancelLeaveButton({
  request,
}: {
  request: LeaveRequestDetail;
}): ReactElement | null {
  const { today } = useCurrentMember();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelLeaveRequest] = useCancelLeaveRequestMutation();
  const cancellation = useAction('Couldn’t cancel the leave.', async () => {
    await cancelLeaveRequest({ id: request.id }).unwrap();
    setIsConfirming(false);
  });
  if (!request.isCancellable) {
    return null;
  }

  const subject = request.status === 'pending' ? 'request' : 'leave';
  const balanceEffect =
    request.type === 'annual' ? ` and returns ${formatDays(request.days)} to the balance` : '';
  return (
    <>
      <Button
        label={`Cancel ${subject}`}
        icon="close-circle-outline"
        variant="tinted"
        tone="neutral"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="close-circle-outline"
          title={`Cancel this ${subject}?`}
          message={`This frees ${formatPeriod(request, today)}${balanceEffect}. It can’t be undone.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          isLoading={cancellation.isRunning}
          onConfirm={cancellation.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
