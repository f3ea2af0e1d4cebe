import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  onDiscard,
  onCancel,
}: {
  onDiscard(): void;
  onCancel(): void;
}): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered here won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
