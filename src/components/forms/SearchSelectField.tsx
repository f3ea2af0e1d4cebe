import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { SearchSheet, type SearchSheetProps } from '../modals/SearchSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

type ChoiceProps<Value> = Pick<SearchSheetProps<Value>, 'options' | 'renderLeading'> & {
  placeholder?: string;
};

/** Picks one of many options from a searchable sheet. */
export function SearchSelectField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  options,
  renderLeading,
  placeholder = 'Choose',
  ...labelProps
}: FieldProps<Values, Name> & ChoiceProps<FieldPathValue<Values, Name>>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === field.value)?.label;

  return (
    <FieldFrame {...labelProps} ref={field.ref} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        text={selectedLabel}
        placeholder={placeholder}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={labelProps.label}
          options={options}
          renderLeading={renderLeading}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
