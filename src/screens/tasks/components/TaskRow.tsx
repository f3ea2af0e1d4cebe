import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { isOpenTask, isOverdueTask, type LocalTask } from '../../../state/workingSet/tasks';
import { formatShortTimestamp } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeDueDate, PRIORITY_LABELS, STATUS_BADGES } from '../taskLabels';
import { StatusCircle } from './StatusCircle';

interface TaskRowProps {
  task: LocalTask;
  showsAssignee: boolean;
}

/** The section title already says "Today" or "No due date", so those rows name their status. */
function describeProgress(task: LocalTask, today: string, timeZone: string): string {
  if (!isOpenTask(task)) {
    return `Updated ${formatShortTimestamp(task.updatedAt, timeZone)}`;
  }
  return task.dueDate && task.dueDate !== today
    ? describeDueDate(task.dueDate, today)
    : STATUS_BADGES[task.status].label;
}

export const TaskRow = memo(({ task, showsAssignee }: TaskRowProps): ReactElement => {
  const navigation = useNavigation();
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const isFlagged = task.priority === 'high' && isOpenTask(task);
  const otherDetails = joinDetails(
    showsAssignee && (task.assigneeId ? getMemberName(task.assigneeId, 'first') : 'Unassigned'),
    task.commentCount > 0 && formatCount(task.commentCount, 'comment'),
  );

  return (
    <ListRow
      title={task.title}
      titleColor={isOpenTask(task) ? undefined : 'textSecondary'}
      isStruckThrough={task.status === 'cancelled'}
      detail={
        <>
          <Text variant="detail" color={isOverdueTask(task, today) ? 'error' : 'textTertiary'}>
            {describeProgress(task, today, company.timeZone)}
          </Text>
          {otherDetails && ` · ${otherDetails}`}
        </>
      }
      leadingControl={<StatusCircle task={task} />}
      trailing={
        (isFlagged || task.syncStatus) && (
          <>
            {isFlagged && <Badge label={PRIORITY_LABELS.high} icon="flag" tone="error" />}
            {task.syncStatus && <SyncBadge status={task.syncStatus} />}
          </>
        )
      }
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
});
