import type { ReactElement } from 'react';
import type { SyncStatus } from '../../state/workingSet/mergeQueuedWrites';
import { Badge } from '../ui/Badge';

export function SyncBadge({ status }: { status: SyncStatus }): ReactElement {
  return status === 'pending' ? (
    <Badge label="pending sync" icon="sync-outline" />
  ) : (
    <Badge label="Not synced" icon="alert-circle" tone="error" />
  );
}
