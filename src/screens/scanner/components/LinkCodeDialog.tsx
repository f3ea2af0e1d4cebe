import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { buildUpdateItemWrite } from '../../stock/stockWrites';

interface LinkCodeDialogProps {
  item: LocalStockItem;
  code: string;
  onLinked(): void;
  onCancel(): void;
}

export function LinkCodeDialog({
  item,
  code,
  onLinked,
  onCancel,
}: LinkCodeDialogProps): ReactElement {
  const submitWrite = useQueuedWrite();
  // The item shows the queued barcode while it is being sent.
  const [previousBarcode] = useState(item.barcode);
  const link = useAction('Couldn’t link the barcode.', async () => {
    await submitWrite(buildUpdateItemWrite(item, { barcode: code }, 'Barcode linked'));
    onLinked();
  });
  return (
    <ConfirmDialog
      icon="barcode-outline"
      tone={previousBarcode ? 'warning' : 'primary'}
      title={`Link to ${item.name}?`}
      message={
        previousBarcode
          ? `${code} replaces its barcode ${previousBarcode}, which will no longer find it.`
          : `From now on, scanning ${code} finds this item.`
      }
      confirmLabel={previousBarcode ? 'Replace' : 'Link'}
      isLoading={link.isRunning}
      onConfirm={link.run}
      onCancel={onCancel}
    />
  );
}
