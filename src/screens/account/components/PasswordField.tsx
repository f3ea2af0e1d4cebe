import { useState, type ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/forms/fieldProps';
import type { TextBoxProps } from '../../../components/forms/TextBox';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/ui/IconButton';
import { LIMITS } from '../../../state/api/generated/limits';

const { minLength, maxLength } = LIMITS.SignUpInput.password;

const CURRENT_PASSWORD_PROPS = {
  autoComplete: 'current-password',
  rules: { required: 'Enter your password' },
} as const;

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  hint: `At least ${minLength} characters.`,
  rules: {
    validate: (text: string) => text.length >= minLength || `Use at least ${minLength} characters`,
  },
} as const;

export function PasswordField<Values extends FieldValues, Name extends FieldPath<Values>>({
  isNew,
  ...props
}: Omit<FieldProps<Values, Name>, 'rules'> & TextBoxProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField<Values, Name>
      {...(isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      maxLength={maxLength}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textTertiary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
