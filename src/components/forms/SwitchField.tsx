import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './fieldProps';
import { SwitchRow } from './SwitchRow';

export function SwitchField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  ...controllerProps
}: FieldProps<Values, Name>): ReactElement {
  const { field } = useController(controllerProps);
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}
