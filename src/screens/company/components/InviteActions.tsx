import { useState, type ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import {
  useCreateInviteCodeMutation,
  useResendInviteMutation,
  type Invite,
  type SharedInviteCode,
} from '../../../state/api/generated/endpoints';
import { InviteCodeSheet } from './InviteCodeSheet';
import { RevokeInviteDialog } from './RevokeInviteDialog';

/** Shows the menu while `invite` is set, and then the sheet or dialog of the chosen action. */
export function InviteActions({
  invite,
  onClose,
}: {
  invite?: Invite;
  onClose(): void;
}): ReactElement | null {
  const [resendInvite] = useResendInviteMutation();
  const [createInviteCode] = useCreateInviteCodeMutation();
  const [inviteToShare, setInviteToShare] = useState<Invite & SharedInviteCode>();
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite>();
  const resend = useAction('Couldn’t send the invitation.', async ({ id }: Invite) => {
    await resendInvite({ id }).unwrap();
    presentSuccess('Invitation sent again');
  });
  const createCode = useAction('Couldn’t create a code.', async (target: Invite) => {
    setInviteToShare({ ...target, ...(await createInviteCode({ id: target.id }).unwrap()) });
  });

  if (inviteToShare) {
    return <InviteCodeSheet invite={inviteToShare} onClose={() => setInviteToShare(undefined)} />;
  }
  if (inviteToRevoke) {
    return (
      <RevokeInviteDialog invite={inviteToRevoke} onClose={() => setInviteToRevoke(undefined)} />
    );
  }
  if (!invite) {
    return null;
  }
  return (
    <ActionSheet
      title={invite.email}
      onClose={onClose}
      actions={[
        {
          title: 'Send again',
          detail: 'Mails a new code that works for 7 days',
          icon: 'paper-plane-outline',
          onPress: () => resend.run(invite),
        },
        invite.status === 'pending' && {
          title: 'Share a code',
          detail: 'For when the e-mail doesn’t arrive',
          icon: 'share-outline',
          tone: 'info',
          onPress: () => createCode.run(invite),
        },
        {
          title: 'Revoke',
          icon: 'close-circle-outline',
          tone: 'error',
          onPress: () => setInviteToRevoke(invite),
        },
      ]}
    />
  );
}
