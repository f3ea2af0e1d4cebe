import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/forms/fieldProps';
import type { TextBoxProps } from '../../../components/forms/TextBox';
import { TextField } from '../../../components/forms/TextField';
import { requireText } from '../../../components/forms/validators';
import { LIMITS } from '../../../state/api/generated/limits';

/** A code from a mail. The server ignores its letter case and separators. */
export function CodeField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name> & TextBoxProps,
): ReactElement {
  return (
    <TextField<Values, Name>
      rules={{ validate: requireText('Enter the code from the e-mail') }}
      placeholder="XXXXX-XXXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={LIMITS.SignUpInput.inviteCode.maxLength}
      {...props}
    />
  );
}
