import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { buildUpdateItemWrite } from '../stockWrites';

export function ArchiveItemButton({
  item,
  onArchived,
}: {
  item: LocalStockItem;
  onArchived(): void;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const submitWrite = useQueuedWrite();
  const archive = useAction('Couldn’t archive the item.', async () => {
    await submitWrite(buildUpdateItemWrite(item, { archived: true }, 'Archived'));
    setIsConfirming(false);
    onArchived();
  });
  return (
    <>
      <Button
        label="Archive item"
        icon="archive-outline"
        variant="tinted"
        tone="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="archive-outline"
          title={`Archive ${item.name}?`}
          message="It leaves the stock list and takes no more movements. Its history stays, and you can restore it."
          confirmLabel="Archive"
          isLoading={archive.isRunning}
          onConfirm={archive.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
