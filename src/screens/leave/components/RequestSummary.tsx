import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { PropertyList, PropertyRow } from '../../../components/ui/PropertyRow';
import { Text } from '../../../components/ui/Text';
import type { LeaveRequest } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { useFlexibleStyle } from '../../../theme';
import { formatDateParts, formatFullTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeLeave, formatPeriod, LEAVE_TYPES, STATUS_BADGES } from '../leaveLabels';

function formatBoundary(date: string, suffix: string | false): string {
  return joinDetails(
    formatDateParts(date, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    suffix,
  );
}

export function RequestSummary({ request }: { request: LeaveRequest }): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { icon, tone } = LEAVE_TYPES[request.type];
  const { decidedBy, cancelledBy } = request;

  return (
    <Card>
      <WrappingRow>
        <IconDisc icon={icon} tone={tone} size={52} />
        <View style={flexibleStyle}>
          <Text role="heading" variant="title">
            {formatPeriod(request, today)}
          </Text>
          <Text variant="label" weight="regular" color="textTertiary">
            {describeLeave(request)}
          </Text>
        </View>
        <Badge {...STATUS_BADGES[request.status]} />
      </WrappingRow>
      {!!request.note && (
        <Text color="textSecondary" selectable>
          {request.note}
        </Text>
      )}
      <PropertyList>
        <PropertyRow
          label="First day"
          value={formatBoundary(request.start, request.startsAtMidday && 'from midday')}
        />
        <PropertyRow
          label="Last day"
          value={formatBoundary(request.end, request.endsAtMidday && 'until midday')}
        />
        <PropertyRow
          label="Added"
          value={formatFullTimestamp(request.createdAt, company.timeZone)}
        />
        {!!decidedBy && (
          <PropertyRow
            label={request.status === 'rejected' ? 'Rejected by' : 'Approved by'}
            value={getMemberName(decidedBy)}
          />
        )}
        {!!cancelledBy && <PropertyRow label="Cancelled by" value={getMemberName(cancelledBy)} />}
      </PropertyList>
      {!!request.decisionReason && (
        <Notice tone="error" icon="chatbubble-ellipses" message={request.decisionReason} />
      )}
    </Card>
  );
}
