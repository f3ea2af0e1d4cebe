import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction } from '../../../components/feedback/useAction';
import { WrappingRow } from '../../../components/layout/Stacks';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useServices } from '../../../services/services';
import {
  useDeleteDocumentFileMutation,
  type ArchiveDocumentDetail,
} from '../../../state/api/generated/endpoints';
import { CONTROL_HEIGHT } from '../../../theme';

interface DocumentActionsProps {
  document: ArchiveDocumentDetail;
  /** Undefined until the file is on this phone. */
  fileUri?: string;
  canDelete: boolean;
}

export function DocumentActions({
  document,
  fileUri,
  canDelete,
}: DocumentActionsProps): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const [deleteDocumentFile] = useDeleteDocumentFileMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const shareLink = useAction('Couldn’t share the link.', () =>
    sharing.shareText(document.shareUrl),
  );
  const sendCopy = useAction('Couldn’t send the file.', (uri: string) =>
    sharing.shareFile({ uri, name: document.fileName, mimeType: document.mimeType }),
  );
  const deleteDocument = useAction('Couldn’t delete the document.', async () => {
    await deleteDocumentFile({ fileRef: document.fileRef }).unwrap();
    setIsConfirming(false);
    navigation.goBack();
    presentSuccess('Document deleted');
  });

  return (
    <WrappingRow gap="sm">
      <Button label="Share link" icon="link" isFlexible onPress={shareLink.run} />
      <Button
        label="Send a copy"
        variant="tinted"
        isFlexible
        isDisabled={!fileUri}
        onPress={() => fileUri && sendCopy.run(fileUri)}
      />
      {canDelete && (
        <IconButton
          icon="trash-outline"
          label="Delete document"
          color="error"
          background="errorTint"
          shape="square"
          size={CONTROL_HEIGHT}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Delete this document?"
          message={`“${document.title}” and its file will be deleted for everyone, also where it’s attached. This can’t be undone.`}
          confirmLabel="Delete"
          isLoading={deleteDocument.isRunning}
          onConfirm={deleteDocument.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </WrappingRow>
  );
}
