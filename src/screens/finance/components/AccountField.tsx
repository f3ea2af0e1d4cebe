import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FieldBox, FieldFrame, PickedValue } from '../../../components/forms/FieldFrame';
import { Touchable } from '../../../components/ui/Touchable';
import type { EntryFormValues } from '../hooks/useEntryForm';
import { AccountPickerSheet } from './AccountPickerSheet';

const PLACEHOLDER = 'Customer or supplier';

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
      <Touchable
        aria-label={`Account: ${accountName ?? PLACEHOLDER}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <FieldBox isFocused={isOpen} isInvalid={fieldState.invalid}>
          <PickedValue text={accountName} placeholder={PLACEHOLDER} icon="chevron-down" />
        </FieldBox>
      </Touchable>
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
