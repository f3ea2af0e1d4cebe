import { useState, type ReactElement } from 'react';
import type { Action } from '../../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { Button } from '../../../../components/ui/Button';

export function DiscardDraftButton({
  version,
  discard,
}: {
  version: number;
  discard: Action<[]>;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Discard draft"
        icon="trash-outline"
        variant="tinted"
        tone="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message={
            version === 1
              ? 'The form was never published, so it is deleted.'
              : `The form goes back to version ${version - 1}. Its submissions stay.`
          }
          confirmLabel="Discard"
          isLoading={discard.isRunning}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
