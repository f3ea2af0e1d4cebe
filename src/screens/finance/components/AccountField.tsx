import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerButton } from '../../../components/forms/PickerButton';
import type { EntryFormValues } from '../hooks/useEntryForm';
import { AccountPickerSheet } from './AccountPickerSheet';

export function AccountField({ control }: { control: Control<EntryFormValues> }): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'accountId',
    rules: { required: 'Choose an account' },
  });
  const [accountName, setAccountName] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame ref={field.ref} label="Account" error={fieldState.error?.message}>
      <PickerButton
        label="Account"
        text={accountName}
        placeholder="Customer or supplier"
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountPickerSheet
          onSelect={account => {
            field.onChange(account.id);
            setAccountName(account.name);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
