import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { presentSuccess } from '../../../components/feedback/toasts';
import type { Action } from '../../../components/feedback/useAction';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import {
  useCreateCurrentAccountMutation,
  useUpdateCurrentAccountMutation,
  type CurrentAccount,
  type CurrentAccountKind,
} from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { pickChanges } from '../../../utils/pickChanges';
import { parseAmountInput } from '../amounts';

interface AccountEditorValues {
  name: string;
  kind: CurrentAccountKind;
  taxId: string;
  phone: string;
  openingAmount: string;
  openingSign: number;
  openingDate: string;
}

export function useAccountEditor(
  account: CurrentAccount | undefined,
  onSaved: (account: CurrentAccount) => void,
  initialName = '',
): { form: UseFormReturn<AccountEditorValues>; submit: Action<[]> } {
  const { company, today } = useCurrentMember();
  const newId = useRecordId();
  const [createAccount] = useCreateCurrentAccountMutation();
  const [updateAccount] = useUpdateCurrentAccountMutation();
  // A colleague can change the account while the user is editing it.
  const [accountWhenOpened] = useState(account);
  const form = useForm<AccountEditorValues>({
    defaultValues: {
      name: account?.name ?? initialName,
      kind: account?.kind ?? 'customer',
      taxId: account?.taxId ?? '',
      phone: account?.phone ?? '',
      openingAmount: '',
      openingSign: 1,
      openingDate: today,
    },
  });

  // The company usually owes a supplier. The sign of an amount that is already typed is kept.
  const isSupplier = form.watch('kind') === 'supplier';
  const { getValues, setValue } = form;
  useEffect(() => {
    if (getValues('openingAmount') === '') {
      setValue('openingSign', isSupplier ? -1 : 1);
    }
  }, [getValues, setValue, isSupplier]);

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the account.',
    fieldByCode: { currency_changed: 'openingAmount' },
    async save({ name, kind, taxId, phone, openingAmount, openingSign, openingDate }) {
      const fields = {
        name: name.trim(),
        kind,
        taxId: taxId.trim() || null,
        phone: phone.trim() || null,
      };
      if (accountWhenOpened) {
        const updatedAccount = await updateAccount({
          id: accountWhenOpened.id,
          updateCurrentAccountInput: pickChanges(fields, accountWhenOpened),
        }).unwrap();
        onSaved(updatedAccount);
      } else {
        const openingBalanceMinor =
          openingSign * parseAmountInput(openingAmount, company.currencyExponent);
        const createdAccount = await createAccount({
          createCurrentAccountInput: {
            id: newId,
            ...fields,
            openingBalanceMinor,
            openingDate,
            currency: company.currency,
          },
        }).unwrap();
        presentSuccess('Account added');
        onSaved(createdAccount);
      }
    },
  });

  return { form, submit };
}
