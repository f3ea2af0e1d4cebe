import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { listOptions } from '../../components/forms/listOptions';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Card } from '../../components/ui/Card';
import { useGetCurrentAccountQuery } from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';
import { getQueryState } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { hasMethod } from './amounts';
import { AccountField } from './components/AccountField';
import { DueDateFields } from './components/DueDateFields';
import { EntryAmountFields } from './components/EntryAmountFields';
import { ENTRY_LABELS, METHOD_LABELS } from './financeLabels';
import { useEntryForm } from './hooks/useEntryForm';

export function EntryFormScreen({ navigation, route }: ScreenProps<'EntryForm'>): ReactElement {
  const { type, addedAccount } = route.params;
  const isAccountGiven = route.params.accountId !== undefined;
  const { title, detail } = ENTRY_LABELS[type];
  const { form, submit } = useEntryForm(route.params, navigation.goBack);
  const { control } = form;
  const accountId = form.watch('accountId');
  const { data: account } = getQueryState(
    useGetCurrentAccountQuery(accountId ? { id: accountId } : skipToken),
  );

  return (
    <FormScreen
      title={title}
      subtitle={isAccountGiven ? account?.name : detail}
      submitLabel={`Record ${title.toLowerCase()}`}
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Recording an entry" />
      <Card>
        {!isAccountGiven && (
          <AccountField
            control={control}
            addedAccount={addedAccount}
            onAddAccount={initialName =>
              navigation.navigate('AccountEditor', { entryType: type, initialName })
            }
          />
        )}
        <EntryAmountFields
          form={form}
          type={type}
          balanceMinor={account?.balanceMinor}
          autoFocus={isAccountGiven}
        />
      </Card>
      <Card>
        <DateField control={control} name="date" label="Date" />
        {hasMethod(type) && (
          <SelectField
            control={control}
            name="method"
            label="Method"
            options={listOptions(METHOD_LABELS)}
          />
        )}
        {(type === 'sale' || type === 'purchase') && <DueDateFields form={form} />}
        <TextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="Invoice number or note"
          maxLength={LIMITS.CreateFinanceEntryInput.description.maxLength}
          enterKeyHint="done"
        />
      </Card>
    </FormScreen>
  );
}
