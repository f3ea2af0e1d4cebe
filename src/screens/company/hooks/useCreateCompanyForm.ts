import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import { useCreateCompanyMutation } from '../../../state/api/generated/endpoints';
import { useWorkspace } from '../../../state/hooks';
import { suggestCurrency } from '../../../utils/currencies';
import { parseCompanyFormValues, type CompanyFormValues } from '../companyFormValues';

function buildDefaultValues(): CompanyFormValues {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    name: '',
    currency: suggestCurrency(locale, timeZone) ?? '',
    timeZone,
    leaveYearStartMonth: 1,
    defaultLeaveDays: '14',
  };
}

export function useCreateCompanyForm(): {
  form: UseFormReturn<CompanyFormValues>;
  submit: Action<[]>;
} {
  const { refreshUser } = useWorkspace();
  const [createCompany] = useCreateCompanyMutation();
  const id = useRecordId();
  const form = useForm({ defaultValues: buildDefaultValues() });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t create the company.',
    async save(values) {
      await createCompany({
        createCompanyInput: { id, ...parseCompanyFormValues(values) },
      }).unwrap();
      await refreshUser(id);
    },
  });
  return { form, submit };
}
