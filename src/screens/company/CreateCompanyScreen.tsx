import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { FormScreen } from '../../components/forms/FormScreen';
import { CompanyFields } from './components/CompanyFields';
import { useCreateCompanyForm } from './hooks/useCreateCompanyForm';

export function CreateCompanyScreen(): ReactElement {
  const { form, submit } = useCreateCompanyForm();
  return (
    <FormScreen
      title="New company"
      submitLabel="Create company"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Creating a company" />
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}
