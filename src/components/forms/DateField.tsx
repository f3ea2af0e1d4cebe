import { useState, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services/services';
import { useSession } from '../../state/session/sessionContext';
import { formatFullDate } from '../../utils/dates';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { FieldBox, FieldFrame, PickedValue } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface DateProps {
  minDate?: string;
  maxDate?: string;
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** The value is `YYYY-MM-DD` text or null. */
export function DateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  minDate,
  maxDate,
  placeholder = 'Choose a date',
  isClearable,
  ...labelProps
}: FieldProps<Values, Name> & DateProps): ReactElement {
  const { DateDialog } = useServices().views;
  const { today } = useSession();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const text = field.value ? formatFullDate(field.value) : undefined;
  const canClear = isClearable && text !== undefined;

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: string) {
    setIsOpen(false);
    field.onChange(date);
  }

  return (
    <FieldFrame {...labelProps} ref={field.ref} error={fieldState.error?.message}>
      <FieldBox isFocused={isOpen} isInvalid={fieldState.invalid}>
        <Touchable
          aria-label={`${labelProps.label}: ${text ?? placeholder}`}
          onPress={openDialog}
          style={styles.value}
        >
          <PickedValue
            text={text}
            placeholder={placeholder}
            icon={canClear ? undefined : 'calendar-outline'}
          />
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${labelProps.label}`}
            color="textTertiary"
            onPress={() => field.onChange(null)}
          />
        )}
      </FieldBox>
      {isOpen && (
        <DateDialog
          value={field.value || (minDate ?? today)}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row' },
});
