import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import type { LeaveRequest } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { joinDetails } from '../../../utils/text';
import { describeLeave, formatPeriod, LEAVE_TYPES, STATUS_BADGES } from '../leaveLabels';

interface LeaveRequestRowProps {
  request: LeaveRequest;
  /** Leads with the member, for a list of several members' leave. */
  showsMember?: boolean;
}

export function LeaveRequestRow({ request, showsMember }: LeaveRequestRowProps): ReactElement {
  const navigation = useNavigation();
  const { today } = useCurrentMember();
  const memberName = useMemberNames()(request.userId);
  const period = formatPeriod(request, today);
  const { label, icon, tone } = LEAVE_TYPES[request.type];
  const detail = request.decisionReason
    ? joinDetails(label, `“${request.decisionReason}”`)
    : describeLeave(request);
  return (
    <ListRow
      title={showsMember ? memberName : period}
      detail={showsMember ? `${period}\n${detail}` : detail}
      leading={showsMember ? <Avatar name={memberName} /> : <IconDisc icon={icon} tone={tone} />}
      trailing={<Badge {...STATUS_BADGES[request.status]} />}
      onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
    />
  );
}
