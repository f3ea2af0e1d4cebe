import type { FieldPath, FieldValues, UseControllerProps } from 'react-hook-form';
import type { FieldLabelProps } from './FieldFrame';

/** The props that bind a field to a react-hook-form form. */
export type FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = FieldLabelProps & Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;
