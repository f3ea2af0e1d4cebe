import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import {
  selectActiveStockItems,
  selectLowStockItems,
  stockItemSet,
} from '../../../state/workingSet/stockItems';
import { isOverdueTask, selectOpenTasksOfAssignee, taskSet } from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import { formatNumber } from '../../../utils/numbers';
import { formatCount } from '../../../utils/text';
import { HomeTile } from './HomeTile';

/** The tiles that are counted on the phone, so that they include queued writes. */
export function WorkingSetTiles(): ReactElement {
  const navigation = useNavigation();
  const { user, today } = useCurrentMember();
  const taskState = useRecordSetState(taskSet);
  const stockState = useRecordSetState(stockItemSet);
  const tasks = useAppSelector(state => selectOpenTasksOfAssignee(state, user.id));
  const itemCount = useAppSelector(state => selectActiveStockItems(state).length);
  const lowStockCount = useAppSelector(state => selectLowStockItems(state).length);
  const overdueCount = tasks.filter(task => isOverdueTask(task, today)).length;

  return (
    <WrappingRow>
      <HomeTile
        state={taskState}
        label="My open tasks"
        icon="checkbox"
        tone="info"
        value={formatNumber(tasks.length)}
        detail={`${overdueCount > 0 ? formatNumber(overdueCount) : 'none'} overdue`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Tasks', params: { view: 'mine' } })}
      />
      <HomeTile
        state={stockState}
        label="Low stock"
        icon="cube"
        tone="warning"
        value={formatNumber(lowStockCount)}
        detail={itemCount > 0 ? `of ${formatCount(itemCount, 'item')}` : 'no items yet'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Stock', params: { filter: 'low' } })}
      />
    </WrappingRow>
  );
}
