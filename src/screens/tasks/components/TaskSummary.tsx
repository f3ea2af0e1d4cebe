import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { Column, Row } from '../../../components/layout/Stacks';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { PropertyList, PropertyRow } from '../../../components/ui/PropertyRow';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { isOverdueTask, type LocalTask } from '../../../state/workingSet/tasks';
import { formatFullDate, formatShortTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { PRIORITY_LABELS, STATUS_BADGES } from '../taskLabels';

export function TaskSummary({ task }: { task: LocalTask }): ReactElement {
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
      <PropertyList>
        <PropertyRow
          icon="person-outline"
          label="Assignee"
          value={task.assigneeId ? getMemberName(task.assigneeId) : 'Unassigned'}
        />
        <PropertyRow
          icon="calendar-outline"
          label="Due"
          value={task.dueDate ? formatFullDate(task.dueDate) : 'No due date'}
          isUrgent={isOverdue}
        />
        <PropertyRow
          icon="flag-outline"
          label="Priority"
          value={PRIORITY_LABELS[task.priority]}
          isUrgent={task.priority === 'high'}
        />
        <PropertyRow
          icon="add-circle-outline"
          label="Created"
          value={joinDetails(
            getMemberName(task.createdBy, 'first'),
            formatShortTimestamp(task.createdAt, company.timeZone),
          )}
        />
      </PropertyList>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });
