import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { TextButton } from '../../../components/ui/TextButton';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { selectLowStockItems } from '../../../state/workingSet/stockItems';
import {
  isOverdueTask,
  selectOpenTasks,
  selectOpenTasksOfAssignee,
} from '../../../state/workingSet/tasks';
import { formatNumber } from '../../../utils/numbers';
import { LowStockRow, OverdueTaskRow } from './AttentionRows';

const MAX_ROWS_PER_KIND = 3;

/** Overdue tasks (everyone's for an admin), then items that are out of stock or low. */
export function AttentionSection(): ReactElement {
  const { navigate } = useNavigation();
  const { user, today, isAdmin } = useCurrentMember();
  const openTasks = useAppSelector(state =>
    isAdmin ? selectOpenTasks(state) : selectOpenTasksOfAssignee(state, user.id),
  );
  const tasks = openTasks.filter(task => isOverdueTask(task, today));
  const items = partition(
    useAppSelector(selectLowStockItems),
    item => Number(item.quantity) === 0,
  ).flat();

  return (
    <>
      <SectionTitle title="Needs attention" />
      <RowGroup>
        {tasks.slice(0, MAX_ROWS_PER_KIND).map(task => (
          <OverdueTaskRow key={task.id} task={task} />
        ))}
        {tasks.length > MAX_ROWS_PER_KIND && (
          <TextButton
            label={`See all ${formatNumber(tasks.length)} overdue tasks`}
            onPress={() =>
              navigate('Tabs', { screen: 'Tasks', params: { view: isAdmin ? 'all' : 'mine' } })
            }
          />
        )}
        {items.slice(0, MAX_ROWS_PER_KIND).map(item => (
          <LowStockRow key={item.id} item={item} />
        ))}
        {items.length > MAX_ROWS_PER_KIND && (
          <TextButton
            label={`See all ${formatNumber(items.length)} low items`}
            onPress={() => navigate('Tabs', { screen: 'Stock', params: { filter: 'low' } })}
          />
        )}
        {tasks.length + items.length === 0 && (
          <ListRow
            title="All clear"
            detail="No overdue tasks and no low stock"
            leading={<IconDisc icon="checkmark" tone="primary" />}
          />
        )}
      </RowGroup>
    </>
  );
}
