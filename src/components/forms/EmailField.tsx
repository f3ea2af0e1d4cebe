import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { LIMITS } from '../../state/api/generated/limits';
import type { FieldProps } from './fieldProps';
import type { TextBoxProps } from './TextBox';
import { TextField } from './TextField';

function validateEmail(text: string): true | string {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) || 'Enter an address like name@company.com';
}

export function EmailField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Omit<FieldProps<Values, Name>, 'rules'> & TextBoxProps,
): ReactElement {
  return (
    <TextField<Values, Name>
      rules={{ validate: validateEmail }}
      placeholder="you@company.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.SignUpInput.email.maxLength}
      {...props}
    />
  );
}
