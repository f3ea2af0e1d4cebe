import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import {
  useDetachDocumentMutation,
  type ArchiveDocument,
  type AttachmentTarget,
} from '../../../state/api/generated/endpoints';
import { DocumentRow } from './DocumentRow';

export function AttachmentRow({
  document,
  target,
}: {
  document: ArchiveDocument;
  target: AttachmentTarget;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [detachDocument] = useDetachDocumentMutation();
  const detach = useAction('Couldn’t detach the document.', async () => {
    await detachDocument({ ...target, documentId: document.id }).unwrap();
    setIsConfirming(false);
  });
  return (
    <>
      <DocumentRow
        document={document}
        trailingControl={
          <IconButton
            icon="close"
            label={`Detach ${document.title}`}
            color="textTertiary"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Detach this document?"
          message={`“${document.title}” stays in the archive, in ${document.folder}.`}
          confirmLabel="Detach"
          icon="unlink-outline"
          isLoading={detach.isRunning}
          onConfirm={detach.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
