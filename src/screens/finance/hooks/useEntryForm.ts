import { useForm, type UseFormReturn } from 'react-hook-form';
import { presentSuccess } from '../../../components/feedback/toasts';
import type { Action } from '../../../components/feedback/useAction';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import {
  useCreateFinanceEntryMutation,
  type FinanceMethod,
} from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import type { FinanceRoutes } from '../../../types/routes/finance';
import { hasMethod, parseAmountInput } from '../amounts';
import { ENTRY_LABELS } from '../financeLabels';

export interface EntryFormValues {
  accountId: string;
  amount: string;
  /** -1 only for an opening balance that the company owes. */
  sign: number;
  date: string;
  dueDate: string | null;
  method: FinanceMethod;
  description: string;
}

export function useEntryForm(
  { type, accountId = '' }: FinanceRoutes['EntryForm'],
  onSaved: () => void,
): { form: UseFormReturn<EntryFormValues>; submit: Action<[]> } {
  const { company, today } = useCurrentMember();
  const id = useRecordId();
  const [createEntry] = useCreateFinanceEntryMutation();
  const form = useForm<EntryFormValues>({
    defaultValues: {
      accountId,
      amount: '',
      sign: 1,
      date: today,
      dueDate: null,
      method: 'bank',
      description: '',
    },
  });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t record the entry.',
    fieldByCode: { balance_limit_exceeded: 'amount', currency_changed: 'amount' },
    async save(values) {
      await createEntry({
        id: values.accountId,
        createFinanceEntryInput: {
          id,
          type,
          amountMinor: values.sign * parseAmountInput(values.amount, company.currencyExponent),
          currency: company.currency,
          date: values.date,
          dueDate: values.dueDate,
          method: hasMethod(type) ? values.method : null,
          description: values.description.trim() || null,
        },
      }).unwrap();
      onSaved();
      presentSuccess(`${ENTRY_LABELS[type].title} recorded`);
    },
  });

  return { form, submit };
}
