import { useEffect, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerButton } from '../../../components/forms/PickerButton';
import type { AccountReference } from '../../../types/routes/finance';
import type { EntryFormValues } from '../hooks/useEntryForm';
import { AccountPickerSheet } from './AccountPickerSheet';

interface AccountFieldProps {
  control: Control<EntryFormValues>;
  /** The account that `onAddAccount` last led to. The field selects it when it arrives. */
  addedAccount?: AccountReference;
  onAddAccount(name: string): void;
}

export function AccountField({
  control,
  addedAccount,
  onAddAccount,
}: AccountFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'accountId',
    rules: { required: 'Choose an account' },
  });
  const [pickedAccount, setPickedAccount] = useState<AccountReference>();
  const [isOpen, setIsOpen] = useState(false);
  const { value: accountId, onChange } = field;
  const selectedAccount = accountId === addedAccount?.id ? addedAccount : pickedAccount;

  useEffect(() => {
    if (addedAccount) {
      onChange(addedAccount.id);
    }
  }, [addedAccount, onChange]);

  return (
    <FieldFrame ref={field.ref} label="Account" error={fieldState.error?.message}>
      <PickerButton
        label="Account"
        text={selectedAccount?.name}
        placeholder="Customer or supplier"
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountPickerSheet
          onSelect={account => {
            onChange(account.id);
            setPickedAccount(account);
          }}
          onAddAccount={onAddAccount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
