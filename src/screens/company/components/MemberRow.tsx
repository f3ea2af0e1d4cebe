import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/ui/Avatar';
import type { Member } from '../../../state/api/generated/endpoints';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { RoleBadge } from './RoleBadge';

export function MemberRow({ member, onPress }: { member: Member; onPress?(): void }): ReactElement {
  const isCurrentUser = member.userId === useCurrentUser().id;
  return (
    <ListRow
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      detail={member.email}
      leading={<Avatar name={member.displayName} />}
      trailing={<RoleBadge role={member.role} />}
      onPress={onPress}
    />
  );
}
