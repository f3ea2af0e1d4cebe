import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useRevokeInviteMutation, type Invite } from '../../../state/api/generated/endpoints';

export function RevokeInviteDialog({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose(): void;
}): ReactElement {
  const [revokeInvite] = useRevokeInviteMutation();
  const revoke = useAction('Couldn’t revoke the invitation.', async () => {
    await revokeInvite({ id: invite.id }).unwrap();
    onClose();
  });
  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title="Revoke this invitation?"
      message={`The code for ${invite.email} stops working. You can invite them again later.`}
      confirmLabel="Revoke invitation"
      isLoading={revoke.isRunning}
      onConfirm={revoke.run}
      onCancel={onClose}
    />
  );
}
