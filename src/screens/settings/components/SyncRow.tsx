import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow, type MenuRowProps } from '../../../components/lists/MenuRow';
import { useAppSelector } from '../../../state/hooks';
import { selectQueuedWrites, selectStoppedWrites } from '../../../state/offlineQueue/queueSlice';
import { formatNumber } from '../../../utils/numbers';
import { formatCount } from '../../../utils/text';

function describeQueue(
  queuedCount: number,
  attentionCount: number,
): Pick<MenuRowProps, 'badge' | 'detail'> {
  if (attentionCount > 0) {
    return {
      badge: {
        label: formatCount(attentionCount, 'needs attention', 'need attention'),
        tone: 'error',
      },
    };
  }
  if (queuedCount > 0) {
    return { badge: { label: `${formatNumber(queuedCount)} waiting`, tone: 'warning' } };
  }
  return { detail: 'All your changes are sent' };
}

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const queuedCount = useAppSelector(state => selectQueuedWrites(state).length);
  const stoppedCount = useAppSelector(state => selectStoppedWrites(state).length);
  const unreadableCount = useAppSelector(state => state.queue.unreadableCount);
  return (
    <MenuRow
      title="Sync"
      icon="sync-outline"
      {...describeQueue(queuedCount, stoppedCount + unreadableCount)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
