import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { LIMITS } from '../../state/api/generated/limits';
import type { FieldProps } from './fieldProps';
import type { TextBoxProps } from './TextBox';
import { TextField } from './TextField';
import { requireText } from './validators';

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
