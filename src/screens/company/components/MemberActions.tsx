import { useState, type ComponentType, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import type { Member } from '../../../state/api/generated/endpoints';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { joinDetails } from '../../../utils/text';
import { ROLE_LABELS } from '../roleLabels';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import type { MemberModalProps } from './memberModalProps';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { TransferAdminDialog } from './TransferAdminDialog';

/** Shows the menu while `member` is set, and then the sheet or dialog of the chosen action. */
export function MemberActions({
  member,
  onClose,
}: {
  member?: Member;
  onClose(): void;
}): ReactElement | null {
  const user = useCurrentUser();
  const [choice, setChoice] = useState<{
    Modal: ComponentType<MemberModalProps>;
    member: Member;
  }>();
  if (choice) {
    return <choice.Modal member={choice.member} onClose={() => setChoice(undefined)} />;
  }
  if (!member) {
    return null;
  }
  const isOtherMember = member.userId !== user.id;
  return (
    <ActionSheet
      title={member.displayName}
      subtitle={joinDetails(ROLE_LABELS[member.role].label, member.email)}
      onClose={onClose}
      actions={[
        {
          title: 'Change role',
          icon: 'key-outline',
          onPress: () => setChoice({ Modal: ChangeRoleSheet, member }),
        },
        isOtherMember &&
          member.role !== 'admin' && {
            title: 'Transfer admin',
            detail: 'They become admin, and you become staff',
            icon: 'swap-horizontal-outline',
            tone: 'secondary',
            onPress: () => setChoice({ Modal: TransferAdminDialog, member }),
          },
        isOtherMember && {
          title: 'Remove from company',
          icon: 'person-remove-outline',
          tone: 'error',
          onPress: () => setChoice({ Modal: RemoveMemberSheet, member }),
        },
      ]}
    />
  );
}
