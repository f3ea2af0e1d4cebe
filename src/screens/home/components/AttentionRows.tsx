import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatQuantity, getLowStockFlag } from '../../stock/stockLabels';
import { describeDueDate } from '../../tasks/taskLabels';

export function OverdueTaskRow({ task }: { task: LocalTask }): ReactElement {
  const navigation = useNavigation();
  const { user, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { dueDate, assigneeId } = task;
  return (
    <ListRow
      title={task.title}
      detail={joinDetails(
        dueDate && describeDueDate(dueDate, today),
        assigneeId && assigneeId !== user.id && getMemberName(assigneeId, 'first'),
      )}
      leading={<IconDisc icon="time" tone="error" />}
      trailing={<Badge label="Overdue" tone="error" />}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}

export function LowStockRow({ item }: { item: LocalStockItem }): ReactElement {
  const navigation = useNavigation();
  const flag = getLowStockFlag(item);
  return (
    <ListRow
      title={item.name}
      detail={`${formatQuantity(item.quantity, item.unit)} left · minimum ${formatNumber(item.minQuantity)}`}
      leading={<IconDisc icon="cube" tone={flag?.tone ?? 'warning'} />}
      trailing={flag && <Badge {...flag} />}
      onPress={() => navigation.navigate('StockItem', { itemId: item.id })}
    />
  );
}
