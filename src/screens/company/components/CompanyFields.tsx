import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { SearchSelectField } from '../../../components/forms/SearchSelectField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { requireDecimal, requireText } from '../../../components/forms/validators';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { LIMITS } from '../../../state/api/generated/limits';
import { formatDateParts } from '../../../utils/dates';
import type { CompanyFormValues } from '../companyFormValues';
import { useCompanyOptions } from '../hooks/useCompanyOptions';

const MONTH_OPTIONS = range(1, 13).map(month => ({
  value: month,
  label: formatDateParts(`2000-${String(month).padStart(2, '0')}-01`, { month: 'long' }),
}));

const LEAVE_DAYS_RULES = {
  validate: requireDecimal({
    maxDecimals: 0,
    max: LIMITS.CreateCompanyInput.defaultLeaveDays.maximum,
    sign: 'nonNegative',
    requiredMessage: 'Enter a number of days',
  }),
};

export function CompanyFields({ control }: { control: Control<CompanyFormValues> }): ReactElement {
  const [currency, timeZone] = useWatch({ control, name: ['currency', 'timeZone'] });
  const options = useCompanyOptions(currency, timeZone);
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Company name"
          rules={{ validate: requireText('Enter the company’s name') }}
          maxLength={LIMITS.CreateCompanyInput.name.maxLength}
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="done"
        />
        {!options.isLoaded && options.failure && (
          <Notice
            tone="error"
            icon="alert-circle"
            message="Couldn’t load the currencies and time zones."
            action={{ label: 'Retry', onPress: options.refresh }}
          />
        )}
        <SearchSelectField
          control={control}
          name="currency"
          label="Currency"
          hint="Can’t be changed after the first finance entry."
          rules={{ required: 'Choose a currency' }}
          options={options.currencies}
          placeholder={options.isLoaded || options.failure ? 'Choose' : 'Loading…'}
        />
        <SearchSelectField
          control={control}
          name="timeZone"
          label="Time zone"
          options={options.timeZones}
        />
      </Card>
      <Card>
        <SelectField
          control={control}
          name="leaveYearStartMonth"
          label="Leave year starts in"
          options={MONTH_OPTIONS}
        />
        <TextField
          control={control}
          name="defaultLeaveDays"
          label="Annual leave"
          hint="For each member, from the current leave year on."
          suffix="working days"
          rules={LEAVE_DAYS_RULES}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
    </>
  );
}
