import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useFlexibleStyle } from '../../theme';
import { Column, WrappingRow } from '../layout/Stacks';
import { DateField } from './DateField';

interface DateRangeFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fromName: FieldPath<Values>;
  toName: FieldPath<Values>;
}

export function DateRangeFields<Values extends FieldValues>({
  control,
  fromName,
  toName,
}: DateRangeFieldsProps<Values>): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  return (
    <WrappingRow align="flex-start">
      <Column style={flexibleStyle}>
        <DateField control={control} name={fromName} label="From" rules={{ deps: toName }} />
      </Column>
      <Column style={flexibleStyle}>
        <DateField
          control={control}
          name={toName}
          label="To"
          rules={{
            validate: (to, values) => to >= values[fromName] || 'The end can’t be before the start',
          }}
        />
      </Column>
    </WrappingRow>
  );
}
