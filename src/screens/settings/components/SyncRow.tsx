import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow, type MenuRowProps } from '../../../components/lists/MenuRow';
import { useAppSelector } from '../../../state/hooks';
import { selectQueuedWrites, selectStoppedWrites } from '../../../state/offlineQueue/queueSlice';
import { formatNumber } from '../../../utils/numbers';
import { formatCount } from '../../../utils/text';

function describeQueue(
  queuedCount: number,
  stoppedCount: number,
): Pick<MenuRowProps, 'badge' | 'detail'> {
  if (stoppedCount > 0) {
    return {
      badge: {
        label: formatCount(stoppedCount, 'needs attention', 'need attention'),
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
  return (
    <MenuRow
      title="Sync"
      icon="sync-outline"
      {...describeQueue(queuedCount, stoppedCount)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
