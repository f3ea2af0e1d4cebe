import type { ReactElement } from 'react';
import { Column, Row } from '../../../components/layout/Stacks';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { LeaveRequestDetail } from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { selectOpenTasksOfAssignee, taskSet } from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import { formatShortDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeRemainingDays, formatLeaveYear, formatPeriod } from '../leaveLabels';

interface ImpactProps {
  icon: IconName;
  title: string;
  lines?: string[];
  isWarning: boolean;
  maxLineCount?: number;
}

function Impact({
  icon,
  title,
  lines = [],
  isWarning,
  maxLineCount = Infinity,
}: ImpactProps): ReactElement {
  const hiddenCount = lines.length - maxLineCount;
  const shownLines =
    hiddenCount > 1
      ? [...lines.slice(0, maxLineCount), `and ${formatNumber(hiddenCount)} more`]
      : lines;
  return (
    <Row gap="sm" align="flex-start" accessible>
      <Icon name={icon} size={18} color={isWarning ? 'warning' : 'textTertiary'} />
      <Column gap="xs" isFlexible>
        <Text variant="label" color={isWarning ? 'warning' : 'textSecondary'}>
          {title}
        </Text>
        {shownLines.map((line, index) => (
          <Text key={index} variant="detail" color="textSecondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** The balance after `request`, the overlapping absences and the member's tasks due in its period. */
export function LeaveImpact({
  request,
  maxLineCount,
}: {
  request: LeaveRequestDetail;
  maxLineCount?: number;
}): ReactElement {
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const areTasksLoaded = useRecordSetState(taskSet).isLoaded;
  const { userId, start, end, balances, otherAbsences } = request;
  const openTasks = useAppSelector(state => selectOpenTasksOfAssignee(state, userId));

  const taskLines = openTasks.flatMap(({ title, dueDate }) =>
    dueDate && dueDate >= start && dueDate <= end
      ? [joinDetails(formatShortDate(dueDate, today), title)]
      : [],
  );
  const absentCount = new Set(otherAbsences.map(absence => absence.userId)).size;
  const absenceLines = otherAbsences.map(absence =>
    joinDetails(
      formatPeriod(absence, today),
      getMemberName(absence.userId),
      absence.status === 'pending' && 'pending',
    ),
  );

  return (
    <Column gap="sm">
      {balances.map(({ year, remainingDays }) => (
        <Impact
          key={year}
          icon="pie-chart-outline"
          isWarning={remainingDays < 0}
          title={`${describeRemainingDays(remainingDays)} in ${formatLeaveYear(year, company)} after this`}
        />
      ))}
      <Impact
        icon="people-outline"
        title={
          absentCount > 0
            ? `${formatCount(absentCount, 'other person', 'other people')} away`
            : 'Nobody else is away'
        }
        isWarning={absentCount > 0}
        lines={absenceLines}
        maxLineCount={maxLineCount}
      />
      {areTasksLoaded && (
        <Impact
          icon="checkbox-outline"
          title={`${taskLines.length > 0 ? formatCount(taskLines.length, 'task') : 'No tasks'} due in these days`}
          isWarning={taskLines.length > 0}
          lines={taskLines}
          maxLineCount={maxLineCount}
        />
      )}
    </Column>
  );
}
