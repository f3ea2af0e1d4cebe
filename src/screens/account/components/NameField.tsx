import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/forms/fieldProps';
import type { TextBoxProps } from '../../../components/forms/TextBox';
import { TextField } from '../../../components/forms/TextField';
import { requireText } from '../../../components/forms/validators';
import { LIMITS } from '../../../state/api/generated/limits';

export function NameField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Omit<FieldProps<Values, Name>, 'label' | 'rules'> & TextBoxProps,
): ReactElement {
  return (
    <TextField<Values, Name>
      label="Name"
      rules={{ validate: requireText('Enter your name') }}
      maxLength={LIMITS.SignUpInput.displayName.maxLength}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="next"
      {...props}
    />
  );
}
