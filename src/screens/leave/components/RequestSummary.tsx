import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stacks';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { LeaveRequest } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { createStyles, spacing } from '../../../theme';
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
  const styles = useStyles();
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { icon, tone } = LEAVE_TYPES[request.type];
  const { decidedBy, cancelledBy } = request;
  const properties = [
    ['First day', formatBoundary(request.start, request.startsAtMidday && 'from midday')],
    ['Last day', formatBoundary(request.end, request.endsAtMidday && 'until midday')],
    ['Added', formatFullTimestamp(request.createdAt, company.timeZone)],
    [
      request.status === 'rejected' ? 'Rejected by' : 'Approved by',
      decidedBy && getMemberName(decidedBy),
    ],
    ['Cancelled by', cancelledBy && getMemberName(cancelledBy)],
  ].filter(([, value]) => value);

  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} size={52} />
        <View style={styles.flexible}>
          <Text role="heading" variant="title">
            {formatPeriod(request, today)}
          </Text>
          <Text variant="label" weight="regular" color="textTertiary">
            {describeLeave(request)}
          </Text>
        </View>
        <Badge {...STATUS_BADGES[request.status]} />
      </Row>
      {!!request.note && (
        <Text color="textSecondary" selectable>
          {request.note}
        </Text>
      )}
      <Column style={styles.properties}>
        {properties.map(([label, value]) => (
          <Row key={label} align="flex-start" accessible>
            <Text variant="label" weight="regular" color="textSecondary">
              {label}
            </Text>
            <Text variant="label" weight="semibold" align="right" style={styles.flexible}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      {!!request.decisionReason && (
        <Notice tone="error" icon="chatbubble-ellipses" message={request.decisionReason} />
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  flexible: { flex: 1 },
  properties: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
