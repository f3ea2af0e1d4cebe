import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useTheme } from '../../theme';
import type { Option } from '../../types/options';
import { FieldBox, FieldFrame, PickedValue } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface SelectProps<Value> {
  options: readonly Option<Value>[];
  /** Adds a first choice with this label, which sets the value to null. */
  placeholder?: string;
}

const PLACEHOLDER_INDEX = -1;

/** Picks one of a few options with the system's picker, which lies unseen over our field. */
export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  options,
  placeholder,
  ...labelProps
}: FieldProps<Values, Name> & SelectProps<FieldPathValue<Values, Name>>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const selectedIndex = options.findIndex(option => option.value === field.value);
  const selectedLabel = options[selectedIndex]?.label;
  return (
    <FieldFrame {...labelProps} ref={field.ref} error={fieldState.error?.message}>
      <FieldBox isInvalid={fieldState.invalid}>
        <PickedValue text={selectedLabel} placeholder={placeholder ?? ''} icon="chevron-down" />
        <PickerSelect
          items={options.map(({ label }, index) => ({ label, value: index, key: String(index) }))}
          placeholder={placeholder ? { label: placeholder, value: PLACEHOLDER_INDEX } : {}}
          value={selectedIndex}
          onValueChange={index => field.onChange(options[Number(index)]?.value ?? null)}
          darkTheme={useTheme().mode === 'dark'}
          fixAndroidTouchableBug
          pickerProps={{ 'aria-label': labelProps.label }}
          touchableWrapperProps={{
            accessibilityRole: 'combobox',
            'aria-label': labelProps.label,
            'aria-valuetext': selectedLabel,
            style: styles.overlay,
          }}
          style={{
            viewContainer: styles.overlay,
            headlessAndroidContainer: styles.overlay,
            inputWeb: styles.unseen,
            // The arrows above the iOS wheel lead to no other field.
            chevronContainer: styles.unseen,
          }}
        >
          <View />
        </PickerSelect>
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  unseen: { flex: 1, opacity: 0 },
});
