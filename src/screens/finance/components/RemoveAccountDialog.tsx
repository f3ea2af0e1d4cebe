import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import {
  useDeleteCurrentAccountMutation,
  useUpdateCurrentAccountMutation,
  type CurrentAccountDetail,
} from '../../../state/api/generated/endpoints';

interface RemoveAccountDialogProps {
  account: CurrentAccountDetail;
  onClose(): void;
}

/** Archives an account that has entries, and deletes one that has none. */
export function RemoveAccountDialog({
  account: { id, name, hasEntries },
  onClose,
}: RemoveAccountDialogProps): ReactElement {
  const navigation = useNavigation();
  const [updateAccount] = useUpdateCurrentAccountMutation();
  const [deleteAccount] = useDeleteCurrentAccountMutation();
  const archiving = useAction('Couldn’t archive the account.', async () => {
    await updateAccount({ id, updateCurrentAccountInput: { archived: true } }).unwrap();
    onClose();
  });
  const deletion = useAction('Couldn’t delete the account.', async () => {
    await deleteAccount({ id }).unwrap();
    onClose();
    navigation.goBack();
  });

  return hasEntries ? (
    <ConfirmDialog
      icon="archive-outline"
      title={`Archive ${name}?`}
      message="It leaves the account list and takes no more entries. Its balance still counts in your totals, and you can restore it."
      confirmLabel="Archive"
      isLoading={archiving.isRunning}
      onConfirm={archiving.run}
      onCancel={onClose}
    />
  ) : (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message="It has no entries. Its name and details are deleted for everyone."
      confirmLabel="Delete"
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
