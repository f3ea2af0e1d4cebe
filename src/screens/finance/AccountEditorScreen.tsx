import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { listOptions } from '../../components/forms/listOptions';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { requireText } from '../../components/forms/validators';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Card } from '../../components/ui/Card';
import {
  useGetCurrentAccountQuery,
  type CurrentAccount,
} from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';
import { getQueryState } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { AmountField } from './components/AmountField';
import { OpeningSignField } from './components/OpeningSignField';
import { KIND_LABELS } from './financeLabels';
import { useAccountEditor } from './hooks/useAccountEditor';

const ACCOUNT_LIMITS = LIMITS.CreateCurrentAccountInput;

interface AccountEditorProps {
  account?: CurrentAccount;
  initialName?: string;
  onSaved(account: CurrentAccount): void;
}

function AccountEditor({ account, initialName, onSaved }: AccountEditorProps): ReactElement {
  const { form, submit } = useAccountEditor(account, onSaved, initialName);
  const { control } = form;
  return (
    <FormScreen
      title={account ? 'Edit account' : 'New account'}
      submitLabel="Save account"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Saving an account" />
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          rules={{ validate: requireText('Enter a name') }}
          maxLength={ACCOUNT_LIMITS.name.maxLength}
          autoCapitalize="words"
          autoFocus={!account}
          enterKeyHint="done"
        />
        <SelectField
          control={control}
          name="kind"
          label="Type"
          options={listOptions(KIND_LABELS)}
        />
        <TextField
          control={control}
          name="taxId"
          label="Tax ID (optional)"
          maxLength={ACCOUNT_LIMITS.taxId.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone (optional)"
          maxLength={ACCOUNT_LIMITS.phone.maxLength}
          inputMode="tel"
        />
      </Card>
      {!account && (
        <Card>
          <AmountField
            control={control}
            name="openingAmount"
            label="Opening balance (optional)"
            isOptional
          />
          <OpeningSignField control={control} name="openingSign" />
          <DateField control={control} name="openingDate" label="As of" />
        </Card>
      )}
    </FormScreen>
  );
}

export function AccountEditorScreen({
  navigation,
  route,
}: ScreenProps<'AccountEditor'>): ReactElement {
  const { accountId, entryType, initialName } = route.params ?? {};
  const { data: account, ...state } = getQueryState(
    useGetCurrentAccountQuery(accountId ? { id: accountId } : skipToken),
  );

  function leaveEditor({ id, name }: CurrentAccount) {
    if (entryType) {
      navigation.popTo('EntryForm', { type: entryType, addedAccount: { id, name } });
    } else {
      navigation.goBack();
    }
  }

  return accountId && !account ? (
    <MissingRecordScreen title="Edit account" state={state} />
  ) : (
    <AccountEditor account={account} initialName={initialName} onSaved={leaveEditor} />
  );
}
