import type { ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useTransferAdminMutation } from '../../../state/api/generated/endpoints';
import { useWorkspace } from '../../../state/hooks';
import type { MemberModalProps } from './memberModalProps';

export function TransferAdminDialog({ member, onClose }: MemberModalProps): ReactElement {
  const { refreshUser } = useWorkspace();
  const [transferAdmin] = useTransferAdminMutation();
  const transfer = useAction('Couldn’t transfer admin.', async () => {
    await transferAdmin({ userId: member.userId }).unwrap();
    await refreshUser();
    presentSuccess(`${member.displayName} is now an admin`);
  });
  return (
    <ConfirmDialog
      icon="swap-horizontal-outline"
      tone="primary"
      title={`Make ${member.displayName} admin?`}
      message="You become staff and lose access to Finance and the company’s settings. Your open invitations are revoked."
      confirmLabel="Transfer admin"
      isLoading={transfer.isRunning}
      onConfirm={transfer.run}
      onCancel={onClose}
    />
  );
}
