import type { ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useRemoveMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { selectQueuedWrites } from '../../../state/offlineQueue/queueSlice';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useSessionActions } from '../../../state/session/useSessionActions';
import { formatCount } from '../../../utils/text';

export function LeaveCompanyDialog({ onClose }: { onClose(): void }): ReactElement {
  const { user, company } = useCurrentMember();
  const { removeCurrentCompany } = useSessionActions();
  const [removeMember] = useRemoveMemberMutation();
  const unsentCount = useAppSelector(state => selectQueuedWrites(state).length);
  const unsentWarning =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'unsent change')} will be discarded.` : '';
  const leave = useAction('Couldn’t leave the company.', async () => {
    await removeMember({ userId: user.id }).unwrap();
    await removeCurrentCompany();
    presentSuccess(`You left ${company.name}`);
  });
  return (
    <ConfirmDialog
      icon="exit-outline"
      title={`Leave ${company.name}?`}
      message={`Your records stay and your pending leave is cancelled. Coming back takes a new invitation.${unsentWarning}`}
      confirmLabel="Leave"
      isLoading={leave.isRunning}
      onConfirm={leave.run}
      onCancel={onClose}
    />
  );
}
