import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Column, Row } from '../layout/Stacks';
import { Text } from '../ui/Text';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  ...controllerProps
}: FieldProps<Values, Name>): ReactElement {
  const { field } = useController(controllerProps);
  const { colors } = useTheme();
  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Text variant="rowTitle">{label}</Text>
        {hint !== undefined && (
          <Text variant="detail" color="textTertiary">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        hitSlop={spacing.md}
        value={field.value}
        onValueChange={field.onChange}
        thumbColor={colors.onHeader}
        trackColor={{ true: colors.headerEnd, false: colors.textTertiary }}
      />
    </Row>
  );
}
