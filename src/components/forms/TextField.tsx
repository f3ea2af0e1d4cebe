import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  isMarkedRequired,
  ...inputProps
}: FieldProps<Values, Name> & TextBoxProps): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isMarkedRequired={isMarkedRequired}
      error={fieldState.error?.message}
    >
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}
