import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components/layout/Stacks';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import type { LeaveRequestDetail } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { createStyles, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { LeaveDecisions } from '../hooks/useLeaveDecisions';
import { describeLength, formatPeriod, LEAVE_TYPES } from '../leaveLabels';
import { DecisionButtons } from './DecisionButtons';
import { LeaveImpact } from './LeaveImpact';

const MAX_IMPACT_LINE_COUNT = 3;

interface ApprovalCardProps {
  request: LeaveRequestDetail;
  decisions: LeaveDecisions;
}

export function ApprovalCard({ request, decisions }: ApprovalCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { today } = useCurrentMember();
  const memberName = useMemberNames()(request.userId);
  return (
    <>
      <ListRow
        title={memberName}
        detail={joinDetails(formatPeriod(request, today), describeLength(request))}
        leading={<Avatar name={memberName} />}
        trailing={<Badge {...LEAVE_TYPES[request.type]} />}
        onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
      />
      <Column style={styles.body}>
        {!!request.note && (
          <View style={styles.note}>
            <Text variant="label" weight="regular" color="textSecondary" numberOfLines={3}>
              {request.note}
            </Text>
          </View>
        )}
        <LeaveImpact request={request} maxLineCount={MAX_IMPACT_LINE_COUNT} />
        <DecisionButtons request={request} decisions={decisions} />
      </Column>
    </>
  );
}

const useStyles = createStyles(colors => ({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
