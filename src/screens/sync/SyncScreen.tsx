import { useMemo, useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import type { ListSection } from '../../components/lists/listEntries';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { LOCAL_STATE } from '../../state/api/loadState';
import { useAppSelector, useWorkspace } from '../../state/hooks';
import type { QueuedWrite } from '../../state/offlineQueue/queuedWrite';
import { selectQueuedWrites } from '../../state/offlineQueue/queueSlice';
import { formatCount } from '../../utils/text';
import { DiscardWriteDialog } from './components/DiscardWriteDialog';
import { PendingWriteRow } from './components/PendingWriteRow';
import { StoppedWriteRow } from './components/StoppedWriteRow';

function isPending(write: QueuedWrite): boolean {
  return write.status === 'pending';
}

export function SyncScreen(): ReactElement {
  const { queue } = useWorkspace();
  const writes = useAppSelector(selectQueuedWrites);
  const unreadableCount = useAppSelector(state => state.queue.unreadableCount);
  const [writeToDiscard, setWriteToDiscard] = useState<QueuedWrite>();
  const sections = useMemo<ListSection<QueuedWrite>[]>(
    () => [
      { title: 'Not synced', color: 'error', items: writes.filter(write => !isPending(write)) },
      { title: 'Waiting to be sent', items: writes.filter(isPending) },
    ],
    [writes],
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Sync"
          subtitle={
            writes.length > 0 ? `${formatCount(writes.length, 'change')} on this phone` : undefined
          }
        />
      }
      footer={
        writes.some(isPending) && <Button label="Retry now" icon="sync" onPress={queue.flush} />
      }
    >
      <CardList
        state={LOCAL_STATE}
        sections={sections}
        header={
          unreadableCount > 0 && (
            <Notice
              tone="warning"
              icon="warning"
              message={`${formatCount(unreadableCount, 'change')} on this phone can’t be read by this version of the app. Nothing was deleted; check for an update.`}
            />
          )
        }
        getKey={write => write.id}
        renderRow={write =>
          isPending(write) ? (
            <PendingWriteRow write={write} />
          ) : (
            <StoppedWriteRow write={write} onDiscard={() => setWriteToDiscard(write)} />
          )
        }
        empty={{
          icon: 'cloud-done-outline',
          title: unreadableCount > 0 ? 'Everything else is synced' : 'Everything is synced',
          message: 'Changes you make offline wait here until they’re sent.',
        }}
      />
      {writeToDiscard && (
        <DiscardWriteDialog write={writeToDiscard} onClose={() => setWriteToDiscard(undefined)} />
      )}
    </ScreenLayout>
  );
}
