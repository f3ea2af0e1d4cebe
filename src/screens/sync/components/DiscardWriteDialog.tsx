import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useAppSelector, useWorkspace } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { selectDependentWrites } from '../../../state/offlineQueue/queueSlice';
import { formatCount } from '../../../utils/text';

export function DiscardWriteDialog({
  write,
  onClose,
}: {
  write: QueuedWrite;
  onClose(): void;
}): ReactElement {
  const { queue } = useWorkspace();
  const dependentCount = useAppSelector(state => selectDependentWrites(state, write).length);
  const dependentsText =
    dependentCount > 0 ? ` and ${formatCount(dependentCount, 'later change')} to it` : '';
  const discard = useAction('Couldn’t discard the change.', async () => {
    await queue.discard(write);
    onClose();
  });
  return (
    <ConfirmDialog
      title="Discard this change?"
      message={`“${write.summary.title}: ${write.summary.detail}”${dependentsText} will be removed from this phone and never sent.`}
      confirmLabel="Discard change"
      isLoading={discard.isRunning}
      onConfirm={discard.run}
      onCancel={onClose}
    />
  );
}
