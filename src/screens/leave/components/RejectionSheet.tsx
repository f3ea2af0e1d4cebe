import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../../components/feedback/toasts';
import { TextField } from '../../../components/forms/TextField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { requireText } from '../../../components/forms/validators';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import {
  useRejectLeaveRequestMutation,
  type LeaveRequest,
} from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { joinDetails } from '../../../utils/text';
import { formatPeriod } from '../leaveLabels';

export function RejectionSheet({
  request,
  onClose,
}: {
  request: LeaveRequest;
  onClose(): void;
}): ReactElement {
  const sheet = useSheet(onClose);
  const { today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const [rejectLeaveRequest] = useRejectLeaveRequestMutation();
  const form = useForm({ defaultValues: { decisionReason: '' } });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t reject the request.',
    async save(rejectLeaveRequestInput) {
      await rejectLeaveRequest({ id: request.id, rejectLeaveRequestInput }).unwrap();
      sheet.close(() => presentSuccess('Request rejected'));
    },
  });

  return (
    <Sheet
      controller={sheet}
      title="Reject this request?"
      subtitle={joinDetails(getMemberName(request.userId), formatPeriod(request, today))}
      hasChanges={form.formState.isDirty}
      footer={
        <Button
          label="Reject request"
          tone="error"
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <ConnectionNotice subject="Deciding a request" />
      <TextField
        control={form.control}
        name="decisionReason"
        label="Reason"
        hint={`${getMemberName(request.userId, 'first')} will see this.`}
        rules={{ validate: requireText('Enter a reason') }}
        maxLength={LIMITS.RejectLeaveRequestInput.decisionReason.maxLength}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
