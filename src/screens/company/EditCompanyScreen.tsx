import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { useUpdateCompanyMutation } from '../../state/api/generated/endpoints';
import { useWorkspace } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { pickChanges } from '../../utils/pickChanges';
import { buildCompanyFormValues, parseCompanyFormValues } from './companyFormValues';
import { CompanyFields } from './components/CompanyFields';

export function EditCompanyScreen({ navigation }: ScreenProps<'EditCompany'>): ReactElement {
  const { refreshUser } = useWorkspace();
  const [updateCompany] = useUpdateCompanyMutation();
  const [originalCompany] = useState(useCurrentMember().company);
  const form = useForm({ defaultValues: buildCompanyFormValues(originalCompany) });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the company.',
    async save(values) {
      const updateCompanyInput = pickChanges(parseCompanyFormValues(values), originalCompany);
      await updateCompany({ updateCompanyInput }).unwrap();
      await refreshUser();
      navigation.goBack();
      presentSuccess('Company saved');
    },
  });
  return (
    <FormScreen
      title="Company details"
      submitLabel="Save changes"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Changing the company" />
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}
