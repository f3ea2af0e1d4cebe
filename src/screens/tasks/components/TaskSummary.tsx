import type { ReactElement } from 'react';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { Column, Row } from '../../../components/layout/Stacks';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { isOverdueTask, type LocalTask } from '../../../state/workingSet/tasks';
import { createStyles, spacing } from '../../../theme';
import { formatFullDate, formatShortTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { PRIORITY_LABELS, STATUS_BADGES } from '../taskLabels';

interface TaskPropertyProps {
  icon: IconName;
  label: string;
  value: string;
  isUrgent?: boolean;
}

function TaskProperty({ icon, label, value, isUrgent }: TaskPropertyProps): ReactElement {
  return (
    <Row gap="sm" accessible>
      <Icon name={icon} size={18} color="textTertiary" />
      <Text variant="label" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        color={isUrgent ? 'error' : 'text'}
        align="right"
        style={useStyles().value}
      >
        {value}
      </Text>
    </Row>
  );
}

export function TaskSummary({ task }: { task: LocalTask }): ReactElement {
  const styles = useStyles();
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const isOverdue = isOverdueTask(task, today);

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm" style={styles.badges}>
          <Badge {...STATUS_BADGES[task.status]} />
          {isOverdue && <Badge label="Overdue" icon="time" tone="error" />}
          {task.syncStatus && <SyncBadge status={task.syncStatus} />}
        </Row>
        <Text role="heading" variant="title" selectable>
          {task.title}
        </Text>
        {!!task.description && (
          <Text color="textSecondary" selectable>
            {task.description}
          </Text>
        )}
      </Column>
      <Column style={styles.properties}>
        <TaskProperty
          icon="person-outline"
          label="Assignee"
          value={task.assigneeId ? getMemberName(task.assigneeId) : 'Unassigned'}
        />
        <TaskProperty
          icon="calendar-outline"
          label="Due"
          value={task.dueDate ? formatFullDate(task.dueDate) : 'No due date'}
          isUrgent={isOverdue}
        />
        <TaskProperty
          icon="flag-outline"
          label="Priority"
          value={PRIORITY_LABELS[task.priority]}
          isUrgent={task.priority === 'high'}
        />
        <TaskProperty
          icon="add-circle-outline"
          label="Created"
          value={joinDetails(
            getMemberName(task.createdBy, 'first'),
            formatShortTimestamp(task.createdAt, company.timeZone),
          )}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  badges: { flexWrap: 'wrap' },
  properties: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
  value: { flex: 1 },
}));
