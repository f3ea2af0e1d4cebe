import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge, type BadgeProps } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import type { Invite } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatShortTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ROLE_LABELS } from '../roleLabels';

const STATUS_LABELS: Record<Invite['status'], Required<BadgeProps>> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'mail-outline' },
  accepted: { label: 'Accepted', tone: 'primary', icon: 'checkmark' },
  revoked: { label: 'Revoked', tone: 'neutral', icon: 'close' },
  expired: { label: 'Expired', tone: 'error', icon: 'time-outline' },
};

export function InviteRow({ invite, onPress }: { invite: Invite; onPress(): void }): ReactElement {
  const { company } = useCurrentMember();
  const { label, tone, icon } = STATUS_LABELS[invite.status];
  const isPending = invite.status === 'pending';
  return (
    <ListRow
      title={invite.email}
      detail={joinDetails(
        ROLE_LABELS[invite.role].label,
        isPending && `until ${formatShortTimestamp(invite.expiresAt, company.timeZone)}`,
      )}
      leading={<IconDisc icon={icon} tone={tone} size={36} />}
      trailing={<Badge label={label} tone={tone} />}
      onPress={isPending || invite.status === 'expired' ? onPress : undefined}
    />
  );
}
