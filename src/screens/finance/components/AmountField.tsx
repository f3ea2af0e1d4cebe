import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/forms/fieldProps';
import type { TextBoxProps } from '../../../components/forms/TextBox';
import { TextField } from '../../../components/forms/TextField';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatEditableAmount, validateAmountInput } from '../amounts';

/** The value is the typed text, in the company's currency. */
export function AmountField<Values extends FieldValues, Name extends FieldPath<Values>>({
  isOptional,
  ...props
}: FieldProps<Values, Name> & TextBoxProps & { isOptional?: boolean }): ReactElement {
  const { currency, currencyExponent } = useCurrentMember().company;
  return (
    <TextField
      rules={{ validate: text => validateAmountInput(text, currencyExponent, { isOptional }) }}
      inputMode={currencyExponent === 0 ? 'numeric' : 'decimal'}
      placeholder={formatEditableAmount(0, currencyExponent)}
      suffix={currency}
      maxLength={24}
      {...props}
    />
  );
}
