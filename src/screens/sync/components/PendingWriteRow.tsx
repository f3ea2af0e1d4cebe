import type { ReactElement } from 'react';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { selectRecordWrites } from '../../../state/offlineQueue/queueSlice';
import { WriteSummaryRow } from './WriteSummaryRow';

export function PendingWriteRow({ write }: { write: QueuedWrite }): ReactElement {
  const isBlocked = useAppSelector(
    state => selectRecordWrites(state, write.recordId)[0]?.failure !== undefined,
  );
  return (
    <WriteSummaryRow write={write}>
      {isBlocked && (
        <Text variant="detail" color="warning">
          Waits for a change that needs your attention
        </Text>
      )}
    </WriteSummaryRow>
  );
}
