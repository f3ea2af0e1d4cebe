import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FieldError } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export function CheckboxField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  isMarkedRequired,
  ...controllerProps
}: Omit<FieldProps<Values, Name>, 'hint'>): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController(controllerProps);
  const isChecked = !!field.value;
  const uncheckedColor = error ? 'error' : 'textTertiary';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={28}
          color={isChecked ? 'primary' : uncheckedColor}
        />
        <Text style={styles.label}>
          {label}
          {isMarkedRequired && <Text color="error">{' *'}</Text>}
        </Text>
      </Touchable>
      {error?.message !== undefined && <FieldError message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE },
  label: { flex: 1 },
});
