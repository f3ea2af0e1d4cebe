import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SearchSheet, type SearchSheetProps } from '../modals/SearchSheet';
import { Touchable } from '../ui/Touchable';
import { FieldBox, FieldFrame, PickedValue } from './FieldFrame';
import type { FieldProps } from './fieldProps';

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

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...labelProps} ref={field.ref} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${labelProps.label}: ${selectedLabel ?? placeholder}`}
        onPress={openSheet}
      >
        <FieldBox isFocused={isOpen} isInvalid={fieldState.invalid}>
          <PickedValue text={selectedLabel} placeholder={placeholder} icon="chevron-down" />
        </FieldBox>
      </Touchable>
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
